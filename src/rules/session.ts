import { shuffleItems, type Random } from './collections';
import { CHOICE_COUNT, type Question } from './content';
import { toDay } from './day';
import type { QuestionStates } from './review';
import type { ActiveSession, Attempt, Session } from './user-data';

export const STORED_CHOICE_ORDER = Array.from({ length: CHOICE_COUNT }, (_, index) => index);

export interface SessionRequest extends Pick<Session, 'mode' | 'source'> {
  questions: Question[];
}

interface SessionEnvironment {
  id: string;
  now: number;
  states: QuestionStates;
  random: Random;
}

export function createSession(
  { mode, source, questions }: SessionRequest,
  { id, now, states, random }: SessionEnvironment,
): ActiveSession {
  const reshuffled = questions.filter((question) => question.form !== 'numeric' && states[question.id]);
  return {
    id,
    mode,
    source,
    startedAt: now,
    elapsedMs: 0,
    attempts: [],
    questionIds: questions.map((question) => question.id),
    currentIndex: 0,
    choiceOrders: Object.fromEntries(
      reshuffled.map((question) => [question.id, shuffleItems(STORED_CHOICE_ORDER, random)]),
    ),
    draftChoices: {},
    flaggedIds: [],
  };
}

export function createAttempt(question: Question, chosenIndex: number | null, now: number): Attempt {
  return {
    questionId: question.id,
    chosenIndex,
    correct: chosenIndex === question.correctIndex,
    answeredAt: now,
    day: toDay(now),
  };
}

export function countAnswered({ attempts, questionIds, draftChoices }: ActiveSession): number {
  const attemptedIds = new Set(attempts.map(({ questionId }) => questionId));
  return questionIds.filter((id) => attemptedIds.has(id) || id in draftChoices).length;
}

export function findAttempt(
  { attempts }: Pick<Session, 'attempts'>,
  questionId: string,
): Attempt | undefined {
  return attempts.find((attempt) => attempt.questionId === questionId);
}

export function countAttempts(sessions: Pick<Session, 'attempts'>[]): number {
  return sessions.reduce((count, { attempts }) => count + attempts.length, 0);
}

/** Returns `sessions` with `active` ended at `endedAt`. A session without attempts leaves no record. */
export function appendSession(sessions: Session[], active: ActiveSession | null, endedAt: number): Session[] {
  if (!active || active.attempts.length === 0) return sessions;
  const { id, mode, source, startedAt, elapsedMs, attempts } = active;
  return [...sessions, { id, mode, source, startedAt, endedAt, elapsedMs, attempts }];
}

/** Removes the questions that an update dropped or a refund locked. Their attempts are kept. */
export function restrictSession(
  session: ActiveSession,
  isAvailable: (questionId: string) => boolean,
): ActiveSession {
  const questionIds = session.questionIds.filter(isAvailable);
  const precedingCount = session.questionIds.slice(0, session.currentIndex).filter(isAvailable).length;
  return { ...session, questionIds, currentIndex: Math.min(precedingCount, questionIds.length - 1) };
}

/** Adds the time since `runningSince`, which is null while paused. A clock set backwards adds nothing. */
export function getElapsedMs(elapsedMs: number, runningSince: number | null, now: number): number {
  return elapsedMs + Math.max(0, now - (runningSince ?? now));
}
