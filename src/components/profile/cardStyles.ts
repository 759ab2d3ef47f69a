import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';

/** Styles for a card that ends with its actions, below a divider. */
export const cardStyles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  actions: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
