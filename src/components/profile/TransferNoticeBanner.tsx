import type { ReactNode } from 'react';
import { View } from 'react-native';
import NoticeBanner from '../feedback/NoticeBanner';
import { useAnnouncement } from '../feedback/useAnnouncement';

export interface TransferNotice {
  tone: 'info' | 'warning' | 'error';
  title: string;
  message: string;
}

interface Props {
  notice: TransferNotice;
  onDismiss: () => void;
}

export default function TransferNoticeBanner({ notice, onDismiss }: Props): ReactNode {
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return (
    <View role="alert">
      <NoticeBanner
        {...notice}
        icon={notice.tone === 'info' ? 'information-outline' : 'alert-circle-outline'}
        action={{ label: 'Dismiss', onPress: onDismiss }}
      />
    </View>
  );
}
