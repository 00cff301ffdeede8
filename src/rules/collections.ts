/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

function compareKeys(first: number[], second: number[]): number {
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return first[index] - second[index];
  }
  return 0;
}

/** Returns a stably sorted copy, ascending by each key in turn. Each key is computed once per item. */
export function sortBy<Item>(items: readonly Item[], ...getKeys: ((item: Item) => number)[]): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys.map((getKey) => getKey(item)) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return sortBy(items, random);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** An empty selection matches every value. */
export function matchesSelection<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}
