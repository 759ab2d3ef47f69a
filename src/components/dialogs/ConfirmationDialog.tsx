import type { ReactNode } from 'react';
import ActionButton from '../ui/ActionButton';
import Typography from '../ui/Typography';
import type { Confirmation } from './DialogContext';
import ModalDialog from './ModalDialog';
import { layout } from '../../theme/layout';

export interface ConfirmationRequest extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmationRequest): ReactNode {
  return (
    <ModalDialog
      title={title}
      onDismiss={() => onAnswer(false)}
      actions={
        <>
          <ActionButton
            variant="tonal"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
            style={layout.grow}
          />
          <ActionButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
            style={layout.grow}
          />
        </>
      }
    >
      <Typography color="muted">{message}</Typography>
    </ModalDialog>
  );
}
