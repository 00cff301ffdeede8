import { createQuestion, listStates } from '../../test/support/problems';
import { toDate } from './day';
import { getMastery } from './mastery';

const questions = [createQuestion('a')];
const states = new Map(listStates(questions, ['wrong', 10]));

test.each([
  ['an answer makes a new topic one that is being learnt', undefined, 'learning'],
  ['a wrong answer leaves a mastered topic mastered', { mastery: 'mastered', updatedAt: 0 }, 'mastered'],
  [
    'a topic that the learner set back to new stays new',
    { mastery: 'new', updatedAt: Number(toDate(10)) },
    'new',
  ],
])('%s', (_title, stored, expected) => {
  expect(getMastery(stored, questions, states)).toBe(expected);
});
