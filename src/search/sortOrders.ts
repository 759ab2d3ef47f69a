import { compareAmounts } from '../rules/amounts';
import { compareStrings, groupByKey } from '../rules/collections';
import { isOpenForPitches } from '../rules/pitches/replyStatus';
import { getAgreementMessages, getAgreementMilestones, getGigAgreements } from '../rules/queries';
import type { CurrencyCode, Gig, GigSortOrder, GigStatus, Timestamp } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import type { GigEntry } from './entries';

export const SORT_ORDER_LABELS: Readonly<Record<GigSortOrder, string>> = {
  active_first: 'Active first',
  recent_activity: 'Recent activity',
  newest: 'Newest',
  budget: 'Budget',
  longest_wait: 'Longest wait',
  best_match: 'Best match',
};

/** The orders that do not depend on the query. */
export type BaseSortOrder = Exclude<GigSortOrder, 'best_match'>;

const STATUS_ORDER: readonly GigStatus[] = ['active', 'agreed', 'draft', 'completed', 'archived'];

function sortByStatus(entries: readonly GigEntry[]): GigEntry[] {
  const entriesByStatus = groupByKey(entries, (entry) => entry.gig.status);
  return STATUS_ORDER.flatMap((status) => entriesByStatus.get(status) ?? []);
}

function getLastActivityTime({ gig, pitches }: GigEntry, workspace: Workspace): Timestamp {
  const times = pitches.map((pitch) => pitch.createdAt);
  for (const { id } of getGigAgreements(workspace, gig.id)) {
    for (const { at } of getAgreementMessages(workspace, id)) times.push(at);
    for (const { doneAt } of getAgreementMilestones(workspace, id)) if (doneAt) times.push(doneAt);
  }
  return times.reduce((latest, time) => (time > latest ? time : latest), gig.updatedAt);
}

function sortByRecentActivity(entries: readonly GigEntry[], workspace: Workspace): GigEntry[] {
  return entries
    .map((entry) => ({ entry, time: getLastActivityTime(entry, workspace) }))
    .sort((first, second) => compareStrings(second.time, first.time))
    .map(({ entry }) => entry);
}

/** Returns `receivedAt` of the oldest pending pitch, in either direction, of an open gig. */
function getWaitStartTime({ gig, pitches }: GigEntry): Timestamp | undefined {
  if (!isOpenForPitches(gig)) return undefined;
  const pendingPitches = pitches.filter((pitch) => pitch.status === 'pending');
  return pendingPitches.map((pitch) => pitch.receivedAt).sort()[0];
}

function sortByLongestWait(entries: readonly GigEntry[]): GigEntry[] {
  return entries
    .map((entry) => ({ entry, time: getWaitStartTime(entry) }))
    .sort((first, second) =>
      first.time && second.time
        ? compareStrings(first.time, second.time)
        : Number(!first.time) - Number(!second.time),
    )
    .map(({ entry }) => entry);
}

/** Orders by currency, `firstCurrency` first, then by descending budget. Unset budgets are last. */
function compareBudgets(first: Gig, second: Gig, firstCurrency: CurrencyCode | undefined): number {
  if (first.budgetMax === null || second.budgetMax === null) {
    return Number(first.budgetMax === null) - Number(second.budgetMax === null);
  }
  if (first.currency === second.currency) return compareAmounts(second.budgetMax, first.budgetMax);
  if (first.currency === firstCurrency) return -1;
  if (second.currency === firstCurrency) return 1;
  return compareStrings(first.currency, second.currency);
}

/** Ties are ordered by descending `createdAt`, then by descending index in `entries`. */
export function sortEntries(
  entries: readonly GigEntry[],
  order: BaseSortOrder,
  workspace: Workspace,
): GigEntry[] {
  const newestFirst = [...entries]
    .reverse()
    .sort((first, second) => compareStrings(second.gig.createdAt, first.gig.createdAt));
  switch (order) {
    case 'newest':
      return newestFirst;
    case 'active_first':
      return sortByStatus(newestFirst);
    case 'recent_activity':
      return sortByRecentActivity(newestFirst, workspace);
    case 'longest_wait':
      return sortByLongestWait(newestFirst);
    case 'budget':
      return newestFirst.sort((first, second) =>
        compareBudgets(first.gig, second.gig, workspace.profile?.currency),
      );
  }
}
