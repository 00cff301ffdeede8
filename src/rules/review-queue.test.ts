import { countBy } from 'es-toolkit';
import { catalog } from '@/content/catalog';
import { createQuestion, listIds, listStates, replayAnswers } from '../../test/support/problems';
import { forecastReviews, getDueDay, isLeech, listDue, sortByUrgency } from './review-queue';

const question = createQuestion('a');

/** Sorts one question per key of `histories`, whose values are its answers. */
function sortHistories(histories, examDay = null) {
  const states = new Map(Object.entries(histories).map(([id, answers]) => [id, replayAnswers(answers)]));
  const questions = Object.keys(histories).map((id) => createQuestion(id));
  return listIds(sortByUrgency(questions, { states, today: 100, examDay }));
}

test.each([
  [104, false],
  [105, true],
])('on day %d, a 3-day interval from day 102 is due: %p', (today, expected) => {
  const states = new Map(listStates([question], ['correct', 101], ['correct', 102]));
  expect(listDue([question], { states, today, examDay: null }).includes(question)).toBe(expected);
});

test.each([
  [101, false],
  [465, true],
])('on day 100, an answer dated day %d is due: %p', (day, expected) => {
  const states = new Map(listStates([question], ['correct', day]));
  expect(listDue([question], { states, today: 100, examDay: null }).includes(question)).toBe(expected);
});

test('a question missed and retried yesterday comes before one that is long overdue', () => {
  expect(
    sortHistories({
      overdue: [
        ['wrong', 1],
        ['correct', 2],
      ],
      retried: [
        ['wrong', 99],
        ['correct', 99],
      ],
    }),
  ).toEqual(['retried', 'overdue']);
});

test('a question that was never missed waits behind one that was', () => {
  expect(
    sortHistories({
      known: [['correct', 60]],
      relearned: [
        ['wrong', 90],
        ['correct', 95],
      ],
    }),
  ).toEqual(['relearned', 'known']);
});

test('in the last 30 days the most missed question comes first', () => {
  const histories = {
    once: [
      ['wrong', 1],
      ['correct', 2],
    ],
    twice: [
      ['wrong', 70],
      ['wrong', 80],
      ['correct', 88],
    ],
  };
  expect(sortHistories(histories, 120)).toEqual(['twice', 'once']);
});

describe('40 questions on the 30-day step, each missed before, with the exam in 20 days', () => {
  const state = replayAnswers([['wrong', 60], ...[70, 71, 75, 85, 100].map((day) => ['correct', day])]);
  const dueDays = catalog.questions
    .slice(0, 40)
    .map((problem) => getDueDay(problem, state, { today: 100, examDay: 120 }));

  test('all come back before the exam', () => {
    expect(Math.max(...dueDays)).toBeLessThan(120);
  });

  test('are spread over several days', () => {
    expect(Math.max(...Object.values(countBy(dueDays, String)))).toBeLessThanOrEqual(5);
  });
});

test.each([
  [[1, 1, 1], false],
  [[1, 2], false],
  [[1, 2, 3], true],
])('misses on days %p make a leech: %p', (days, expected) => {
  expect(isLeech(replayAnswers(days.map((day) => ['wrong', day])))).toBe(expected);
});

test('the forecast starts tomorrow and leaves out what is due already', () => {
  const questions = [90, 99, 100].map((day) => createQuestion(String(day)));
  const states = new Map(
    questions.map(({ id }) => [
      id,
      replayAnswers([
        ['correct', 1],
        ['correct', Number(id)],
      ]),
    ]),
  );
  expect(forecastReviews(questions, { states, today: 100, examDay: null }).map(({ count }) => count)).toEqual(
    [0, 1, 1, 0, 0, 0, 0],
  );
});
