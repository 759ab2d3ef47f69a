import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PricePlot } from '../../rules/pitches/pricePlot';
import { colors, radii } from '../../theme/tokens';

const DOT_SIZE = 12;
const BAND_HEIGHT = 16;
const TRACK_HEIGHT = 6;

/** Draws the budget as a band and the prices as dots. */
export default function PriceAxis({ plot: { dots, budget } }: { plot: PricePlot }): ReactNode {
  return (
    <View style={styles.axis}>
      <View style={styles.track} />
      {budget && (
        <View
          style={[
            styles.band,
            { left: `${budget.startOffset}%`, right: `${100 - budget.endOffset}%` },
          ]}
        />
      )}
      {dots.map(({ key, offset, isOverBudget }) => (
        <View
          key={key}
          style={[styles.dot, isOverBudget && styles.overBudgetDot, { left: `${offset}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: BAND_HEIGHT, justifyContent: 'center', marginHorizontal: BAND_HEIGHT / 2 },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: -BAND_HEIGHT / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralContainer,
  },
  // The negative margins give a fixed budget, whose offsets are equal, a visible width.
  band: {
    position: 'absolute',
    height: BAND_HEIGHT,
    marginHorizontal: -BAND_HEIGHT / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  overBudgetDot: { backgroundColor: colors.warningAccent },
});
