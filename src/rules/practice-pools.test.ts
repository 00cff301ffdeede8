import { createQuestion, createState, listIds } from '../../test/support/questions';
import { buildPools, filterPool } from './practice-pools';

const questions = [
  createQuestion('unseen', { subjectId: 'law' }),
  createQuestion('overdue', { difficulty: 3 }),
  createQuestion('wrong-yesterday', { fieldId: 'theory.ac' }),
  createQuestion('correct-today', { needsPaper: true }),
];
const states = {
  overdue: createState(true, 1),
  'wrong-yesterday': createState(false, 9),
  'correct-today': createState(true, 10),
};

test.each([
  ['due', ['wrong-yesterday', 'overdue']],
  ['wrong', ['wrong-yesterday']],
  ['weak', ['unseen', 'overdue', 'wrong-yesterday']],
  ['unanswered', ['unseen']],
  ['bookmark', ['overdue']],
])('the %s pool is %p', (source, expected) => {
  expect(
    listIds(buildPools({ questions, states, today: 10 }, ['tag'], new Set(['overdue']))[source]),
  ).toEqual(expected);
});

test.each([
  [{ subjectIds: ['law'] }, ['unseen']],
  [{ fieldIds: ['theory.ac'] }, ['wrong-yesterday']],
  [{ difficulties: [1, 3] }, ['overdue']],
  [{ paperless: true }, ['unseen', 'overdue', 'wrong-yesterday']],
])('the filter %p leaves %p', (filter, expected) => {
  expect(
    listIds(filterPool(questions, { subjectIds: [], fieldIds: [], difficulties: [], ...filter })),
  ).toEqual(expected);
});
