export const PASS_MARK_PERCENT = 60;

export interface Score {
  correctCount: number;
  totalCount: number;
}

export function tallyScore(outcomes: boolean[]): Score {
  return { correctCount: outcomes.filter(Boolean).length, totalCount: outcomes.length };
}

export function scoreAttempts(attempts: { correct: boolean }[]): Score {
  return tallyScore(attempts.map(({ correct }) => correct));
}

/** Rounds down, so that a displayed percentage never reaches a threshold that the score missed. */
export function toPercent({ correctCount, totalCount }: Score): number {
  return totalCount === 0 ? 0 : Math.floor((100 * correctCount) / totalCount);
}

export function countShortOfPassMark({ correctCount, totalCount }: Score): number {
  return Math.max(0, Math.ceil((totalCount * PASS_MARK_PERCENT) / 100) - correctCount);
}
