import { range } from 'es-toolkit';
import { findPermutation, getChoiceOrder, PERMUTATION_COUNT } from './choice-order';

test.each([
  [0, '01234'],
  [1, '01243'],
  [76, '30412'],
  [119, '43210'],
])('permutation %d is the order %s', (rank, expected) => {
  expect(getChoiceOrder(rank).join('')).toBe(expected);
});

test('every permutation is found again from its order', () => {
  expect(range(PERMUTATION_COUNT).map(getChoiceOrder).map(findPermutation)).toEqual(range(PERMUTATION_COUNT));
});
