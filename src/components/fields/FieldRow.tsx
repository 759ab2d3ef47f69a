import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';

const MIN_FIELD_WIDTH = 150;

interface Props {
  /** The width that the widest value needs, at a font scale of 1. */
  fieldWidth?: number;
  children: ReactNode;
}

/** Fields side by side. They stack on a narrow screen, with large text or with a wide value. */
export default function FieldRow({ fieldWidth = 0, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(fieldWidth, MIN_FIELD_WIDTH) * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
