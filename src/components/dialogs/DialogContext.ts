import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ShareRequest {
  title: string;
  text: string;
  onCopy: (text: string) => void;
  onShare: (text: string) => void;
}

export interface OpenDialog {
  dismiss: () => void;
  setIsCovered: (isCovered: boolean) => void;
}

export interface Dialogs {
  /** Resolves to whether the user confirmed, or to false when a later request replaces it. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  requestShare: (request: ShareRequest) => void;
  /** Hides everything below `dialog` from screen readers until the returned function is called. */
  registerDialog: (dialog: OpenDialog) => () => void;
  dismissDialogs: () => void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
