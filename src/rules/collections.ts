import { sortBy } from 'es-toolkit/array';

/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Unlike the library's `shuffle`, this takes its random source. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const drawn = items.map((item) => ({ item, rank: random() }));
  return sortBy(drawn, ['rank']).map(({ item }) => item);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** An empty selection matches every value. */
export function matchesSelection<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}
