import seedrandom from 'seedrandom';
import { createQuestion, createState } from '../../test/support/questions';
import { createSession, getElapsedMs, restrictSession } from './session';

const questions = [
  createQuestion('first-time'),
  createQuestion('seen'),
  createQuestion('seen-numeric', { form: 'numeric' }),
];
const states = { seen: createState(true, 1), 'seen-numeric': createState(true, 1) };
const session = createSession(
  { mode: 'practice', source: 'due', questions },
  { id: 'id', now: 0, states, random: seedrandom('1') },
);

test('only non-numeric questions seen before are reshuffled', () => {
  expect(Object.keys(session.choiceOrders)).toEqual(['seen']);
});

test('a reshuffled order is a permutation', () => {
  expect([...session.choiceOrders.seen].sort()).toEqual([0, 1, 2, 3, 4]);
});

test('removing an earlier question keeps the current one', () => {
  const restricted = restrictSession({ ...session, currentIndex: 1 }, (id) => id !== 'first-time');
  expect(restricted.questionIds[restricted.currentIndex]).toBe('seen');
});

test('a clock set backwards adds no elapsed time', () => {
  expect(getElapsedMs(500, 9000, 1000)).toBe(500);
});
