import { useDialogs } from '../../components/dialogs/DialogContext';
import { useShowToast } from '../../components/feedback/ToastContext';
import type { TransferNotice } from '../../components/profile/TransferNoticeBanner';
import { useRuntime } from '../../context/WorkspaceContext';
import { importRecords, planImport, type ExportedRecords } from '../../rules/importRecords';
import { describeImportPlan } from '../../rules/importSummary';
import { readImportFile } from '../../storage/importFile';

const NO_NEW_RECORDS: TransferNotice = {
  tone: 'info',
  title: 'Nothing new to import',
  message: 'Every gig, payment link and saved search in this file is already on this device.',
};

/** Returns a function that picks a file, validates it and imports it after a confirmation. */
export function useDataImport(
  setNotice: (notice: TransferNotice | null) => void,
): () => Promise<void> {
  const { services, store, dispatch } = useRuntime();
  const { requestConfirmation } = useDialogs();
  const showToast = useShowToast();

  function showImportError(message: string): void {
    setNotice({ tone: 'error', title: 'Nothing was imported', message });
  }

  async function confirmImport(records: ExportedRecords): Promise<void> {
    const plan = planImport(store.getState(), records);
    if (!plan.hasChanges) return setNotice(NO_NEW_RECORDS);
    const isConfirmed = await requestConfirmation({
      title: 'Import this file?',
      message: describeImportPlan(plan),
      confirmLabel: 'Import',
    });
    if (!isConfirmed) return;
    // Not `runAction`, which would serialize `records` again.
    const result = await dispatch(importRecords, records);
    if (result.ok) showToast({ message: 'Data imported' });
    else showImportError(result.error.message);
  }

  return async () => {
    const file = await services.files
      .pickFile()
      .catch(() => showImportError('The file couldn’t be opened. Try again.'));
    if (!file) return;
    setNotice(null);
    const result = await readImportFile(file);
    if (result.ok) await confirmImport(result.records);
    else showImportError(result.message);
  };
}
