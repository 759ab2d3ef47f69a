import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';
import type { FieldBinding } from '../forms/formTypes';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';

interface Props extends FieldBinding<boolean> {
  label: string;
  hint?: string;
}

/** The whole row is the switch, so its label is part of the touch target. */
export default function SwitchField({ label, hint, value, onChange }: Props): ReactNode {
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Typography variant="bodyLarge">{label}</Typography>
        {hint !== undefined && (
          <Typography variant="caption" color="muted">
            {hint}
          </Typography>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.surface },
});
