import { compareAmounts } from '../amounts';
import { compareStrings } from '../collections';
import type { Pitch, PitchStatus } from '../records';

export const PITCH_SORT_ORDERS = ['shortlist', 'price', 'days', 'oldest', 'newest'] as const;

export type PitchSortOrder = (typeof PITCH_SORT_ORDERS)[number];

export const PITCH_SORT_ORDER_LABELS: Record<PitchSortOrder, string> = {
  shortlist: 'Shortlist first',
  price: 'Lowest price',
  days: 'Fewest days',
  oldest: 'Earliest arrival',
  newest: 'Latest arrival',
};

const STATUS_RANKS: Record<PitchStatus, number> = { accepted: 0, pending: 1, declined: 2 };

/** The pitch form sets `receivedAt` to a whole minute, so consecutive pitches can share it. */
function compareArrival(first: Pitch, second: Pitch): number {
  return (
    compareStrings(first.receivedAt, second.receivedAt) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

const COMPARATORS: Record<PitchSortOrder, (first: Pitch, second: Pitch) => number> = {
  shortlist: (first, second) => Number(second.shortlisted) - Number(first.shortlisted),
  price: (first, second) => compareAmounts(first.price, second.price),
  days: (first, second) => first.days - second.days,
  oldest: compareArrival,
  newest: (first, second) => compareArrival(second, first),
};

/** Sorts by status (accepted, pending, declined), then by `order`, then by earliest arrival. */
export function sortPitches(pitches: readonly Pitch[], order: PitchSortOrder): Pitch[] {
  return [...pitches].sort(
    (first, second) =>
      STATUS_RANKS[first.status] - STATUS_RANKS[second.status] ||
      COMPARATORS[order](first, second) ||
      compareArrival(first, second),
  );
}
