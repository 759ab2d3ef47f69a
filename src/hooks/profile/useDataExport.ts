import { useDialogs } from '../../components/dialogs/DialogContext';
import { useShowToast } from '../../components/feedback/ToastContext';
import type { TransferNotice } from '../../components/profile/TransferNoticeBanner';
import { useRuntime } from '../../context/WorkspaceContext';
import { createExportParts, type ExportPart } from '../../storage/exportParts';

const EXPORT_FAILED: TransferNotice = {
  tone: 'error',
  title: 'Nothing was exported',
  message: 'The file couldn’t be saved. Check that there is free space, then try again.',
};

const EXPORT_INCOMPLETE: TransferNotice = {
  tone: 'error',
  title: 'The export is incomplete',
  message: 'Not all of its files were saved. Check that there is free space, then export again.',
};

const EXPORT_OVER_LIMIT: TransferNotice = {
  tone: 'warning',
  title: 'Exported, but too large to import',
  message:
    'One gig alone is over the 50 MB import limit. For a backup you can import, delete some of its pitches or messages and export again.',
};

function yieldEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that exports the workspace and never rejects. */
export function useDataExport(
  setNotice: (notice: TransferNotice | null) => void,
): () => Promise<void> {
  const { services, store } = useRuntime();
  const { requestConfirmation } = useDialogs();
  const showToast = useShowToast();

  function confirmPartCount(partCount: number): Promise<boolean> {
    return requestConfirmation({
      title: `Export ${partCount} files?`,
      message:
        'Your data is more than the 50 MB that one file holds. Keep every file. To restore your data, import each of them.',
      confirmLabel: 'Export',
    });
  }

  async function saveParts(parts: readonly ExportPart[]): Promise<void> {
    for (const [index, { fileName, text }] of parts.entries()) {
      const result = await services.files.saveFile(fileName, text).catch(() => 'failed' as const);
      if (result === 'saved') continue;
      if (index > 0) setNotice(EXPORT_INCOMPLETE);
      else if (result === 'failed') setNotice(EXPORT_FAILED);
      return;
    }
    if (parts.some((part) => part.exceedsLimit)) setNotice(EXPORT_OVER_LIMIT);
    else showToast({ message: 'Data exported' });
  }

  return async () => {
    setNotice(null);
    // Renders the busy state before serialization blocks the JavaScript thread.
    await yieldEventLoop();
    try {
      const parts = createExportParts(store.getState(), services.clock.getNow());
      if (parts.length === 1 || (await confirmPartCount(parts.length))) await saveParts(parts);
    } catch {
      setNotice(EXPORT_FAILED);
    }
  };
}
