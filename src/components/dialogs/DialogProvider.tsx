import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layout } from '../../theme/layout';
import ConfirmationDialog, { type ConfirmationRequest } from './ConfirmationDialog';
import { DialogContext, type Dialogs } from './DialogContext';

export default function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [dismissHandlers] = useState(() => new Set<() => void>());

  const dialogs = useMemo<Dialogs>(
    () => ({
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => {
          setRequest({
            ...confirmation,
            onAnswer: (isConfirmed) => {
              setRequest(null);
              resolve(isConfirmed);
            },
          });
        }),
      registerDialog: (onDismiss) => {
        dismissHandlers.add(onDismiss);
        setIsDialogOpen(true);
        return () => {
          dismissHandlers.delete(onDismiss);
          setIsDialogOpen(dismissHandlers.size > 0);
        };
      },
      dismissDialogs: () => dismissHandlers.forEach((onDismiss) => onDismiss()),
    }),
    [dismissHandlers],
  );

  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        <View aria-hidden={isDialogOpen} collapsable={false} style={layout.fill}>
          {children}
        </View>
        {request && <ConfirmationDialog {...request} />}
      </Portal.Host>
    </DialogContext>
  );
}
