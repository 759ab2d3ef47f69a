import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones, type ColorName } from '../../theme/tokens';
import { useIsLargeText } from '../useIsLargeText';
import GlyphIcon, { type IconName } from './GlyphIcon';
import TouchTarget from './TouchTarget';
import Typography from './Typography';

type Variant = 'primary' | 'tonal' | 'danger' | 'text' | 'mutedText' | 'dangerText';

const PALETTES: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: tones.primary,
  danger: { foreground: 'onPrimary', background: 'error' },
  text: { foreground: 'primary' },
  mutedText: { foreground: 'muted' },
  dangerText: { foreground: 'error' },
};

interface Props {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. The action of a list row also names the row. */
  accessibilityLabel?: string;
  variant?: Variant;
  /** Omitted with large text, where it would make the label wrap. */
  icon?: IconName;
  isCompact?: boolean;
  /** Removes the padding, so that a text button aligns with the page margin. */
  isFlush?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ActionButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isFlush = false,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactNode {
  const { foreground, background } = isDisabled ? tones.neutral : PALETTES[variant];
  const showsIcon = !useIsLargeText() && !isBusy;
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        isFlush && styles.flush,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && showsIcon && <GlyphIcon name={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Typography variant={isCompact ? 'label' : 'heading'} color={foreground} style={styles.label}>
        {label}
      </Typography>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
