import { haveSameItems } from './collections';
import type { Id } from './records';

// Immutable updates. Each returns its first argument when the update changes nothing.

export function patchItem<Item extends object>(item: Item, patch: Partial<Item>): Item {
  const keys = Object.keys(patch) as (keyof Item)[];
  return keys.every((key) => item[key] === patch[key]) ? item : { ...item, ...patch };
}

export function patchItems<Item extends object>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
  patch: NoInfer<Partial<Item>>,
): readonly Item[] {
  const patched = items.map((item) => (predicate(item) ? patchItem(item, patch) : item));
  return haveSameItems(items, patched) ? items : patched;
}

export function patchById<Item extends { id: Id }>(
  items: readonly Item[],
  id: Id,
  patch: NoInfer<Partial<Item>>,
): readonly Item[] {
  return patchItems(items, (item) => item.id === id, patch);
}

export function removeItems<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): readonly Item[] {
  const remaining = items.filter((item) => !predicate(item));
  return remaining.length === items.length ? items : remaining;
}

export function removeById<Item extends { id: Id }>(
  items: readonly Item[],
  id: Id,
): readonly Item[] {
  return removeItems(items, (item) => item.id === id);
}
