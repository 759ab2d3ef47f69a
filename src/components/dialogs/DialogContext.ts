import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Hides the screens from screen readers until the returned function is called. */
  registerDialog: (onDismiss: () => void) => () => void;
  dismissDialogs: () => void;
}

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
