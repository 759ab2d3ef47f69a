import type { ReactNode } from 'react';
import ModalDialog from '../dialogs/ModalDialog';
import PickerDialogContent, { type PickerDialogContentProps } from './PickerDialogContent';

interface Props<Value> extends PickerDialogContentProps<Value> {
  title: string;
}

/** Hosts an inline iOS picker, which emits no event for the value it opens with. Done commits. */
export default function PickerDialog<Value>(props: Props<Value>): ReactNode {
  return (
    <ModalDialog title={props.title} onDismiss={props.onDismiss}>
      <PickerDialogContent {...props} />
    </ModalDialog>
  );
}
