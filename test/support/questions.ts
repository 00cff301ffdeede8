import { scheduleReview } from '@/rules/review';

export function createQuestion(id, overrides = {}) {
  return {
    id,
    topicId: id,
    subjectId: 'theory',
    fieldId: 'theory.dc',
    form: 'concept',
    difficulty: 2,
    tags: ['tag'],
    needsPaper: false,
    choiceCount: 5,
    correctIndex: 0,
    trialFree: false,
    relatedKnowledgeIds: [],
    ...overrides,
  };
}

/** The state of a question after one answer on `day`. */
export function createState(correct, day) {
  return scheduleReview(undefined, { correct, day, answeredAt: day });
}

export function listIds(entries) {
  return entries.map(({ id }) => id);
}

export function parseTokyoTime(localTime) {
  return Date.parse(`${localTime}+09:00`);
}
