import type { ProblemKind } from './content';
import type { Day } from './day';

/** Review intervals in days. The last step of a list repeats. */
export interface ReviewSteps {
  lapse: number;
  afterLapse: number[];
  withoutLapse: number[];
}

const QUESTION_STEPS = [1, 3, 7, 14, 30];

export const REVIEW_STEPS: Record<ProblemKind, ReviewSteps> = {
  question: { lapse: 1, afterLapse: QUESTION_STEPS, withoutLapse: QUESTION_STEPS },
  passage: { lapse: 3, afterLapse: [21, 60], withoutLapse: [90] },
  term: { lapse: 1, afterLapse: [4, 14, 45, 120], withoutLapse: [45, 120] },
};

/** The longest interval that a repeat within one day can reach. */
const SAME_DAY_LIMIT_DAYS = 3;
const KEPT_OUTCOME_COUNT = 8;
const OUTCOME_MASK = 2 ** KEPT_OUTCOME_COUNT - 1;

/** `wrong` and `unsure` are both lapses. */
export type Outcome = 'correct' | 'unsure' | 'wrong';

/** The review state of an answered problem. An unanswered problem has none. */
export interface ReviewState {
  status: 'correct' | 'wrong';
  streakCorrect: number;
  intervalDays: number;
  lastDay: Day;
  /** On how many of its answer days in a row, up to `lastDay`, the problem lapsed. */
  lapseStreak: number;
  hasLapsed: boolean;
  wrongCount: number;
  attemptCount: number;
  /** One bit for each of the latest attempts, set if it was correct. The lowest bit is the newest. */
  outcomeBits: number;
}

export type ReviewStates = ReadonlyMap<string, ReviewState>;
export type ProblemStatus = ReviewState['status'] | 'unanswered';

const INITIAL_STATE: ReviewState = {
  status: 'correct',
  streakCorrect: 0,
  intervalDays: 0,
  lastDay: -1,
  lapseStreak: 0,
  hasLapsed: false,
  wrongCount: 0,
  attemptCount: 0,
  outcomeBits: 0,
};

/** Returns the state that follows `previous` after an answer with `outcome` on `day`, under `steps`. */
export function scheduleReview(
  previous = INITIAL_STATE,
  outcome: Outcome,
  day: Day,
  steps: ReviewSteps,
): ReviewState {
  let { streakCorrect, intervalDays, lapseStreak, hasLapsed, wrongCount } = previous;
  const isRepeat = previous.lastDay === day;
  const hasLapsedToday = isRepeat && lapseStreak > 0;
  if (outcome !== 'correct') {
    streakCorrect = 0;
    intervalDays = steps.lapse;
    hasLapsed = true;
    if (!hasLapsedToday) lapseStreak++;
    if (outcome === 'wrong') wrongCount++;
  } else if (!hasLapsedToday) {
    const intervals = hasLapsed ? steps.afterLapse : steps.withoutLapse;
    const nextInterval = intervals[streakCorrect] ?? intervalDays;
    lapseStreak = 0;
    if (!isRepeat || nextInterval <= SAME_DAY_LIMIT_DAYS) {
      streakCorrect++;
      intervalDays = nextInterval;
    }
  }
  return {
    status: outcome === 'wrong' ? 'wrong' : 'correct',
    streakCorrect,
    intervalDays,
    lastDay: day,
    lapseStreak,
    hasLapsed,
    wrongCount,
    attemptCount: previous.attemptCount + 1,
    outcomeBits: ((previous.outcomeBits << 1) | (outcome === 'wrong' ? 0 : 1)) & OUTCOME_MASK,
  };
}

/** Lists whether each of the latest attempts was correct, oldest first. */
export function listLatestOutcomes({ attemptCount, outcomeBits }: ReviewState): boolean[] {
  const count = Math.min(attemptCount, KEPT_OUTCOME_COUNT);
  return Array.from({ length: count }, (_, index) => Boolean((outcomeBits >> (count - 1 - index)) & 1));
}

export function getStatus(state: ReviewState | undefined): ProblemStatus {
  return state?.status ?? 'unanswered';
}

export function wasCorrectOn(state: ReviewState | undefined, day: Day): boolean {
  return state?.status === 'correct' && state.lastDay === day;
}

/** True until a problem has been answered correctly, in a row, more often than it was missed. */
export function isRelearning(state: ReviewState | undefined): boolean {
  return state !== undefined && state.streakCorrect <= state.wrongCount;
}
