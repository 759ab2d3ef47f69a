import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from 'react-native-paper';
import { colors, radii, spacing } from '../../theme/tokens';
import TouchTarget from './TouchTarget';

interface Props {
  children: ReactNode;
  /** Makes the card one button named by its text. It must then contain no other control. */
  onPress?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
}

export default function SurfaceCard({ children, onPress, contentStyle }: Props): ReactNode {
  const style = [styles.content, contentStyle];
  return (
    <Card mode="contained" style={styles.card}>
      {onPress ? (
        <TouchTarget onPress={onPress} style={style}>
          {children}
        </TouchTarget>
      ) : (
        <View style={style}>{children}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card },
});
