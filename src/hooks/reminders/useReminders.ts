import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialogs } from '../../components/dialogs/DialogContext';
import { useServices } from '../../context/WorkspaceContext';
import type { WorkspaceNavigation } from '../../navigation/routes';
import type { ReminderTarget } from '../../rules/reminders/reminder';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

function openTarget(navigation: WorkspaceNavigation, target: ReminderTarget): void {
  if (target.type === 'premium') {
    navigation.navigate('Premium');
  } else {
    // `navigate` would reuse the screen of another agreement, with its open sheet or dialog.
    navigation.dispatch(StackActions.push('AgreementDetail', { agreementId: target.agreementId }));
  }
}

/** Opens the target of a tapped reminder. It causes no re-render. */
export function useReminders(): void {
  const services = useServices();
  const navigation = useWorkspaceNavigation();
  const { dismissDialogs } = useDialogs();

  useEffect(
    () =>
      services.reminders.subscribeToTaps((target) => {
        dismissDialogs();
        openTarget(navigation, target);
      }),
    [services, navigation, dismissDialogs],
  );
}
