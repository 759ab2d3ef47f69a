import { useState, type ComponentProps } from 'react';
import type ShareTextDialog from '../components/dialogs/ShareTextDialog';
import { useTextSharing } from './useTextSharing';

interface SharedText {
  title: string;
  text: string;
}

export type OpenShareDialog = (sharedText: SharedText) => void;

interface ShareTextDialogState {
  /** Undefined while the dialog is closed. */
  shareDialogProps: ComponentProps<typeof ShareTextDialog> | undefined;
  /** Stable across renders. */
  openShareDialog: OpenShareDialog;
}

export function useShareTextDialog(): ShareTextDialogState {
  const [sharedText, setSharedText] = useState<SharedText>();
  const { copyText, shareText } = useTextSharing();
  return {
    shareDialogProps: sharedText && {
      ...sharedText,
      onCopy: copyText,
      onShare: shareText,
      onDismiss: () => setSharedText(undefined),
    },
    openShareDialog: setSharedText,
  };
}
