import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { haveSameItems } from '../../rules/collections';
import { CATEGORY_LABELS, formatDuration } from '../../rules/labels';
import { formatBudget } from '../../rules/moneyFormat';
import type { Gig, Id, Pitch, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { CATEGORY_ICONS } from '../gigs/categories';
import GigStatusBadge from '../gigs/GigStatusBadge';
import { useLocale } from '../LocaleContext';
import GlyphIcon from '../ui/GlyphIcon';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import GigCardPitches from './GigCardPitches';
import GigCardTags from './GigCardTags';
import type { GetHighlights } from './gigListTypes';
import HighlightedSpans from './HighlightedSpans';

/** Fits the longest category. With less width, the status badge wraps to the next line. */
const MIN_CATEGORY_WIDTH = 90;

interface Props {
  gig: Gig;
  pitches: readonly Pitch[];
  now: Timestamp;
  getHighlights: GetHighlights;
  onOpen: (gigId: Id) => void;
}

function GigCard({ gig, pitches, now, getHighlights, onOpen }: Props): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const { title, client, location, tags, snippet } = getHighlights(gig, pitches);
  return (
    <SurfaceCard onPress={() => onOpen(gig.id)} contentStyle={styles.content}>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <GlyphIcon name={CATEGORY_ICONS[gig.category]} size={16} />
          <View style={[layout.grow, layout.shrink, { flexBasis: MIN_CATEGORY_WIDTH * fontScale }]}>
            <Typography variant="caption" color="muted">
              {CATEGORY_LABELS[gig.category]}
              {client.text !== '' && ' · '}
              <HighlightedSpans {...client} />
            </Typography>
          </View>
          <GigStatusBadge status={gig.status} />
        </View>
        <Typography testID="gig-card-title" variant="heading">
          <HighlightedSpans {...title} />
        </Typography>
        {snippet && (
          <Typography color="muted">
            {snippet.source === 'applicant' && 'Pitch from '}
            <HighlightedSpans {...snippet} />
          </Typography>
        )}
        <View style={layout.wrapRow}>
          <Typography variant="label" style={styles.detail}>
            {formatBudget(gig, locale)}
          </Typography>
          <Typography color="muted" style={styles.detail}>
            {formatDuration(gig)} · <HighlightedSpans {...location} />
          </Typography>
        </View>
      </View>
      {tags.length > 0 && <GigCardTags tags={tags} />}
      {pitches.length > 0 && <GigCardPitches gig={gig} pitches={pitches} now={now} />}
    </SurfaceCard>
  );
}

/** Compares `pitches` by item, because a change to any pitch gives every gig a new array. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.gig === next.gig &&
    previous.now === next.now &&
    previous.getHighlights === next.getHighlights &&
    previous.onOpen === next.onOpen &&
    haveSameItems(previous.pitches, next.pitches)
  );
}

export default memo(GigCard, arePropsEqual);

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  detail: { maxWidth: '100%' },
});
