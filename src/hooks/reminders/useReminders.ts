import { useEffect } from 'react';
import { useRuntime } from '../../context/WorkspaceContext';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

/** Keeps the reminders scheduled and opens the target of a tapped one. It causes no re-render. */
export function useReminders(): void {
  const { services, reminderSync } = useRuntime();
  const navigation = useWorkspaceNavigation();

  useEffect(() => reminderSync.start(), [reminderSync]);

  useEffect(
    () =>
      services.reminders.subscribeToTaps((target) => {
        if (target.type === 'premium') navigation.navigate('Premium');
        else navigation.navigate('AgreementDetail', { agreementId: target.agreementId });
      }),
    [services, navigation],
  );
}
