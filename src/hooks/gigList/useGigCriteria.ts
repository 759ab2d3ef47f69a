import { useCallback, useMemo, useState } from 'react';
import type { GigCriteria } from '../../components/gigList/gigListTypes';
import { useWorkspace } from '../../context/WorkspaceContext';
import { updatePreferences } from '../../rules/profile/profileRules';
import type { GigFilters, GigSortOrder } from '../../rules/records';
import { EMPTY_FILTERS } from '../../search/filters';
import { useActions } from '../useActions';

/** Without an `order`, a query is ordered by best match and a blank one by the preference. */
type Selection = Omit<GigCriteria, 'order'> & { order?: GigSortOrder };

/** The functions are stable across renders. */
interface GigCriteriaState {
  criteria: GigCriteria;
  replaceCriteria: (selection: Selection) => void;
  setQuery: (query: string) => void;
  setFilters: (filters: GigFilters) => void;
  setOrder: (order: GigSortOrder) => void;
}

const EMPTY_SELECTION: Selection = { query: '', filters: EMPTY_FILTERS };

export function isBlankQuery(query: string): boolean {
  return query.trim() === '';
}

function resolveOrder({ query, order }: Selection, preferredOrder: GigSortOrder): GigSortOrder {
  if (!isBlankQuery(query)) return order ?? 'best_match';
  const browsingOrder = order ?? preferredOrder;
  return browsingOrder === 'best_match' ? 'active_first' : browsingOrder;
}

/** Holds the query, the filters and the order of the gig list. Only the order is persisted. */
export function useGigCriteria(): GigCriteriaState {
  const preferredOrder = useWorkspace((workspace) => workspace.preferences.gigSortOrder);
  const { runAction } = useActions();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const hasGigs = useWorkspace((workspace) => workspace.gigs.length > 0);
  // An empty workspace shows no search controls, so old criteria would hide its first new gig.
  if (!hasGigs && selection !== EMPTY_SELECTION) setSelection(EMPTY_SELECTION);

  const resolvedOrder = resolveOrder(selection, preferredOrder);
  const criteria = useMemo(
    () => ({ query: selection.query, filters: selection.filters, order: resolvedOrder }),
    [selection, resolvedOrder],
  );

  const setQuery = useCallback((query: string) => {
    setSelection((previous) => {
      const keepsOrder = isBlankQuery(query) === isBlankQuery(previous.query);
      return { query, filters: previous.filters, order: keepsOrder ? previous.order : undefined };
    });
  }, []);

  const setFilters = useCallback((filters: GigFilters) => {
    setSelection((previous) => ({ ...previous, filters }));
  }, []);

  const setOrder = useCallback(
    (order: GigSortOrder) => {
      setSelection((previous) => ({ ...previous, order }));
      if (order !== 'best_match') void runAction(updatePreferences, { gigSortOrder: order });
    },
    [runAction],
  );

  return { criteria, replaceCriteria: setSelection, setQuery, setFilters, setOrder };
}
