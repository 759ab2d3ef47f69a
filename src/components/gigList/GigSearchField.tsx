import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_NATIVE_INPUT_LENGTH } from '../../rules/limits';
import { colors, radii, sizes, spacing, textVariants } from '../../theme/tokens';
import ErrorText from '../feedback/ErrorText';
import GlyphIcon from '../ui/GlyphIcon';
import IconButton from '../ui/IconButton';

interface Props {
  value: string;
  error: string | undefined;
  isFocused: boolean;
  onChange: (query: string) => void;
  onFocus: () => void;
  onBlur: () => void;
  onSubmit: () => void;
}

export default function GigSearchField({
  value,
  error,
  isFocused,
  onChange,
  onFocus,
  onBlur,
  onSubmit,
}: Props): ReactNode {
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <View style={styles.box}>
        <TextInput
          aria-label="Search gigs"
          aria-invalid={hasError}
          placeholder="Search gigs"
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          value={value}
          maxLength={MAX_NATIVE_INPUT_LENGTH}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          style={[styles.input, isFocused && styles.focused, hasError && styles.invalid]}
        />
        <View style={styles.icon}>
          <GlyphIcon name="magnify" size={22} color={isFocused ? 'text' : 'muted'} />
        </View>
        {value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </View>
      {hasError && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  box: { justifyContent: 'center' },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: sizes.button,
    paddingVertical: spacing.sm,
    borderColor: colors.fieldBorder,
    borderWidth: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    color: colors.text,
    // A `lineHeight` misaligns the text of a single-line input on iOS.
    fontFamily: textVariants.bodyLarge.fontFamily,
    fontSize: textVariants.bodyLarge.fontSize,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
