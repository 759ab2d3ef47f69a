import type { ReactNode } from 'react';
import { layout } from '../../theme/layout';
import ActionButton from '../ui/ActionButton';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import type { ShareRequest } from './DialogContext';
import ModalDialog from './ModalDialog';

interface Props extends ShareRequest {
  onDismiss: () => void;
}

/** Previews plain text before it is copied or shared. */
export default function ShareTextDialog({
  title,
  text,
  onCopy,
  onShare,
  onDismiss,
}: Props): ReactNode {
  function sendText(send: (text: string) => void): void {
    onDismiss();
    send(text);
  }

  return (
    <ModalDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton
            variant="tonal"
            icon="content-copy"
            label="Copy"
            onPress={() => sendText(onCopy)}
            style={layout.grow}
          />
          <ActionButton
            icon="share-variant-outline"
            label="Share"
            onPress={() => sendText(onShare)}
            style={layout.grow}
          />
        </>
      }
    >
      <SurfaceCard>
        <Typography selectable>{text}</Typography>
      </SurfaceCard>
    </ModalDialog>
  );
}
