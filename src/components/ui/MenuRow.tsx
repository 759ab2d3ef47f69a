import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, sizes, spacing } from '../../theme/tokens';
import GlyphIcon, { type IconName } from './GlyphIcon';
import TouchTarget from './TouchTarget';
import Typography from './Typography';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
}

export default function MenuRow({
  label,
  onPress,
  icon,
  isDestructive = false,
  isBusy = false,
  isSelected,
}: MenuItem): ReactNode {
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <GlyphIcon name={icon} size={22} color={isDestructive ? 'error' : 'muted'} />}
      <Typography
        variant={isSelected ? 'heading' : 'bodyLarge'}
        color={isDestructive ? 'error' : 'text'}
        style={layout.fill}
      >
        {label}
      </Typography>
      {isSelected && <GlyphIcon name="check" size={22} color="primary" />}
      {isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
});
