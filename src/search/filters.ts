import { compareAmounts } from '../rules/amounts';
import { isAwaitingTheirReply, isOpenForPitches, needsMyReply } from '../rules/pitches/replyStatus';
import {
  GIG_CATEGORIES,
  GIG_STATUSES,
  type BudgetFilter,
  type Gig,
  type GigCategory,
  type GigFilters,
  type GigStatus,
  type Timestamp,
} from '../rules/records';
import type { GigEntry } from './entries';
import type { Match } from './matcher';

export const EMPTY_FILTERS: GigFilters = {
  statuses: [],
  categories: [],
  needsMyReply: false,
  awaitingTheirReply: false,
  remoteOnly: false,
  budget: null,
};

export interface FilterCounts {
  /** Matches by status, under every filter except `statuses`. */
  statusCounts: Readonly<Record<GigStatus, number>>;
  /** Matches by category, under every filter except `categories`. */
  categoryCounts: Readonly<Record<GigCategory, number>>;
  /** Unlisted matches that selecting the Archived status would list. */
  archivedMatchCount: number;
  /** Unlisted matches that `EMPTY_FILTERS` would list. */
  filteredOutCount: number;
  /** Unlisted archived matches that a filter other than `statuses` also rejects. */
  filteredOutArchivedCount: number;
}

function createCounts<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

function overlapsBudget(gig: Gig, { currency, min, max }: BudgetFilter): boolean {
  if (gig.currency !== currency || gig.budgetMin === null || gig.budgetMax === null) return false;
  return (
    (min === null || compareAmounts(gig.budgetMax, min) >= 0) &&
    (max === null || compareAmounts(gig.budgetMin, max) <= 0)
  );
}

/** Applies every filter except `statuses` and `categories`. */
function passesAttributeFilters(
  { gig, pitches }: GigEntry,
  filters: GigFilters,
  now: Timestamp,
): boolean {
  if (filters.remoteOnly && !gig.isRemote) return false;
  if (filters.budget && !overlapsBudget(gig, filters.budget)) return false;
  if (!filters.needsMyReply && !filters.awaitingTheirReply) return true;
  return (
    isOpenForPitches(gig) &&
    (!filters.awaitingTheirReply || pitches.some(isAwaitingTheirReply)) &&
    (!filters.needsMyReply || pitches.some((pitch) => needsMyReply(pitch, now)))
  );
}

/** Filters `matches` and counts the facets in one pass, preserving order. */
export function filterMatches(
  matches: readonly Match[],
  filters: GigFilters,
  now: Timestamp,
): { listedMatches: Match[]; counts: FilterCounts } {
  const { statuses, categories } = filters;
  const listedMatches: Match[] = [];
  const counts = {
    statusCounts: createCounts(GIG_STATUSES),
    categoryCounts: createCounts(GIG_CATEGORIES),
    archivedMatchCount: 0,
    filteredOutCount: 0,
    filteredOutArchivedCount: 0,
  };

  matches.forEach((match) => {
    const { status, category } = match.entry.gig;
    const passesStatus = statuses.length === 0 ? status !== 'archived' : statuses.includes(status);
    const passesCategory = categories.length === 0 || categories.includes(category);
    const passesAttributes = passesAttributeFilters(match.entry, filters, now);

    if (passesAttributes && passesCategory) counts.statusCounts[status]++;
    if (passesAttributes && passesStatus) counts.categoryCounts[category]++;

    if (passesAttributes && passesCategory && passesStatus) listedMatches.push(match);
    else if (status !== 'archived') counts.filteredOutCount++;
    else if (passesAttributes && passesCategory) counts.archivedMatchCount++;
    else counts.filteredOutArchivedCount++;
  });
  return { listedMatches, counts };
}
