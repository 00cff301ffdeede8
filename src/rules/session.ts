import { PERMUTATION_COUNT } from './choice-order';
import type { Random } from './collections';
import { CHOICE_COUNT, PASSAGE_CHOICE_LABELS, type Problem } from './content';
import { MS_PER_MINUTE, toDay } from './day';
import { BLANK_POINTS, getPaperSection, listElectiveIds, PAPER_FORMATS } from './papers';
import type { ReviewStates } from './review';
import { countsAsCorrect, gradeResponses, sumScores, tallyScore, type Score } from './score';
import type { SubjectId } from './subjects';
import type { ActiveSession, Attempt, Draft, Responses, Session, SessionMode } from './user-data';

export interface SessionPolicy {
  feedback: 'immediate' | 'deferred';
  /** True for the time limit, points and electives of the real exam. */
  followsExamRules: boolean;
}

const SESSION_POLICIES: Record<SessionMode, SessionPolicy> = {
  practice: { feedback: 'immediate', followsExamRules: false },
  retry: { feedback: 'immediate', followsExamRules: false },
  mock: { feedback: 'deferred', followsExamRules: false },
  paper: { feedback: 'deferred', followsExamRules: true },
};

export function getPolicy({ mode }: Pick<Session, 'mode'>): SessionPolicy {
  return SESSION_POLICIES[mode];
}

/** True for a mock exam or paper, whose answers stay drafts until the whole session is graded. */
export function hasDeferredFeedback(session: Pick<Session, 'mode'>): boolean {
  return getPolicy(session).feedback === 'deferred';
}

export function getTimeLimitMs(session: ActiveSession, subjectId: SubjectId): number | null {
  return getPolicy(session).followsExamRules ? PAPER_FORMATS[subjectId].minutes * MS_PER_MINUTE : null;
}

export interface SessionRequest extends Pick<Session, 'mode' | 'source'> {
  problems: Problem[];
}

interface SessionEnvironment {
  id: string;
  now: number;
  states: ReviewStates;
  random: Random;
}

/** Numbers stay ascending, and a passage keeps its labels イ to ヨ. */
function canReshuffle(problem: Problem): boolean {
  return problem.kind === 'term' || (problem.kind === 'question' && problem.form !== 'numeric');
}

export function createSession(
  { mode, source, problems }: SessionRequest,
  { id, now, states, random }: SessionEnvironment,
): ActiveSession {
  const reshuffled = problems.filter((problem) => canReshuffle(problem) && states.has(problem.id));
  const plan = {
    problemIds: problems.map((problem) => problem.id),
    permutations: Object.fromEntries(
      reshuffled.map((problem) => [problem.id, 1 + Math.floor(random() * (PERMUTATION_COUNT - 1))]),
    ),
  };
  return {
    id,
    mode,
    source,
    startedAt: now,
    elapsedMs: 0,
    attempts: [],
    plan,
    currentIndex: 0,
    drafts: {},
    electiveId: null,
  };
}

export function areValidResponses({ kind, keys }: Problem, responses: Responses): boolean {
  const choiceCount = kind === 'passage' ? PASSAGE_CHOICE_LABELS.length : CHOICE_COUNT;
  return (
    responses.length === keys.length &&
    responses.every(
      (index) => index === null || (Number.isInteger(index) && index >= 0 && index < choiceCount),
    )
  );
}

export function getDraft({ drafts }: ActiveSession, { id, keys }: Problem): Draft {
  return drafts[id] ?? { responses: keys.map(() => null), flagged: false, elapsedMs: 0 };
}

/** Grades the problem's draft. */
export function createAttempt(session: ActiveSession, problem: Problem, now: number): Attempt {
  const { responses, flagged, elapsedMs } = getDraft(session, problem);
  return {
    problemId: problem.id,
    responses,
    correct: countsAsCorrect(gradeResponses(problem, responses)),
    unsure: false,
    flagged,
    permutation: session.plan.permutations[problem.id] ?? 0,
    elapsedMs,
    answeredAt: now,
    day: toDay(now),
  };
}

