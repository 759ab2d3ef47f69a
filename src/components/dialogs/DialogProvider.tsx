import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layout } from '../../theme/layout';
import ConfirmationDialog, { type ConfirmationRequest } from './ConfirmationDialog';
import { DialogContext, type Dialogs, type OpenDialog, type ShareRequest } from './DialogContext';
import ShareTextDialog from './ShareTextDialog';

export default function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [confirmationRequest, setConfirmationRequest] = useState<ConfirmationRequest | null>(null);
  const [shareRequest, setShareRequest] = useState<ShareRequest | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const [dialogs] = useState<Dialogs>(() => {
    let dialogStack: readonly OpenDialog[] = [];
    let resolveConfirmation: ((isConfirmed: boolean) => void) | undefined;

    function setDialogStack(stack: readonly OpenDialog[]): void {
      dialogStack = stack;
      setIsDialogOpen(stack.length > 0);
      stack.forEach((dialog) => dialog.setIsCovered(dialog !== stack.at(-1)));
    }

    return {
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => {
          resolveConfirmation?.(false);
          resolveConfirmation = resolve;
          setConfirmationRequest({
            ...confirmation,
            onAnswer: (isConfirmed) => {
              setConfirmationRequest(null);
              resolve(isConfirmed);
            },
          });
        }),
      requestShare: setShareRequest,
      registerDialog: (dialog) => {
        setDialogStack([...dialogStack, dialog]);
        return () => setDialogStack(dialogStack.filter((other) => other !== dialog));
      },
      dismissDialogs: () => dialogStack.forEach((dialog) => dialog.dismiss()),
    };
  });

  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        <View aria-hidden={isDialogOpen} collapsable={false} style={layout.fill}>
          {children}
        </View>
        {confirmationRequest && <ConfirmationDialog {...confirmationRequest} />}
        {shareRequest && (
          <ShareTextDialog {...shareRequest} onDismiss={() => setShareRequest(null)} />
        )}
      </Portal.Host>
    </DialogContext>
  );
}
