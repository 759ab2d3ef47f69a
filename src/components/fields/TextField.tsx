import { useContext, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_NATIVE_INPUT_LENGTH } from '../../rules/limits';
import { validateInputLength } from '../../rules/validation';
import { maxFontScales, radii, spacing } from '../../theme/tokens';
import { FormBodyContext } from '../forms/FormBodyContext';
import type { FieldBinding } from '../forms/formTypes';
import { useIsLargeText } from '../useIsLargeText';
import FieldFrame, { type FieldNotes } from './FieldFrame';
import StackedLabel from './StackedLabel';

const LINE_HEIGHT = 22;
/** Makes a multiline input with one line as tall as a single-line input. */
const MULTILINE_INSET = 13;
/** Beyond this height a multiline input scrolls, so that it fits above the keyboard. */
const MAX_MULTILINE_HEIGHT = 240;

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'onLayout'
  | 'onSubmitEditing'
>;

export interface TextFieldProps extends FieldBinding<string>, FieldNotes, InputProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Makes the input multiline, with this minimum number of lines. */
  lineCount?: number;
  prefix?: string;
  suffix?: string;
  maxValueFontScale?: number;
}

export default function TextField({
  ref,
  label,
  accessibilityLabel = label,
  value,
  onChange,
  onBlur,
  onNext,
  onSubmitEditing = onNext,
  error: validationError,
  warning,
  hint,
  lineCount,
  prefix,
  suffix,
  maxValueFontScale = maxFontScales.fieldValue,
  ...inputProps
}: TextFieldProps): ReactNode {
  const formBody = useContext(FormBodyContext);
  const inputRef = useRef<NativeTextInput>(null);
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [lengthError, setLengthError] = useState<string>();
  const error = lengthError ?? validationError;
  const isMultiline = lineCount !== undefined;
  const multilineStyle = isMultiline && {
    ...styles.multiline,
    minHeight: Math.min(
      lineCount * LINE_HEIGHT * fontScale + 2 * MULTILINE_INSET,
      MAX_MULTILINE_HEIGHT,
    ),
    // A native multiline input grows with its text, but a textarea does not by default.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  };

  function handleTextChange(text: string): void {
    const message = validateInputLength(text);
    setLengthError(message);
    if (message === undefined) onChange(text);
  }

  function handleBlur(): void {
    setLengthError(undefined);
    onBlur?.();
  }

  return (
    <FieldFrame
      ref={ref}
      error={error}
      warning={warning}
      hint={hint}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      {isLargeText && <StackedLabel label={label} hasError={error !== undefined} />}
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={isLargeText ? undefined : label}
        maxFontSizeMultiplier={maxValueFontScale}
        aria-label={accessibilityLabel}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? warning ?? hint}
        value={value}
        maxLength={MAX_NATIVE_INPUT_LENGTH}
        onChangeText={handleTextChange}
        onBlur={handleBlur}
        error={error !== undefined}
        multiline={isMultiline}
        enterKeyHint={onNext && 'next'}
        onSubmitEditing={onSubmitEditing}
        blurOnSubmit={!isMultiline && !onSubmitEditing}
        left={prefix && <TextInput.Affix text={prefix} />}
        right={suffix && <TextInput.Affix text={suffix} />}
        render={formBody?.renderInput}
        outlineStyle={styles.outline}
        contentStyle={multilineStyle}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.field },
  multiline: {
    maxHeight: MAX_MULTILINE_HEIGHT,
    lineHeight: LINE_HEIGHT,
    // Scrolled text is drawn in the padding, but a border clips it below the floating label.
    borderColor: 'transparent',
    borderTopWidth: spacing.sm,
    borderBottomWidth: spacing.sm,
    paddingTop: MULTILINE_INSET - spacing.sm,
    paddingBottom: MULTILINE_INSET - spacing.sm,
  },
});
