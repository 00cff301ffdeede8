import { REVIEW_STEPS, scheduleReview } from '@/rules/review';

export function createQuestion(id, overrides = {}) {
  return {
    kind: 'question',
    id,
    number: 0,
    topicId: id,
    subjectId: 'theory',
    fieldId: 'theory.dc',
    form: 'concept',
    difficulty: 2,
    tags: ['tag'],
    needsPaper: false,
    choiceCount: 5,
    keys: [0],
    trialFree: false,
    relatedKnowledgeIds: [],
    ...overrides,
  };
}

/** The review state after `answers`, each of which is `[outcome, day]`. */
export function replayAnswers(answers, kind = 'question') {
  return answers.reduce(
    (state, [outcome, day]) => scheduleReview(state, outcome, day, REVIEW_STEPS[kind]),
    undefined,
  );
}

/** Map entries that give each of `problems` the state after `answers`. */
export function listStates(problems, ...answers) {
  return problems.map(({ id, kind }) => [id, replayAnswers(answers, kind)]);
}

/** Responses to `problem` of which the first `wrongCount` are wrong. */
export function createResponses({ kind, keys }, wrongCount = 0) {
  const wrongIndexes = [...Array(kind === 'passage' ? 15 : 5).keys()].filter(
    (index) => !keys.includes(index),
  );
  return keys.map((key, index) => (index < wrongCount ? wrongIndexes[index] : key));
}

export function listIds(entries) {
  return entries.map(({ id }) => id);
}

export function parseTokyoTime(localTime) {
  return Date.parse(`${localTime}+09:00`);
}
