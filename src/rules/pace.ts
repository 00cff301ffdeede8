import type { Day } from './day';
import { FINAL_PERIOD_DAYS } from './review-queue';
import { MAX_DAILY_GOAL } from './settings';

export type Pace = { unseenCount: number } & (
  | { status: 'covered' | 'unreachable' }
  | {
      status: 'onTrack' | 'behind';
      newPerDay: number;
      /** The day on which the last unseen problem is reached at `newPerDay`. */
      finishDay: Day;
      /** The smallest daily goal that has room for `newPerDay`. */
      requiredGoal: number;
    }
);

/** New problems take at most two thirds of the goal while reviews are due. */
export function getNewCapacity(dailyGoal: number): number {
  return Math.floor((2 * dailyGoal) / 3);
}

/**
 * Returns the new problems a day that cover `unseenCount` before the final period. Where the goal has no
 * room for that, the deadline moves to halfway to the exam, so that the figure never jumps.
 */
export function countNewPerDay(unseenCount: number, remainingDays: number, dailyGoal: number): number {
  const beforeFinalPeriod = unseenCount / Math.max(1, remainingDays - FINAL_PERIOD_DAYS);
  const byHalfway = unseenCount / Math.max(1, remainingDays / 2);
  return Math.ceil(Math.min(beforeFinalPeriod, Math.max(byHalfway, getNewCapacity(dailyGoal))));
}

export function calculatePace(unseenCount: number, today: Day, examDay: Day, dailyGoal: number): Pace {
  if (unseenCount === 0) return { status: 'covered', unseenCount };
  const newPerDay = countNewPerDay(unseenCount, examDay - today, dailyGoal);
  const requiredGoal = Math.ceil((3 * newPerDay) / 2);
  if (requiredGoal > MAX_DAILY_GOAL || examDay === today) return { status: 'unreachable', unseenCount };
  const finishDay = today + Math.ceil(unseenCount / newPerDay) - 1;
  return {
    status: requiredGoal > dailyGoal ? 'behind' : 'onTrack',
    unseenCount,
    newPerDay,
    finishDay,
    requiredGoal,
  };
}
