import { StyleSheet } from 'react-native';
import { sizes, spacing } from './tokens';

/** Flexbox styles shared by screens and components. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  /** Children at both ends of a row, wrapping when large text does not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  centeredColumn: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  pageMargin: { paddingHorizontal: spacing.lg },
});
