import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';

const BUTTON_SIZE = 56;

/** The bottom padding that lets content scroll above the button. */
export const NEW_GIG_BUTTON_INSET = BUTTON_SIZE + 2 * spacing.lg;

export default function NewGigButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <IconButton
      icon="plus"
      label="New gig"
      color="onPrimary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
