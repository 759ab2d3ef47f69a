import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';

/** Replaces the library's handle, which screen readers announce as a slider with no actions. */
export default function SheetHandle(): ReactNode {
  return <View style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.chipBorder,
  },
});
