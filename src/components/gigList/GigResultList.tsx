import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getGigPitches } from '../../rules/queries';
import type { Gig, GigFilters, Id } from '../../rules/records';
import { spacing } from '../../theme/tokens';
import NoticeBanner from '../feedback/NoticeBanner';
import VirtualList from '../layout/VirtualList';
import SectionHeading from '../ui/SectionHeading';
import GigCard from './GigCard';
import type { GigResults } from './gigListTypes';
import HiddenMatchButtons from './HiddenMatchButtons';
import { NEW_GIG_BUTTON_INSET } from './NewGigButton';
import NoResultsView from './NoResultsView';

interface Props {
  results: GigResults;
  onOpenGig: (gigId: Id) => void;
  onChangeQuery: (query: string) => void;
  onChangeFilters: (filters: GigFilters) => void;
}

function getBudgetGroupTitle(gig: Gig): string {
  return gig.budgetMax === null ? 'Without a budget' : `Budgets in ${gig.currency}`;
}

function startsBudgetGroup(gig: Gig, previousGig: Gig | undefined): boolean {
  return !previousGig || getBudgetGroupTitle(previousGig) !== getBudgetGroupTitle(gig);
}

function GigResultList({ results, onOpenGig, onChangeQuery, onChangeFilters }: Props): ReactNode {
  const { gigs, criteria, hiddenGroups, isCloseMatch, now, getHighlights } = results;
  const listRef = useRef<FlashListRef<Gig>>(null);

  // New criteria reset the scroll offset. A change to the workspace preserves it.
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function renderRow({ item: gig, index }: ListRenderItemInfo<Gig>): ReactElement {
    return (
      <View style={styles.row}>
        {criteria.order === 'budget' && startsBudgetGroup(gig, gigs[index - 1]) && (
          <SectionHeading title={getBudgetGroupTitle(gig)} />
        )}
        <GigCard
          gig={gig}
          pitches={getGigPitches(results, gig.id)}
          now={now}
          getHighlights={getHighlights}
          onOpen={onOpenGig}
        />
      </View>
    );
  }

  const closeMatchNotice = (
    <View style={styles.row}>
      <NoticeBanner
        tone="neutral"
        icon="spellcheck"
        title="Close matches"
        message="Nothing matches exactly, so these are the nearest."
      />
    </View>
  );
  const hiddenMatchButtons = (
    <View style={styles.footer}>
      <HiddenMatchButtons variant="text" groups={hiddenGroups} onChangeFilters={onChangeFilters} />
    </View>
  );

  return (
    <VirtualList
      ref={listRef}
      testID="gig-list"
      data={gigs}
      keyExtractor={(gig) => gig.id}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
      ListHeaderComponent={gigs.length > 0 && isCloseMatch ? closeMatchNotice : null}
      ListFooterComponent={gigs.length > 0 ? hiddenMatchButtons : null}
      ListEmptyComponent={
        <NoResultsView
          results={results}
          onChangeQuery={onChangeQuery}
          onChangeFilters={onChangeFilters}
        />
      }
    />
  );
}

export default memo(GigResultList);

const styles = StyleSheet.create({
  content: { paddingBottom: NEW_GIG_BUTTON_INSET },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { alignItems: 'flex-start', paddingHorizontal: spacing.sm },
});
