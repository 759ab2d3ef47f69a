import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';
import { useIsLargeText } from '../useIsLargeText';
import { useAnnouncement } from './useAnnouncement';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export default function ToastMessage({
  message,
  isError = false,
  action,
}: ToastContent): ReactNode {
  useAnnouncement(message);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.toast, !isLargeText && layout.row, isError && styles.error]}>
      <View style={[layout.row, layout.shrink]}>
        <GlyphIcon
          name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
          color="onPrimary"
        />
        <Typography
          role={isError ? 'alert' : 'status'}
          color="onPrimary"
          numberOfLines={6}
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {action && (
        <TouchTarget
          onPress={action.onPress}
          style={[styles.action, isLargeText && styles.stackedAction]}
        >
          <Typography variant="label" color={isError ? 'onPrimary' : 'primaryTint'}>
            {action.label}
          </Typography>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.error },
  message: { flexShrink: 1, marginVertical: spacing.md },
  action: { alignItems: 'flex-end' },
  stackedAction: { alignSelf: 'flex-end', marginBottom: spacing.sm },
});
