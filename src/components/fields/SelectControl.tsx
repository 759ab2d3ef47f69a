import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme/tokens';
import { getOptionLabel, type Option } from '../ui/options';
import PickerButton from './PickerButton';
import PickerDialog from './PickerDialog';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The iOS Picker is an inline wheel, so it goes in a dialog. Elsewhere it opens its own list. */
export default function SelectControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const items = useMemo(
    () => options.map((option) => <Picker.Item key={option.value} {...option} />),
    [options],
  );

  if (Platform.OS !== 'ios') {
    return (
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        style={styles.overlay}
      >
        {items}
      </Picker>
    );
  }

  return (
    <>
      <PickerButton
        label={label}
        text={getOptionLabel(options, value)}
        onOpen={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <PickerDialog
          title={label}
          initialValue={value}
          onChange={onChange}
          onDismiss={() => setIsDialogOpen(false)}
          renderPicker={(pendingValue, setPendingValue) => (
            <Picker
              selectedValue={pendingValue}
              onValueChange={(selectedValue) => setPendingValue(selectedValue)}
              itemStyle={styles.wheelItem}
            >
              {items}
            </Picker>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.005,
    cursor: 'pointer',
  },
  wheelItem: { color: colors.text },
});
