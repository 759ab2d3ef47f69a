import type { PaymentLink } from '../records';
import { patchItem } from '../updates';

export function sortLinks(links: readonly PaymentLink[]): readonly PaymentLink[] {
  return [...links].sort((first, second) => first.sortIndex - second.sortIndex);
}

/**
 * Orders `newLinks` after `links`. Both are renumbered from zero, because an imported `sortIndex`
 * can be any safe integer, so counting on from it could overflow.
 */
export function appendLinks(
  links: readonly PaymentLink[],
  newLinks: readonly PaymentLink[],
): readonly PaymentLink[] {
  if (newLinks.length === 0) return links;
  if (links.length === 0) return newLinks;
  return [...sortLinks(links), ...sortLinks(newLinks)].map((link, sortIndex) =>
    patchItem(link, { sortIndex }),
  );
}
