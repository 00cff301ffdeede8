import { endSession } from '@/rules/session';
import type { Attempt, Session, UserData } from '@/rules/user-data';

/** A point between two attempts of the history. */
export interface LogPosition {
  sessionIndex: number;
  /** How many attempts of that session lie before the point. */
  attemptIndex: number;
  /** How many attempts of the whole history lie before the point. */
  totalCount: number;
  lastAttempt?: Attempt;
}

type History = Pick<UserData, 'sessions' | 'activeSession'>;

export const LOG_START: LogPosition = { sessionIndex: 0, attemptIndex: 0, totalCount: 0 };

/** The active session is logged as if it had ended with its latest attempt, which is how it is recovered without a head. */
function getLoggedSession({ sessions, activeSession }: History, index: number): Session | undefined {
  if (index !== sessions.length || !activeSession) return sessions[index];
  return endSession(activeSession, activeSession.attempts.at(-1)?.answeredAt ?? activeSession.startedAt);
}

/** False after a reset or an import, which replace the attempts before `position`. */
export function continuesFrom(
  history: History,
  { sessionIndex, attemptIndex, lastAttempt }: LogPosition,
): boolean {
  return getLoggedSession(history, sessionIndex)?.attempts[attemptIndex - 1] === lastAttempt;
}

/** Returns up to `count` attempts from `start`, as one segment per session, and the position after them. */
export function takeSegments(
  history: History,
  start: LogPosition,
  count: number,
): { segments: Session[]; end: LogPosition } {
  const segments: Session[] = [];
  const limit = start.totalCount + count;
  let end = start;
  for (let sessionIndex = start.sessionIndex; end.totalCount < limit; sessionIndex++) {
    const session = getLoggedSession(history, sessionIndex);
    if (!session) break;
    const firstIndex = sessionIndex === start.sessionIndex ? start.attemptIndex : 0;
    const attempts = session.attempts.slice(firstIndex, firstIndex + limit - end.totalCount);
    if (attempts.length === 0) continue;
    segments.push({ ...session, attempts });
    end = {
      sessionIndex,
      attemptIndex: firstIndex + attempts.length,
      totalCount: end.totalCount + attempts.length,
      lastAttempt: attempts.at(-1),
    };
  }
  return { segments, end };
}
