import { sumBy } from 'es-toolkit/math';
import type { Attempt, Session } from './user-data';

/** The finished sessions and then the active one, oldest first. */
export type History = Pick<Session, 'mode' | 'attempts' | 'elapsedMs'>[];

export function countAttempts(history: Pick<Session, 'attempts'>[]): number {
  return sumBy(history, ({ attempts }) => attempts.length);
}

/** Calls `visitAttempt` on each attempt, newest first, until it returns false. */
export function visitLatestAttempts(history: History, visitAttempt: (attempt: Attempt) => boolean): void {
  for (let sessionIndex = history.length - 1; sessionIndex >= 0; sessionIndex--) {
    const { attempts } = history[sessionIndex];
    for (let index = attempts.length - 1; index >= 0; index--) if (!visitAttempt(attempts[index])) return;
  }
}
