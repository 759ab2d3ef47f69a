import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { colors, radii, spacing, textVariants, type ColorName } from '../../theme/tokens';
import GlyphIcon, { type IconName } from './GlyphIcon';
import TouchTarget from './TouchTarget';

const PALETTES = {
  outlined: { foreground: 'text', background: 'surface', border: 'chipBorder' },
  tonal: { foreground: 'primary', background: 'primaryContainer', border: 'primaryContainer' },
  error: { foreground: 'error', background: 'errorContainer', border: 'error' },
  selected: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: 'outlined' | 'tonal' | 'error';
  icon?: IconName;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
}

/** Paper's Chip is presentational here: it is under 44 points tall and exposes no checked state. */
export default function ChipButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'outlined',
  icon,
  isSelected,
}: Props): ReactNode {
  const { foreground, background, border } = PALETTES[isSelected ? 'selected' : variant];
  const iconName = isSelected ? 'check' : icon;
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View aria-hidden style={styles.decoration}>
        <Chip
          compact
          mode="outlined"
          accessibilityRole="none"
          icon={iconName && (() => <GlyphIcon name={iconName} size={16} color={foreground} />)}
          style={[
            styles.chip,
            { backgroundColor: colors[background], borderColor: colors[border] },
          ]}
          textStyle={[styles.label, { color: colors[foreground] }]}
        >
          {label}
        </Chip>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  decoration: { pointerEvents: 'none' },
  chip: { borderRadius: radii.pill },
  label: { ...textVariants.label, flexShrink: 1 },
});
