export const SUBJECT_IDS = ['theory', 'power', 'machines', 'law'] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export function mapSubjects<Value>(getValue: (subjectId: SubjectId) => Value): Record<SubjectId, Value> {
  return {
    theory: getValue('theory'),
    power: getValue('power'),
    machines: getValue('machines'),
    law: getValue('law'),
  };
}

export function findSubjectId(value: unknown): SubjectId | undefined {
  return SUBJECT_IDS.find((subjectId) => subjectId === value);
}
