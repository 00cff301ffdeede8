/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

/** Returns a stably sorted copy, ascending by each key in turn. */
export function sortBy<Item>(items: readonly Item[], ...getKeys: ((item: Item) => number)[]): Item[] {
  return [...items].sort((first, second) =>
    getKeys.reduce((order, getKey) => order || getKey(first) - getKey(second), 0),
  );
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  const ranked = items.map((item) => ({ item, rank: random() }));
  return sortBy(ranked, ({ rank }) => rank).map(({ item }) => item);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** An empty selection matches every value. */
export function matchesSelection<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}
