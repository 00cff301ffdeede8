import { range } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { createQuestion, listStates } from '../../test/support/problems';
import { getChoiceOrder } from './choice-order';
import { createSession, getTimeLimitMs, reconcileSession } from './session';

const questions = [
  createQuestion('first-time'),
  createQuestion('seen'),
  createQuestion('seen-numeric', { form: 'numeric' }),
];
const states = new Map(listStates(questions.slice(1), ['correct', 1]));

function startSession(mode, seed = '1') {
  return createSession(
    { mode, source: 'due', problems: questions },
    { id: 'id', now: 0, states, random: seedrandom(seed) },
  );
}

test('only non-numeric questions seen before are reshuffled', () => {
  expect(Object.keys(startSession('practice').plan.permutations)).toEqual(['seen']);
});

test('reshuffling moves the key to every position', () => {
  const positions = range(50).map((seed) =>
    getChoiceOrder(startSession('practice', String(seed)).plan.permutations.seen).indexOf(0),
  );
  expect([...new Set(positions)].sort()).toEqual([0, 1, 2, 3, 4]);
});

test('removing an earlier question from a practice session keeps the current one', () => {
  const { plan, currentIndex } = reconcileSession({ ...startSession('practice'), currentIndex: 1 }, (id) =>
    id === 'first-time' ? null : id,
  );
  expect(plan.problemIds[currentIndex]).toBe('seen');
});

test('a mock exam that loses a question is discarded', () => {
  expect(reconcileSession(startSession('mock'), (id) => (id === 'seen' ? null : id))).toBeNull();
});

test.each([
  ['paper', 'theory', 5_400_000],
  ['paper', 'law', 3_900_000],
  ['mock', 'law', null],
])('a %s in %s has a time limit of %p ms', (mode, subjectId, expected) => {
  expect(getTimeLimitMs(startSession(mode), subjectId)).toBe(expected);
});
