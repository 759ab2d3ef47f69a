import { useState, type ReactNode } from 'react';
import ActionButton from '../ui/ActionButton';

export interface PickerDialogContentProps<Value> {
  initialValue: Value;
  renderPicker: (value: Value, onChange: (value: Value) => void) => ReactNode;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** Holds the state below the Portal: a controlled wheel reverts if its value is one render late. */
export default function PickerDialogContent<Value>({
  initialValue,
  renderPicker,
  onChange,
  onDismiss,
}: PickerDialogContentProps<Value>): ReactNode {
  const [pendingValue, setPendingValue] = useState(initialValue);
  return (
    <>
      {renderPicker(pendingValue, setPendingValue)}
      <ActionButton
        label="Done"
        onPress={() => {
          onChange(pendingValue);
          onDismiss();
        }}
      />
    </>
  );
}
