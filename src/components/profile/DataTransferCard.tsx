import type { ReactNode } from 'react';
import { View } from 'react-native';
import MenuRow from '../ui/MenuRow';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import { cardStyles } from './cardStyles';
import TransferNoticeBanner, { type TransferNotice } from './TransferNoticeBanner';

export interface DataTransfer {
  pendingTask: 'export' | 'import' | null;
  /** Remains until it is dismissed or the next transfer starts. */
  notice: TransferNotice | null;
  exportData: () => void;
  importData: () => void;
  dismissNotice: () => void;
}

interface Props {
  transfer: DataTransfer;
  onOpenPrivacyTerms: () => void;
}

export default function DataTransferCard({
  transfer: { pendingTask, notice, exportData, importData, dismissNotice },
  onOpenPrivacyTerms,
}: Props): ReactNode {
  return (
    <SurfaceCard contentStyle={cardStyles.content}>
      <Typography color="muted">
        Everything stays on this device, so an export is your only backup. Keep a recent one
        somewhere safe.
      </Typography>
      {notice && <TransferNoticeBanner notice={notice} onDismiss={dismissNotice} />}
      <View style={cardStyles.actions}>
        <MenuRow
          icon="tray-arrow-up"
          label="Export data"
          isBusy={pendingTask === 'export'}
          onPress={exportData}
        />
        <MenuRow
          icon="tray-arrow-down"
          label="Import data"
          isBusy={pendingTask === 'import'}
          onPress={importData}
        />
        <MenuRow
          icon="shield-lock-outline"
          label="Privacy and terms"
          onPress={onOpenPrivacyTerms}
        />
      </View>
    </SurfaceCard>
  );
}
