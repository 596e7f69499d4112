/** Up to this many changes are spliced in one by one; more are cheaper to sort. */
const MAX_SPLICE_COUNT = 100;

/** Counts, by binary search, the leading items that satisfy `isBefore`. */
export function countLeadingItems<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns `items` with the changes applied. `compare` must be a total order, and `items` must hold every removed item. */
export function updateSortedArray<Item>(
  items: readonly Item[],
  { removedItems, addedItems }: { removedItems: Item[]; addedItems: Item[] },
  compare: (first: Item, second: Item) => number,
): readonly Item[] {
  if (removedItems.length + addedItems.length > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedItems);
    return [...items.filter((item) => !removedSet.has(item)), ...addedItems].sort(compare);
  }
  const updatedItems = items.slice();
  const findIndex = (item: Item): number =>
    countLeadingItems(updatedItems, (other) => compare(other, item) < 0);
  for (const item of removedItems) updatedItems.splice(findIndex(item), 1);
  for (const item of addedItems) updatedItems.splice(findIndex(item), 0, item);
  return updatedItems;
}
