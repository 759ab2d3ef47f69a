import type { ReactNode } from 'react';
import IconCaption from '../ui/IconCaption';
import { useAnnouncement } from './useAnnouncement';

export default function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <IconCaption role="alert" icon="alert-circle-outline" color="error" text={message} />;
}
