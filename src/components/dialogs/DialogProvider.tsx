import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { layout } from '../../theme/layout';
import ConfirmationDialog, { type ConfirmationRequest } from './ConfirmationDialog';
import { DialogContext, type Dialogs } from './DialogContext';

export default function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [openDialogCount, setOpenDialogCount] = useState(0);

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
      registerDialog: () => {
        setOpenDialogCount((count) => count + 1);
        return () => setOpenDialogCount((count) => count - 1);
      },
    }),
    [],
  );

  return (
    <DialogContext value={dialogs}>
      <Portal.Host>
        <View aria-hidden={openDialogCount > 0} collapsable={false} style={layout.fill}>
          {children}
        </View>
        {request && <ConfirmationDialog {...request} />}
      </Portal.Host>
    </DialogContext>
  );
}
