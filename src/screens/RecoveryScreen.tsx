import type { ReactNode } from 'react';
import { useDialogs } from '../components/dialogs/DialogContext';
import EmptyState from '../components/feedback/EmptyState';
import { useShowToast } from '../components/feedback/ToastContext';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import ActionButton from '../components/ui/ActionButton';
import { useRuntime } from '../context/WorkspaceContext';

const RAW_DATA_FILE_NAME = 'handsel-raw-data.json';

interface Props {
  /** The user-facing cause of the load failure. */
  cause: string;
  onReload: () => Promise<{ ok: boolean }>;
}

export default function RecoveryScreen({ cause, onReload }: Props): ReactNode {
  const { store, services } = useRuntime();
  const { requestConfirmation } = useDialogs();
  const showToast = useShowToast();

  async function retryLoad(): Promise<void> {
    const result = await onReload();
    if (!result.ok) showToast({ message: 'Your data still can’t be opened.', isError: true });
  }

  async function saveRawData(): Promise<void> {
    try {
      const { json, isComplete } = await store.readRawData();
      if ((await services.files.saveFile(RAW_DATA_FILE_NAME, json)) === 'cancelled') return;
      const message = isComplete
        ? 'Raw data saved'
        : 'Saved, but some data couldn’t be read and is missing from the file.';
      showToast({ message, isError: !isComplete });
    } catch {
      showToast({ message: 'The file wasn’t saved. Try again.', isError: true });
    }
  }

  async function eraseData(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Erase everything and start over?',
      message:
        'Every gig, pitch and agreement on this device will be erased for good. Save the raw data first if you may want it back.',
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await store.reset();
      await onReload();
    } catch {
      showToast({ message: 'The data couldn’t be erased. Try again.', isError: true });
    }
  }

  return (
    <ScreenScaffold>
      <ScrollBody>
        <EmptyState
          tone="warning"
          icon="database-alert-outline"
          title="Your data couldn’t be opened"
          message={`${cause} Nothing has been changed or erased.`}
        >
          <ActionButton label="Try again" onPress={retryLoad} />
          <ActionButton variant="tonal" label="Save raw data to a file" onPress={saveRawData} />
          <ActionButton variant="dangerText" label="Start over" onPress={eraseData} />
        </EmptyState>
      </ScrollBody>
    </ScreenScaffold>
  );
}
