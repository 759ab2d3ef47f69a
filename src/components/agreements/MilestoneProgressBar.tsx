import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../rules/englishText';
import type { Milestone } from '../../rules/records';
import { colors, radii, spacing } from '../../theme/tokens';
import Typography from '../ui/Typography';

interface Props {
  milestones: readonly Milestone[];
}

/** The bar is decorative: its caption gives screen readers the same value. */
export default function MilestoneProgressBar({ milestones }: Props): ReactNode {
  const totalCount = milestones.length;
  const doneCount = milestones.filter(({ done }) => done).length;
  return (
    <View style={styles.container}>
      {totalCount > 0 && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
        </View>
      )}
      <Typography variant="caption" color="muted">
        {totalCount > 0
          ? `${doneCount} of ${formatCount(totalCount, 'milestone')} done`
          : 'No milestones'}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  track: { borderRadius: radii.pill, backgroundColor: colors.neutralContainer },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
