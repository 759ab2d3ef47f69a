import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PITCH_SORT_ORDER_LABELS,
  PITCH_SORT_ORDERS,
  sortPitches,
  type PitchSortOrder,
} from '../../rules/pitches/pitchOrder';
import { isOpenForPitches } from '../../rules/pitches/replyStatus';
import { formatCount } from '../../rules/englishText';
import type { Gig, Pitch, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import EmptyState from '../feedback/EmptyState';
import VirtualList from '../layout/VirtualList';
import { createOptions } from '../ui/options';
import SectionHeading from '../ui/SectionHeading';
import SortButton from '../ui/SortButton';
import type { PitchActions } from './pitchActions';
import PitchRow from './PitchRow';
import PriceStrip from './PriceStrip';

const SORT_OPTIONS = createOptions(PITCH_SORT_ORDERS, PITCH_SORT_ORDER_LABELS);

interface Props {
  gig: Gig;
  pitches: readonly Pitch[];
  now: Timestamp;
  actions: PitchActions;
  /** The content above the pitches, which scrolls with them. */
  children: ReactNode;
}

export default function PitchList({ gig, pitches, now, actions, children }: Props): ReactNode {
  const [order, setOrder] = useState<PitchSortOrder>('shortlist');
  const sortedPitches = useMemo(() => sortPitches(pitches, order), [pitches, order]);
  const acceptedPitch = pitches.find(({ status }) => status === 'accepted');
  const canCompare = pitches.length >= 2;

  return (
    <VirtualList
      // Accepting moves the pitch to the first row. A new key resets the scroll offset to show it.
      key={acceptedPitch?.id}
      data={sortedPitches}
      keyExtractor={(pitch) => pitch.id}
      renderItem={({ item }) => <PitchRow pitch={item} gig={gig} now={now} actions={actions} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layout.pageMargin}>
          <View style={styles.children}>{children}</View>
          {pitches.length > 0 && (
            <View style={styles.heading}>
              <SectionHeading
                title={formatCount(pitches.length, 'pitch', 'pitches')}
                action={
                  canCompare && (
                    <SortButton options={SORT_OPTIONS} value={order} onChange={setOrder} />
                  )
                }
              />
            </View>
          )}
          {canCompare && <PriceStrip gig={gig} pitches={pitches} />}
        </View>
      }
      ListEmptyComponent={
        isOpenForPitches(gig) ? (
          <EmptyState
            icon="email-outline"
            title="No pitches yet"
            message="Add the pitches that you receive, or the one you sent, and compare them here."
          />
        ) : (
          <EmptyState
            tone="neutral"
            icon="archive-outline"
            title="No pitches"
            message="Restore this gig to add one."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Lets the buttons of the last row scroll above a toast.
  content: { paddingBottom: sizes.button },
  children: { gap: spacing.sm },
  heading: { minHeight: sizes.button, justifyContent: 'center' },
});
