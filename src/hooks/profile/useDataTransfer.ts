import { useState } from 'react';
import { useDialogs } from '../../components/dialogs/DialogContext';
import { useShowToast } from '../../components/feedback/ToastContext';
import type { DataTransfer } from '../../components/profile/DataTransferCard';
import type { TransferNotice } from '../../components/profile/TransferNoticeBanner';
import { useRuntime } from '../../context/WorkspaceContext';
import { importRecords, planImport, type ExportedRecords } from '../../rules/importRecords';
import { describeImportPlan } from '../../rules/importSummary';
import { getExportFileName, serializeExport } from '../../storage/exportFile';
import { exceedsImportLimit, readImportFile } from '../../storage/importFile';
import { useExclusiveTask } from '../useExclusiveTask';

const EXPORT_FAILED: TransferNotice = {
  tone: 'error',
  title: 'Nothing was exported',
  message: 'The file couldn’t be saved. Check that there is free space, then try again.',
};

const EXPORT_OVER_LIMIT: TransferNotice = {
  tone: 'warning',
  title: 'Exported, but too large to import',
  message:
    'The file holds all your data, but it is over the 50 MB import limit. For a backup you can import, delete gigs you no longer need and export again.',
};

const NO_NEW_RECORDS: TransferNotice = {
  tone: 'info',
  title: 'Nothing new to import',
  message: 'Every gig, payment link and saved search in this file is already on this device.',
};

function yieldEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function useDataTransfer(): DataTransfer {
  const { services, store, dispatch } = useRuntime();
  const { requestConfirmation } = useDialogs();
  const showToast = useShowToast();
  const { pendingTask, runTask } = useExclusiveTask<'export' | 'import'>();
  const [notice, setNotice] = useState<TransferNotice | null>(null);

  async function exportFile(): Promise<void> {
    setNotice(null);
    // Renders the busy state before serialization blocks the JavaScript thread.
    await yieldEventLoop();
    try {
      const now = services.clock.getNow();
      const text = serializeExport(store.getState(), now);
      const result = await services.files.saveFile(getExportFileName(now), text);
      if (result === 'cancelled') return;
      if (exceedsImportLimit(text)) setNotice(EXPORT_OVER_LIMIT);
      else showToast({ message: 'Data exported' });
    } catch {
      setNotice(EXPORT_FAILED);
    }
  }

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

  async function importFile(): Promise<void> {
    const file = await services.files
      .pickFile()
      .catch(() => showImportError('The file couldn’t be opened. Try again.'));
    if (!file) return;
    setNotice(null);
    const result = await readImportFile(file);
    if (result.ok) await confirmImport(result.records);
    else showImportError(result.message);
  }

  return {
    pendingTask,
    notice,
    exportData: () => runTask('export', exportFile),
    importData: () => runTask('import', importFile),
    dismissNotice: () => setNotice(null),
  };
}
