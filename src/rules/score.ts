import { sumBy } from 'es-toolkit/math';
import type { Problem } from './content';
import type { Responses } from './user-data';

export const PASSING_PERCENT = 60;
/** A problem counts as correct from this share of its responses: the only one, or four blanks of five. */
const CORRECT_FROM_PERCENT = 80;

export interface Score {
  earned: number;
  total: number;
}

/** Grades a problem of any kind, at `points` per response. */
export function gradeResponses({ keys }: Pick<Problem, 'keys'>, responses: Responses, points = 1): Score {
  return {
    earned: points * keys.filter((key, index) => responses[index] === key).length,
    total: points * keys.length,
  };
}

export function countsAsCorrect(score: Score): boolean {
  return toPercent(score) >= CORRECT_FROM_PERCENT;
}

export function sumScores(scores: Score[]): Score {
  return { earned: sumBy(scores, ({ earned }) => earned), total: sumBy(scores, ({ total }) => total) };
}

export function tallyScore(outcomes: boolean[]): Score {
  return { earned: outcomes.filter(Boolean).length, total: outcomes.length };
}

/** Rounds down, so that a displayed percentage never reaches a threshold that the score missed. */
export function toPercent({ earned, total }: Score): number {
  return total === 0 ? 0 : Math.floor((100 * earned) / total);
}

export function getPassingScore(total: number): number {
  return Math.ceil((total * PASSING_PERCENT) / 100);
}

export function getShortfall({ earned, total }: Score): number {
  return Math.max(0, getPassingScore(total) - earned);
}
