import { useCallback, useMemo, useState } from 'react';
import type { GetHighlights, GigCriteria, GigResults } from '../../components/gigList/gigListTypes';
import { createOptions } from '../../components/ui/options';
import { useDelayedValue } from '../../components/useDelayedValue';
import { useNow } from '../../context/useNow';
import { useWorkspace } from '../../context/WorkspaceContext';
import { LIMITS } from '../../rules/limits';
import { GIG_SORT_ORDERS } from '../../rules/records';
import { validateText } from '../../rules/validation';
import { createGigSearch } from '../../search/gigSearch';
import { getGigHighlights } from '../../search/highlights';
import { SORT_ORDER_LABELS } from '../../search/sortOrders';
import { getHiddenMatchGroups } from './hiddenMatches';
import { isBlankQuery } from './useGigCriteria';

const QUERY_ORDER_OPTIONS = createOptions(GIG_SORT_ORDERS, SORT_ORDER_LABELS);
const BROWSING_ORDER_OPTIONS = QUERY_ORDER_OPTIONS.filter(({ value }) => value !== 'best_match');

/** Searches in a later render, so that neither a keystroke nor a save waits for the list. */
export function useGigResults(latestCriteria: GigCriteria): GigResults {
  const criteria = useDelayedValue(latestCriteria);
  const workspace = useDelayedValue(useWorkspace((latestWorkspace) => latestWorkspace));
  const now = useNow();
  const [gigSearch] = useState(createGigSearch);

  const queryError = validateText(criteria.query, LIMITS.searchQuery);
  const query = queryError === undefined ? criteria.query : '';
  const result = useMemo(
    () => gigSearch.searchGigs({ ...criteria, query, workspace, now }),
    [gigSearch, criteria, query, workspace, now],
  );

  const { terms } = result;
  const getHighlights = useCallback<GetHighlights>(
    (gig, pitches) => getGigHighlights(gig, pitches, terms),
    [terms],
  );

  return useMemo(
    () => ({
      ...result,
      criteria,
      queryError,
      now,
      getHighlights,
      gigs: queryError === undefined ? result.gigs : [],
      pitches: workspace.pitches,
      hiddenGroups: getHiddenMatchGroups(result, criteria.filters),
      orderOptions: isBlankQuery(criteria.query) ? BROWSING_ORDER_OPTIONS : QUERY_ORDER_OPTIONS,
    }),
    [result, criteria, queryError, now, getHighlights, workspace],
  );
}
