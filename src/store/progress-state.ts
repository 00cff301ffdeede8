// Pure transitions of the progress slice. They copy instead of using Immer drafts, which would wrap the whole history in proxies.
import { findProblem, listProblems, problemsById } from '@/content/catalog';
import type { Problem } from '@/rules/content';
import {
  appendSession,
  areValidResponses,
  createAttempt,
  findAttempt,
  getDraft,
  getPolicy,
  hasDeferredFeedback,
  listGradedIds,
  listSessionElectiveIds,
} from '@/rules/session';
import { addAttempts, EMPTY_STATISTICS, type Statistics } from '@/rules/statistics';
import type { ActiveSession, Attempt, Draft, Progress, Responses } from '@/rules/user-data';

export interface ProgressState extends Progress {
  activeSession: ActiveSession | null;
  /** The monotonic time up to which the session's timer has counted, or null while it is paused. It is not stored. */
  timerCheckpointMs: number | null;
  statistics: Statistics;
  /** The statistics without the active session's latest attempt, which 自信なし can still change. */
  priorStatistics: Statistics;
}

export interface ActiveState extends ProgressState {
  activeSession: ActiveSession;
}

export function createProgressState(
  { sessions, bookmarkedIds, knowledgeStates }: Progress,
  activeSession: ActiveSession | null = null,
): ProgressState {
  const { mode = 'practice', attempts = [] } = activeSession ?? {};
  const priorStatistics = addAttempts(
    EMPTY_STATISTICS,
    [...sessions, { mode, attempts: attempts.slice(0, -1) }],
    problemsById,
  );
  const statistics = addAttempts(priorStatistics, [{ mode, attempts: attempts.slice(-1) }], problemsById);
  return {
    sessions,
    bookmarkedIds,
    knowledgeStates,
    activeSession,
    timerCheckpointMs: null,
    statistics,
    priorStatistics,
  };
}

export function updateSession(state: ActiveState, changes: Partial<ActiveSession>): ActiveState {
  return { ...state, activeSession: { ...state.activeSession, ...changes } };
}

function updateDraft(state: ActiveState, problem: Problem, changes: Partial<Draft>): ActiveState {
  const { activeSession } = state;
  return updateSession(state, {
    drafts: { ...activeSession.drafts, [problem.id]: { ...getDraft(activeSession, problem), ...changes } },
  });
}

/** Returns the session's problem `problemId`, unless it has been graded. Repeated taps therefore count once. */
function findOpenProblem({ activeSession }: ActiveState, problemId: string): Problem | undefined {
  const isOpen = activeSession.plan.problemIds.includes(problemId) && !findAttempt(activeSession, problemId);
  return isOpen ? findProblem(problemId) : undefined;
}

/** Adds the time since the last checkpoint to the session, and in a paper to the current problem. */
export function advanceTimer(state: ActiveState, monotonicMs: number): ActiveState {
  const { activeSession: session, timerCheckpointMs } = state;
  if (timerCheckpointMs === null) return state;
  const addedMs = Math.max(0, monotonicMs - timerCheckpointMs);
  const advanced = updateSession(
    { ...state, timerCheckpointMs: monotonicMs },
    { elapsedMs: session.elapsedMs + addedMs },
  );
  const problem = findProblem(session.plan.problemIds[session.currentIndex]);
  if (!problem || !getPolicy(session).followsExamRules) return advanced;
  return updateDraft(advanced, problem, { elapsedMs: getDraft(session, problem).elapsedMs + addedMs });
}

function appendAttempts(state: ActiveState, attempts: Attempt[]): ActiveState {
  const { activeSession: session, statistics } = state;
  return {
    ...updateSession(state, { attempts: [...session.attempts, ...attempts] }),
    statistics: addAttempts(statistics, [{ mode: session.mode, attempts }], problemsById),
    priorStatistics: statistics,
  };
}

export function changeResponses(state: ActiveState, problemId: string, responses: Responses): ActiveState {
  const problem = findOpenProblem(state, problemId);
  if (!problem || !areValidResponses(problem, responses)) return state;
  const isFirstElective =
    state.activeSession.electiveId === null &&
    listSessionElectiveIds(state.activeSession).includes(problemId);
  return updateDraft(isFirstElective ? updateSession(state, { electiveId: problemId }) : state, problem, {
    responses,
  });
}

export function toggleFlag(state: ActiveState, problemId: string): ActiveState {
  const problem = findOpenProblem(state, problemId);
  return problem
    ? updateDraft(state, problem, { flagged: !getDraft(state.activeSession, problem).flagged })
    : state;
}

export function openProblem(state: ActiveState, currentIndex: number): ActiveState {
  return currentIndex in state.activeSession.plan.problemIds ? updateSession(state, { currentIndex }) : state;
}

/** Grades one problem, if the session gives immediate feedback. A correct term moves on by itself. */
export function submitDraft(state: ActiveState, problemId: string, now: number): ActiveState {
  const { activeSession: session } = state;
  const problem = findOpenProblem(state, problemId);
  if (!problem || !session.drafts[problemId] || hasDeferredFeedback(session)) return state;
  const attempt = createAttempt(session, problem, now);
  const graded = appendAttempts(updateSession(state, { drafts: {} }), [attempt]);
  return problem.kind === 'term' && attempt.correct ? openProblem(graded, session.currentIndex + 1) : graded;
}

/** Toggles 自信なし on the latest attempt. */
export function toggleUnsure(state: ActiveState): ActiveState {
  const { attempts } = state.activeSession;
  const latest = attempts.at(-1);
  if (!latest?.correct) return state;
  const reverted = updateSession(
    { ...state, statistics: state.priorStatistics },
    { attempts: attempts.slice(0, -1) },
  );
  return appendAttempts(reverted, [{ ...latest, unsure: !latest.unsure }]);
}

/** Ends a practice session, or discards a mock exam or paper, which has no attempts yet. */
export function closeSession(state: ProgressState, now: number): ProgressState {
  const sessions = Object.freeze(
    appendSession(state.sessions, state.activeSession, now),
  ) as Progress['sessions'];
  return { ...state, sessions, activeSession: null, timerCheckpointMs: null };
}

/** Records a whole mock exam or paper in one state change, and therefore in one save. */
export function gradeSession(state: ActiveState, now: number): ProgressState {
  const { activeSession: session } = state;
  if (!hasDeferredFeedback(session)) return state;
  const attempts = listProblems(listGradedIds(session)).map((problem) =>
    createAttempt(session, problem, now),
  );
  return closeSession(appendAttempts(state, attempts), now);
}
