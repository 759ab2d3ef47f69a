import { useState, type ReactNode } from 'react';
import ModalDialog from '../dialogs/ModalDialog';
import ActionButton from '../ui/ActionButton';

interface Props<Value> {
  title: string;
  initialValue: Value;
  renderPicker: (value: Value, onChange: (value: Value) => void) => ReactNode;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** Hosts an inline iOS picker, which emits no event for the value it opens with. Done commits. */
export default function PickerDialog<Value>(props: Props<Value>): ReactNode {
  return (
    <ModalDialog title={props.title} onDismiss={props.onDismiss}>
      <PickerDialogContent {...props} />
    </ModalDialog>
  );
}

// The state is below the Portal: a controlled wheel snaps back if its value arrives a render late.
function PickerDialogContent<Value>({
  initialValue,
  renderPicker,
  onChange,
  onDismiss,
}: Props<Value>): ReactNode {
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
