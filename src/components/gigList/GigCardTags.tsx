import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HighlightedText } from '../../search/highlights';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import ToneBadge from '../ui/ToneBadge';
import HighlightedSpans from './HighlightedSpans';

/** Includes the overflow badge. Only matching tags exceed it. */
const MAX_BADGE_COUNT = 3;

function countVisibleTags(tags: readonly HighlightedText[]): number {
  if (tags.length <= MAX_BADGE_COUNT) return tags.length;
  const matchCount = tags.filter(({ ranges }) => ranges.length > 0).length;
  return Math.max(matchCount, MAX_BADGE_COUNT - 1);
}

/** `tags` must list the matching tags first. */
export default function GigCardTags({ tags }: { tags: readonly HighlightedText[] }): ReactNode {
  const visibleCount = countVisibleTags(tags);
  return (
    <View style={[layout.wrapRow, styles.row]}>
      {tags.slice(0, visibleCount).map((tag, index) => (
        // Index keys let a recycled row reuse its views.
        <ToneBadge key={index}>
          <HighlightedSpans {...tag} />
        </ToneBadge>
      ))}
      {visibleCount < tags.length && <ToneBadge>{`+${tags.length - visibleCount}`}</ToneBadge>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
});
