import type { CoachDismissal, Id } from './records';

type Item = { id: Id } | CoachDismissal;

function getItemKey(item: Item): string {
  return 'id' in item ? item.id : `${item.gigId}/${item.ruleId}`;
}

function indexByKey(items: readonly Item[]): ReadonlyMap<string, Item> {
  return new Map(items.map((item) => [getItemKey(item), item]));
}

/** Inserts each of `deletedItems` ahead of the nearest item that followed it in `before`. */
function reinsertItems(
  items: readonly Item[],
  before: readonly Item[],
  deletedItems: ReadonlySet<Item>,
): readonly Item[] {
  const beforeKeys = new Set(before.map(getItemKey));
  const indexesByKey = new Map(items.map((item, index) => [getItemKey(item), index]));
  const result = [...items];
  let insertionIndex = items.findLastIndex((item) => beforeKeys.has(getItemKey(item))) + 1;
  // Reverse iteration keeps the indexes that are still to be read valid after each insertion.
  for (const item of [...before].reverse()) {
    if (deletedItems.has(item)) result.splice(insertionIndex, 0, item);
    else insertionIndex = indexesByKey.get(getItemKey(item)) ?? insertionIndex;
  }
  return result;
}

/**
 * Reverts the items whose identity differs between `before` and `after`, and keeps every other
 * item of `current`. Returns undefined when one of the differing items has changed again.
 */
export function revertCollection(
  current: readonly Item[],
  before: readonly Item[],
  after: readonly Item[],
): readonly Item[] | undefined {
  const currentByKey = indexByKey(current);
  const beforeByKey = indexByKey(before);
  const afterByKey = indexByKey(after);
  const isChanged = (key: string): boolean => beforeByKey.get(key) !== afterByKey.get(key);

  const changedKeys = [...beforeByKey.keys(), ...afterByKey.keys()].filter(isChanged);
  if (changedKeys.some((key) => currentByKey.get(key) !== afterByKey.get(key))) return undefined;

  const retainedItems = [...currentByKey].flatMap(([key, item]) =>
    isChanged(key) ? (beforeByKey.get(key) ?? []) : item,
  );
  const deletedItems = new Set(before.filter((item) => !afterByKey.has(getItemKey(item))));
  return reinsertItems(retainedItems, before, deletedItems);
}
