import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import type { FieldBinding } from '../forms/formTypes';
import type { Option } from '../ui/options';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';
import FieldFrame from './FieldFrame';

interface Props<Value extends string> extends FieldBinding<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
}

export default function SegmentedField<Value extends string>({
  ref,
  label,
  options,
  value,
  onChange,
  error,
  warning,
}: Props<Value>): ReactNode {
  return (
    <FieldFrame ref={ref} error={error} warning={warning}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, error !== undefined && styles.invalid]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchTarget
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Typography
                variant={isSelected ? 'label' : 'body'}
                color={isSelected ? 'primary' : 'text'}
              >
                {option.label}
              </Typography>
            </TouchTarget>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    // The background shows through the gaps as dividers, also between wrapped rows.
    gap: 1,
    backgroundColor: colors.chipBorder,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
  },
  invalid: {
    borderColor: colors.error,
    outlineColor: colors.error,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs / 2,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryContainer },
});
