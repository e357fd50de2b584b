/** Returns items[index]. Throws a RangeError when index is out of bounds. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be in [0, ${items.length}), received ${index}`);
  }
  return item;
}

/** Returns the item at index when items repeats in both directions. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, ((index % items.length) + items.length) % items.length);
}

/** Returns the integers from 0 to length - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
