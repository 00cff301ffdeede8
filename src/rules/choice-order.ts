import { range } from 'es-toolkit/math';
import { CHOICE_COUNT } from './content';

/** The number of orders of five choices. */
export const PERMUTATION_COUNT = 120;

/**
 * Returns the stored indexes of five choices in display order. `permutation` is that order's
 * lexicographic rank, so 0 is the stored order. Stored data depends on this numbering.
 */
export function getChoiceOrder(permutation: number): number[] {
  const remaining = range(CHOICE_COUNT);
  let blockSize = PERMUTATION_COUNT;
  return range(CHOICE_COUNT).map(() => {
    blockSize /= remaining.length;
    return remaining.splice(Math.floor(permutation / blockSize) % remaining.length, 1)[0];
  });
}

/** Returns the rank of `order`, or 0 if it is not an order of five choices. */
export function findPermutation(order: number[]): number {
  return range(PERMUTATION_COUNT).find((rank) => getChoiceOrder(rank).join() === order.join()) ?? 0;
}
