import seedrandom from 'seedrandom';
import { catalog } from '@/content/catalog';
import { createQuestion, listIds, listStates, replayAnswers } from '../../test/support/problems';
import { drawPracticeSet, filterPool, listMistakes, listPool, planFocusedSession } from './practice-pools';

const questions = [
  createQuestion('unseen', { subjectId: 'law' }),
  createQuestion('overdue', { difficulty: 3 }),
  createQuestion('wrong-yesterday', { fieldId: 'theory.ac' }),
  createQuestion('correct-today', { needsPaper: true }),
];
const states = new Map([
  [
    'overdue',
    replayAnswers([
      ['wrong', 1],
      ['wrong', 2],
      ['correct', 3],
    ]),
  ],
  ['wrong-yesterday', replayAnswers([['wrong', 9]])],
  ['correct-today', replayAnswers([['correct', 10]])],
]);
const context = { states, today: 10, examDay: null, weakTags: ['tag'], bookmarkedIds: new Set(['overdue']) };

test.each([
  ['due', ['overdue', 'wrong-yesterday']],
  ['wrong', ['wrong-yesterday']],
  ['weak', ['unseen', 'overdue', 'wrong-yesterday']],
  ['unanswered', ['unseen']],
  ['bookmark', ['overdue']],
])('the %s pool is %p', (source, expected) => {
  expect(listIds(listPool(source, questions, context))).toEqual(expected);
});

test.each([
  [{ subjectIds: ['law'] }, ['unseen']],
  [{ fieldIds: ['theory.ac'] }, ['wrong-yesterday']],
  [{ difficulties: [1, 3] }, ['overdue']],
  [{ paperless: true }, ['unseen', 'overdue', 'wrong-yesterday']],
])('the filter %p leaves %p', ({ paperless = false, ...filter }, expected) => {
  expect(
    listIds(filterPool(questions, { subjectIds: [], fieldIds: [], difficulties: [], ...filter }, paperless)),
  ).toEqual(expected);
});

test.each([
  [false, ['wrong-yesterday']],
  [true, ['overdue', 'wrong-yesterday']],
])('with includesRepeated=%p the mistakes are %p', (includesRepeated, expected) => {
  expect(listIds(listMistakes(questions, states, includesRepeated))).toEqual(expected);
});

test('a focused session takes wrong, then unanswered, then correct questions', () => {
  expect(listIds(planFocusedSession('tag', questions, context))).toEqual([
    'wrong-yesterday',
    'unseen',
    'overdue',
  ]);
});

test('a fixed order continues with the next ten', () => {
  const answered = new Map(listStates(catalog.questions.slice(0, 10), ['correct', 10]));
  const setup = { source: 'subject', count: 10, order: 'fixed' };
  expect(drawPracticeSet(catalog.questions, setup, { ...context, states: answered })).toEqual(
    catalog.questions.slice(10, 20),
  );
});

test.each([10, Infinity])('a shuffled set of %p has another order for each seed', (count) => {
  const drawIds = (seed) =>
    listIds(
      drawPracticeSet(
        catalog.questions.slice(0, 20),
        { count, order: 'shuffled' },
        context,
        seedrandom(seed),
      ),
    ).join();
  expect(new Set(['a', 'b', 'c'].map(drawIds)).size).toBe(3);
});
