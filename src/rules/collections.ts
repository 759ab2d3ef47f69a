import type { Id } from './records';

/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, { output: Output }>();
  return (input) => {
    let entry = cache.get(input);
    if (!entry) {
      entry = { output: compute(input) };
      cache.set(input, entry);
    }
    return entry.output;
  };
}

export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): ReadonlyMap<Key, readonly Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function findById<Item extends { id: Id }>(
  items: readonly Item[],
  id: Id | undefined,
): Item | undefined {
  return id === undefined ? undefined : items.find((item) => item.id === id);
}

/** Returns whether both arrays hold identical items in the same order. */
export function haveSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Orders by code unit, which is chronological for calendar dates and timestamps. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function collectIds(items: readonly { id: Id }[]): ReadonlySet<Id> {
  return new Set(items.map(({ id }) => id));
}
