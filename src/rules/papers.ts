import type { SubjectId } from './subjects';

export const PAPER_FORMATS: Record<SubjectId, { passageCount: number; minutes: number }> = {
  theory: { passageCount: 8, minutes: 90 },
  power: { passageCount: 7, minutes: 90 },
  machines: { passageCount: 8, minutes: 90 },
  law: { passageCount: 7, minutes: 65 },
};

export const PAPER_POINTS = 90;
export const BLANK_POINTS = { A: 3, B: 2 };
const A_PROBLEM_COUNT = 4;
const GRADED_PROBLEM_COUNT = 7;

/** Returns the section of the problem at `index` in a paper. */
export function getPaperSection(index: number): keyof typeof BLANK_POINTS {
  return index < A_PROBLEM_COUNT ? 'A' : 'B';
}

/** Lists problems 7 and 8 of a paper that has both, of which one is graded. */
export function listElectiveIds(passageIds: string[]): string[] {
  return passageIds.length > GRADED_PROBLEM_COUNT ? passageIds.slice(GRADED_PROBLEM_COUNT - 1) : [];
}
