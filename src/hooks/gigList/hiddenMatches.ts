import type { HiddenMatchGroup } from '../../components/gigList/gigListTypes';
import { hasFilters } from '../../rules/gigs/gigFilters';
import { formatCount } from '../../rules/englishText';
import type { GigFilters } from '../../rules/records';
import { EMPTY_FILTERS } from '../../search/filters';
import type { GigSearchResult } from '../../search/gigSearch';

function formatHiddenCount(count: number, { gigs, terms }: GigSearchResult): string {
  const prefix = gigs.length > 0 ? 'more ' : '';
  return terms.length > 0
    ? formatCount(count, `${prefix}match`, `${prefix}matches`)
    : formatCount(count, `${prefix}gig`);
}

/** Returns the matches that `filters` exclude from `result`, grouped by cause. */
export function getHiddenMatchGroups(
  result: GigSearchResult,
  filters: GigFilters,
): HiddenMatchGroup[] {
  const { gigs, terms, filteredOutCount, archivedMatchCount, filteredOutArchivedCount } = result;
  // Without a query, the excluded gigs are exactly those that the user chose to exclude.
  if (terms.length === 0 && gigs.length > 0 && hasFilters(filters)) return [];

  const groups: HiddenMatchGroup[] = [];
  if (filteredOutCount > 0) {
    groups.push({
      cause: 'filters',
      label: `${formatHiddenCount(filteredOutCount, result)} without filters`,
      filters: EMPTY_FILTERS,
    });
  }
  if (archivedMatchCount > 0) {
    groups.push({
      cause: 'archived',
      label: `${formatHiddenCount(archivedMatchCount, result)} in Archived`,
      filters: { ...filters, statuses: [...filters.statuses, 'archived'] },
    });
  } else if (filteredOutArchivedCount > 0) {
    const location = filters.statuses.includes('archived') ? 'all of Archived' : 'Archived';
    groups.push({
      cause: 'archived',
      label: `${formatHiddenCount(filteredOutArchivedCount, result)} in ${location}`,
      filters: { ...EMPTY_FILTERS, statuses: ['archived'] },
    });
  }
  return groups;
}