/** Scores an attempt in the exam's points in a paper, and as one point elsewhere. */
export function scoreAttempt(session: Session, attempt: Attempt, problem: Problem | undefined): Score {
  if (!getPolicy(session).followsExamRules) return tallyScore([attempt.correct]);
  const points = BLANK_POINTS[getPaperSection(session.attempts.indexOf(attempt))];
  if (problem) return gradeResponses(problem, attempt.responses, points);
  // The keys of a retired passage are gone, so it scores all or nothing.
  const total = points * attempt.responses.length;
  return { earned: attempt.correct ? total : 0, total };
}

export function scoreSession(session: Session, findProblem: (id: string) => Problem | undefined): Score {
  return sumScores(
    session.attempts.map((attempt) => scoreAttempt(session, attempt, findProblem(attempt.problemId))),
  );
}

export function countResponses(responses: Responses = []): number {
  return responses.filter((index) => index !== null).length;
}

export function listSessionElectiveIds(session: ActiveSession): string[] {
  return getPolicy(session).followsExamRules ? listElectiveIds(session.plan.problemIds) : [];
}

/** Lists the problems that count: all but the elective that was not chosen, which is the second by default. */
export function listGradedIds(session: ActiveSession): string[] {
  const electiveIds = listSessionElectiveIds(session);
  const omittedId = electiveIds.find((id) => id !== (session.electiveId ?? electiveIds[0]));
  return omittedId ? session.plan.problemIds.filter((id) => id !== omittedId) : session.plan.problemIds;
}

export function countAnswered(session: ActiveSession): number {
  if (!hasDeferredFeedback(session)) return session.attempts.length;
  return listGradedIds(session).filter((id) => countResponses(session.drafts[id]?.responses) > 0).length;
}

/** True if ending `session` would discard a draft or leave a started set unfinished. */
export function isPartlyDone({ attempts, drafts, plan }: ActiveSession): boolean {
  const hasDraft = Object.values(drafts).some((draft) => countResponses(draft?.responses) > 0);
  return hasDraft || (attempts.length > 0 && attempts.length < plan.problemIds.length);
}

export function findAttempt({ attempts }: Pick<Session, 'attempts'>, problemId: string): Attempt | undefined {
  return attempts.findLast((attempt) => attempt.problemId === problemId);
}

export function endSession(active: ActiveSession, endedAt: number): Session {
  const { id, mode, source, startedAt, elapsedMs, attempts } = active;
  const skippedCount = Math.max(0, listGradedIds(active).length - attempts.length);
  return { id, mode, source, startedAt, endedAt, elapsedMs, skippedCount, attempts };
}

/** Returns `sessions` with `active` ended at `endedAt`. A session without attempts leaves no record. */
export function appendSession(sessions: Session[], active: ActiveSession | null, endedAt: number): Session[] {
  return active && active.attempts.length > 0 ? [...sessions, endSession(active, endedAt)] : sessions;
}

/**
 * Replaces each problem id with what `resolveId` returns, and removes it for null. Returns null if nothing
 * is left, or if a mock exam or paper would be graded on fewer problems than it began with.
 */
export function reconcileSession(
  session: ActiveSession,
  resolveId: (id: string) => string | null,
): ActiveSession | null {
  const resolvedIds = session.plan.problemIds.map(resolveId);
  if (resolvedIds.every((id, index) => id === session.plan.problemIds[index])) return session;
  const problemIds = resolvedIds.filter((id) => id !== null);
  const requiredCount = hasDeferredFeedback(session) ? resolvedIds.length : 1;
  if (problemIds.length < requiredCount) return null;
  const precedingCount = resolvedIds.slice(0, session.currentIndex).filter(Boolean).length;
  return {
    ...session,
    plan: { ...session.plan, problemIds },
    currentIndex: Math.min(precedingCount, problemIds.length - 1),
  };
}
