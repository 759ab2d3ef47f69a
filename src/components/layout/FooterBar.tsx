import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';

interface Props {
  bottomInset: number;
  children: ReactNode;
}

/** Holds the primary action of a screen or sheet, above the home indicator. */
export default function FooterBar({ bottomInset, children }: Props): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={[layout.centeredColumn, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
