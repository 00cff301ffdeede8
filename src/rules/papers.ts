import type { SubjectId } from './subjects';

export const PAPER_FORMATS: Record<SubjectId, { passageCount: number; minutes: number }> = {
  theory: { passageCount: 8, minutes: 90 },
  power: { passageCount: 7, minutes: 90 },
  machines: { passageCount: 8, minutes: 90 },
  law: { passageCount: 7, minutes: 65 },
};
