import { useShowToast } from '../../components/feedback/ToastContext';
import type { GigCriteria } from '../../components/gigList/gigListTypes';
import { useLocale } from '../../components/LocaleContext';
import { useDispatch, useWorkspace } from '../../context/WorkspaceContext';
import { getFilterLabels } from '../../rules/gigs/gigFilters';
import { deleteSavedSearch, saveSearch } from '../../rules/gigs/savedSearchRules';
import type { Id, SavedSearch, SavedSearchFields } from '../../rules/records';
import { SORT_ORDER_LABELS } from '../../search/sortOrders';
import { useActions } from '../useActions';

interface SavedSearches {
  savedSearches: readonly SavedSearch[];
  formatCriteria: (criteria: GigCriteria) => string;
  /** Resolves to a user-facing error, or to undefined when the search is saved. */
  addSearch: (fields: SavedSearchFields) => Promise<string | undefined>;
  deleteSearch: (searchId: Id) => Promise<void>;
}

export function useSavedSearches(): SavedSearches {
  const savedSearches = useWorkspace((workspace) => workspace.savedSearches);
  const locale = useLocale();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { runAction } = useActions();

  function formatCriteria({ query, filters, order }: GigCriteria): string {
    const labels = [query.trim(), ...getFilterLabels(filters, locale)].filter(Boolean);
    return `${labels.join(' · ') || 'All gigs'} · ${SORT_ORDER_LABELS[order]}`;
  }

  async function addSearch(fields: SavedSearchFields): Promise<string | undefined> {
    const result = await dispatch(saveSearch, fields);
    if (!result.ok) return result.error.message;
    showToast({ message: 'Search saved' });
    return undefined;
  }

  function deleteSearch(searchId: Id): Promise<void> {
    return runAction(deleteSavedSearch, { searchId }, { message: 'Search deleted', canUndo: true });
  }

  return { savedSearches, formatCriteria, addSearch, deleteSearch };
}
