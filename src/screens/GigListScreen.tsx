import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import GigFilterBar from '../components/gigList/GigFilterBar';
import GigFiltersDialog from '../components/gigList/GigFiltersDialog';
import GigListHeader, { type GigListDialog } from '../components/gigList/GigListHeader';
import type { GigCriteria } from '../components/gigList/gigListTypes';
import GigResultList from '../components/gigList/GigResultList';
import GigSearchField from '../components/gigList/GigSearchField';
import NewGigButton from '../components/gigList/NewGigButton';
import NoGigsView from '../components/gigList/NoGigsView';
import ResultSummaryBar from '../components/gigList/ResultSummaryBar';
import SearchSuggestions from '../components/gigList/SearchSuggestions';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import { useProfile } from '../context/useProfile';
import { useWorkspace } from '../context/WorkspaceContext';
import { isBlankQuery, useGigCriteria } from '../hooks/gigList/useGigCriteria';
import { useGigResults } from '../hooks/gigList/useGigResults';
import { useRouteTag } from '../hooks/gigList/useRouteTag';
import { useSearchFocus } from '../hooks/gigList/useSearchFocus';
import type { TabScreenProps } from '../navigation/routes';
import type { Id } from '../rules/records';
import { EMPTY_FILTERS } from '../search/filters';
import { formatTagQuery, getMostUsedTags } from '../search/tags';
import { layout } from '../theme/layout';
import SavedSearchesDialog from './SavedSearchesDialog';

export default function GigListScreen({ navigation, route }: TabScreenProps<'Gigs'>): ReactNode {
  const { criteria, replaceCriteria, setQuery, setFilters, setOrder } = useGigCriteria();
  const results = useGigResults(criteria);
  // The rows are painted first, and fast typing skips the counts of the intermediate queries.
  const chipCounts = useDeferredValue(results);
  const searchFocus = useSearchFocus();
  const profile = useProfile();
  const gigs = useWorkspace((workspace) => workspace.gigs);
  const savedSearches = useWorkspace((workspace) => workspace.savedSearches);
  const [openDialog, setOpenDialog] = useState<GigListDialog | null>(null);

  useRouteTag({ navigation, route }, (tag) =>
    replaceCriteria({ query: formatTagQuery(tag), filters: EMPTY_FILTERS }),
  );

  const openGig = useCallback(
    (gigId: Id) => {
      Keyboard.dismiss();
      navigation.navigate('GigDetail', { gigId });
    },
    [navigation],
  );

  function openGigEditor(): void {
    Keyboard.dismiss();
    navigation.navigate('GigEditor');
  }

  function openSearch(search: GigCriteria): void {
    searchFocus.dismissKeyboard();
    replaceCriteria(search);
  }

  function searchTag(tag: string): void {
    searchFocus.dismissKeyboard();
    setQuery(formatTagQuery(tag));
  }

  if (gigs.length === 0) return <NoGigsView onCreate={openGigEditor} />;

  const { isFocused, isCompact } = searchFocus;
  const isQueryValid = results.queryError === undefined;
  return (
    <ScreenScaffold>
      <View testID="gig-list-screen" onLayout={searchFocus.handleLayout} style={layout.fill}>
        {!isCompact && <GigListHeader onOpenDialog={setOpenDialog} />}
        <GigSearchField
          value={criteria.query}
          error={results.queryError}
          isFocused={isFocused}
          onChange={setQuery}
          onFocus={searchFocus.handleFocus}
          onBlur={searchFocus.handleBlur}
          onSubmit={searchFocus.dismissKeyboard}
        />
        {isFocused && isBlankQuery(criteria.query) && (
          <SearchSuggestions
            savedSearches={savedSearches}
            tags={getMostUsedTags(gigs)}
            onOpenSearch={openSearch}
            onSelectTag={searchTag}
          />
        )}
        {isQueryValid && !isCompact && (
          <GigFilterBar filters={criteria.filters} counts={chipCounts} onChange={setFilters} />
        )}
        {isQueryValid && (
          <ResultSummaryBar
            results={results}
            onChangeOrder={setOrder}
            onClearFilters={() => setFilters(EMPTY_FILTERS)}
          />
        )}
        <GigResultList
          results={results}
          onOpenGig={openGig}
          onChangeQuery={setQuery}
          onChangeFilters={setFilters}
        />
        {!isCompact && <NewGigButton onPress={openGigEditor} />}
      </View>
      {openDialog === 'filters' && (
        <GigFiltersDialog
          filters={criteria.filters}
          defaultCurrency={profile.currency}
          resultCount={results.gigs.length}
          onChange={setFilters}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'savedSearches' && (
        <SavedSearchesDialog
          criteria={criteria}
          isQueryValid={isQueryValid}
          onOpen={openSearch}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </ScreenScaffold>
  );
}
