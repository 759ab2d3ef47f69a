import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  commitListText,
  filterSuggestions,
  hasSeparator,
  type ListInput,
} from '../../rules/forms/listInput';
import type { Bounds } from '../../rules/limits';
import { validateText } from '../../rules/validation';
import { layout } from '../../theme/layout';
import type { FieldBinding } from '../forms/formTypes';
import ChipButton from '../ui/ChipButton';
import TextField from './TextField';

const MAX_SUGGESTION_COUNT = 5;
/** A longer paste stays as text, where it is quicker to edit than as chips. */
const MAX_CHIP_COUNT = 50;

interface Props extends FieldBinding<ListInput> {
  label: string;
  hint: string;
  itemLength: Bounds;
  suggestions?: readonly string[];
}

export default function ChipListField({
  value,
  onChange,
  onNext,
  itemLength,
  suggestions = [],
  ...fieldProps
}: Props): ReactNode {
  function commitText(text: string): void {
    const committed = commitListText({ ...value, text });
    onChange(committed.items.length > MAX_CHIP_COUNT ? { ...value, text } : committed);
  }

  function handleTextChange(text: string): void {
    if (text === '\n') onNext?.();
    else if (hasSeparator(text)) commitText(text);
    else onChange({ ...value, text });
  }

  function removeItem(item: string): void {
    onChange({ ...value, items: value.items.filter((other) => other !== item) });
  }

  function editItem(item: string): void {
    onChange({ items: commitListText(value).items.filter((other) => other !== item), text: item });
  }

  return (
    <View>
      {/* Multiline, because a single-line input removes the line breaks of a pasted list. */}
      <TextField
        {...fieldProps}
        lineCount={1}
        autoCapitalize="none"
        value={value.text}
        onChange={handleTextChange}
      />
      <View style={layout.wrapRow}>
        {value.items.map((item) =>
          validateText(item, itemLength) ? (
            <ChipButton
              key={item}
              variant="error"
              icon="pencil-outline"
              label={item}
              accessibilityLabel={`Shorten ${item}`}
              onPress={() => editItem(item)}
            />
          ) : (
            <ChipButton
              key={item}
              variant="tonal"
              icon="close"
              label={item}
              accessibilityLabel={`Remove ${item}`}
              onPress={() => removeItem(item)}
            />
          ),
        )}
        {filterSuggestions(value, suggestions)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((suggestion) => (
            <ChipButton
              key={suggestion}
              icon="plus"
              label={suggestion}
              accessibilityLabel={`Add ${suggestion}`}
              onPress={() => commitText(suggestion)}
            />
          ))}
      </View>
    </View>
  );
}
