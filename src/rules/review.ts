import { listDays, type Day } from './day';
import type { Attempt } from './user-data';

const REVIEW_INTERVALS_DAYS = [1, 3, 7, 14, 30];
const FORECAST_DAY_COUNT = 7;

/** The review state of an answered question. An unanswered question has none. */
export interface QuestionState {
  status: 'correct' | 'wrong';
  streakCorrect: number;
  intervalDays: number;
  dueDay: Day;
  lastAnsweredAt: number;
}

export type QuestionStates = Partial<Record<string, QuestionState>>;
export type QuestionStatus = QuestionState['status'] | 'unanswered';

export function scheduleReview(
  previous: QuestionState | undefined,
  { correct, day, answeredAt }: Attempt,
): QuestionState {
  const streakCorrect = correct ? (previous?.streakCorrect ?? 0) + 1 : 0;
  const stepCount = Math.min(Math.max(streakCorrect, 1), REVIEW_INTERVALS_DAYS.length);
  const intervalDays = REVIEW_INTERVALS_DAYS[stepCount - 1];
  return {
    status: correct ? 'correct' : 'wrong',
    streakCorrect,
    intervalDays,
    dueDay: day + intervalDays,
    lastAnsweredAt: answeredAt,
  };
}

export function getStatus(state: QuestionState | undefined): QuestionStatus {
  return state?.status ?? 'unanswered';
}

export function isDue(state: QuestionState | undefined, today: Day): boolean {
  return state !== undefined && state.dueDay <= today;
}

export function wasCorrectOn(state: QuestionState | undefined, day: Day): boolean {
  return state?.status === 'correct' && state.dueDay - state.intervalDays === day;
}

/** Counts the reviews of the next seven days. Overdue reviews count for today. */
export function forecastReviews(states: QuestionState[], today: Day): { day: Day; count: number }[] {
  return listDays(today, FORECAST_DAY_COUNT).map((day) => ({
    day,
    count: states.filter(({ dueDay }) => Math.max(dueDay, today) === day).length,
  }));
}
