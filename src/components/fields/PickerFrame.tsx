import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../../theme/tokens';
import { layout } from '../../theme/layout';
import GlyphIcon, { type IconName } from '../ui/GlyphIcon';
import Typography from '../ui/Typography';
import { useIsLargeText } from '../useIsLargeText';
import StackedLabel from './StackedLabel';

/** The metrics of Paper's outlined TextInput, so that both align in a FieldRow. */
const OUTLINE_TOP = 6;
const OUTLINE_HEIGHT = 50;
const STACKED_OUTLINE_HEIGHT = 56;

interface Props {
  label: string;
  /** The formatted value. Empty when nothing is selected. */
  text: string;
  icon: IconName;
  hasError: boolean;
  /** A transparent platform control that fills the frame and provides its accessibility. */
  children: ReactNode;
}

/** Draws the value of a picker in the style of a text field. */
export default function PickerFrame({ label, text, icon, hasError, children }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = hasError ? 'error' : 'muted';
  const isLargeText = useIsLargeText();
  const placeholder = isLargeText ? '' : label;
  return (
    <View onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)}>
      {isLargeText && <StackedLabel label={label} hasError={hasError} />}
      <View aria-hidden style={[styles.content, isLargeText && styles.stackedContent]}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            isFocused && styles.focused,
            hasError && styles.invalid,
          ]}
        />
        {text !== '' && !isLargeText && (
          <Typography variant="caption" color={labelColor} numberOfLines={1} style={styles.label}>
            {label}
          </Typography>
        )}
        <Typography
          variant="bodyLarge"
          color={text ? 'text' : labelColor}
          maxFontSizeMultiplier={maxFontScales.fieldValue}
          style={layout.fill}
        >
          {text || placeholder}
        </Typography>
        <GlyphIcon name={icon} color={labelColor} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: OUTLINE_HEIGHT,
    marginTop: OUTLINE_TOP,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  stackedContent: {
    minHeight: STACKED_OUTLINE_HEIGHT,
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
  },
  outline: { borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: radii.field },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error },
  label: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    transform: [{ translateY: '-50%' }],
  },
});
