import type { Problem } from './content';
import { listDays, type Day } from './day';
import type { ReviewState, ReviewStates } from './review';

export const FINAL_PERIOD_DAYS = 30;
/** An answer this close to the exam is a problem's final review. */
const FINAL_REVIEW_DAYS = 7;
const FORECAST_DAY_COUNT = 7;
const LEECH_LAPSE_STREAK = 3;
/** A problem without a lapse counts as known this many times longer than its interval. */
const NO_LAPSE_INTERVAL_FACTOR = 20;
/** A review is urgent from this many intervals after the last answer. */
const URGENT_OVERDUE_RATIO = 7;
const REPEATED_MISS_COUNT = 2;

export interface ReviewContext {
  states: ReviewStates;
  today: Day;
  /** The upcoming exam, if any. */
  examDay: Day | null;
}

/** A leech is a problem that keeps lapsing, so that its lesson helps more than another review. */
export function isLeech(state: ReviewState | undefined): boolean {
  return state !== undefined && state.lapseStreak >= LEECH_LAPSE_STREAK;
}

/** Returns the scheduled day, brought forward if the answer is dated in the future or a lapsed problem would miss the exam. */
export function getDueDay(problem: Problem, state: ReviewState, { today, examDay }: ReviewContext): Day {
  if (state.lastDay > today + 1) return today;
  const scheduledDay = state.lastDay + state.intervalDays;
  if (examDay === null || scheduledDay < examDay || !state.hasLapsed) return scheduledDay;
  const gapDays = examDay - state.lastDay;
  if (gapDays <= FINAL_REVIEW_DAYS) return scheduledDay;
  // The problem's number spreads these reviews over the second half of the gap.
  return examDay - 1 - (problem.number % Math.min(FINAL_PERIOD_DAYS, Math.ceil(gapDays / 2)));
}

export function listDue<Item extends Problem>(problems: Item[], context: ReviewContext): Item[] {
  return problems.filter((problem) => {
    const state = context.states.get(problem.id);
    return state !== undefined && getDueDay(problem, state, context) <= context.today;
  });
}

/** Returns the sort keys of a review; a higher value is more urgent. */
function rateUrgency<Item>(problem: Item, state: ReviewState, { today, examDay }: ReviewContext) {
  const finalPeriodStart = (examDay ?? Infinity) - FINAL_PERIOD_DAYS;
  const needsFinalReview =
    today >= finalPeriodStart && state.lastDay < finalPeriodStart && state.wrongCount >= REPEATED_MISS_COUNT;
  const knownDays = state.intervalDays * (state.hasLapsed ? 1 : NO_LAPSE_INTERVAL_FACTOR);
  return {
    problem,
    lapseDay: state.lapseStreak > 0 ? state.lastDay : 0,
    wrongCount: needsFinalReview ? state.wrongCount : 0,
    overdueRatio: Math.abs(today - state.lastDay) / knownDays,
  };
}

/**
 * Orders the answered `problems` for review: those that lapsed on their last day, latest first; in the
 * final period the most missed, once each; then by time since the last answer relative to the interval.
 */
export function sortByUrgency<Item extends Problem>(problems: Item[], context: ReviewContext): Item[] {
  return problems
    .flatMap((problem) => {
      const state = context.states.get(problem.id);
      return state ? rateUrgency(problem, state, context) : [];
    })
    .sort(
      (first, second) =>
        second.lapseDay - first.lapseDay ||
        second.wrongCount - first.wrongCount ||
        second.overdueRatio - first.overdueRatio,
    )
    .map(({ problem }) => problem);
}

/** True if the review of `problem` is worth more than meeting a new problem ahead of the pace. */
export function isUrgent(problem: Problem, context: ReviewContext): boolean {
  const state = context.states.get(problem.id);
  if (!state) return false;
  const { lapseDay, wrongCount, overdueRatio } = rateUrgency(problem, state, context);
  return lapseDay > 0 || wrongCount > 0 || overdueRatio >= URGENT_OVERDUE_RATIO;
}

/** Counts the problems that become due on each of the seven days after today. */
export function forecastReviews(problems: Problem[], context: ReviewContext): { day: Day; count: number }[] {
  const dueDays = problems.flatMap((problem) => {
    const state = context.states.get(problem.id);
    return state ? getDueDay(problem, state, context) : [];
  });
  return listDays(context.today + 1, FORECAST_DAY_COUNT).map((day) => ({
    day,
    count: dueDays.filter((dueDay) => dueDay === day).length,
  }));
}
