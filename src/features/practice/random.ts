/** Returns a number in [0, 1). */
export type Random = () => number;

/** A linear congruential generator with the constants of Numerical Recipes. Math.random takes no seed. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Sorts ascending. getKey runs once per item, so it may be random. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => left.key - right.key)
    .map(({ item }) => item);
}
