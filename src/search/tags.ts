import { groupByKey, memoizeByIdentity } from '../rules/collections';
import type { Gig } from '../rules/records';
import { normalizeText } from './normalizeText';

/** Returns a query that matches exactly the gigs that have `tag`, ignoring case and accents. */
export function formatTagQuery(tag: string): string {
  const characters = Array.from(tag, (character) =>
    normalizeText(character) === '"' ? character.repeat(2) : character,
  );
  return `#"${characters.join('')}"`;
}

/**
 * Returns every tag of `gigs`, the most used first. Tags that differ only in case or accents count
 * as one, under their most used spelling. The result keeps its identity until `gigs` changes.
 */
export const getMostUsedTags = memoizeByIdentity((gigs: readonly Gig[]): readonly string[] => {
  const tags = gigs.flatMap((gig) => gig.tags);
  const spellings = Array.from(
    groupByKey(tags, (tag) => tag),
    ([tag, occurrences]) => ({ tag, count: occurrences.length }),
  ).sort((first, second) => second.count - first.count);

  const totals = new Map<string, { tag: string; count: number }>();
  for (const { tag, count } of spellings) {
    const key = normalizeText(tag);
    const total = totals.get(key) ?? { tag, count: 0 };
    totals.set(key, { tag: total.tag, count: total.count + count });
  }
  return [...totals.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ tag }) => tag);
});
