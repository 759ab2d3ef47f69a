import { useState } from 'react';
import type { DataTransfer } from '../../components/profile/DataTransferCard';
import type { TransferNotice } from '../../components/profile/TransferNoticeBanner';
import { useExclusiveTask } from '../useExclusiveTask';
import { useDataExport } from './useDataExport';
import { useDataImport } from './useDataImport';

export function useDataTransfer(): DataTransfer {
  const { pendingTask, runTask } = useExclusiveTask<'export' | 'import'>();
  const [notice, setNotice] = useState<TransferNotice | null>(null);
  const exportWorkspace = useDataExport(setNotice);
  const importFile = useDataImport(setNotice);

  return {
    pendingTask,
    notice,
    exportData: () => runTask('export', exportWorkspace),
    importData: () => runTask('import', importFile),
    dismissNotice: () => setNotice(null),
  };
}
