import { useDialogs } from '../components/dialogs/DialogContext';
import { useShowToast } from '../components/feedback/ToastContext';
import { useLatestCallback } from '../components/useLatestCallback';
import { useServices } from '../context/WorkspaceContext';

/** Copying and sharing report their result in a toast and never reject. */
interface TextSharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Previews `text` above Copy and Share. Stable across renders. */
  openShareDialog: (title: string, text: string) => void;
}

export function useTextSharing(): TextSharing {
  const services = useServices();
  const showToast = useShowToast();
  const { requestShare } = useDialogs();

  async function copyText(text: string): Promise<void> {
    try {
      await services.clipboard.writeText(text);
      showToast({ message: 'Copied' });
    } catch {
      showToast({ message: 'Couldn’t copy. Try again.', isError: true });
    }
  }

  async function shareText(text: string): Promise<void> {
    try {
      const result = await services.shareText(text);
      if (result === 'copied') showToast({ message: 'Copied, ready to paste' });
    } catch {
      showToast({ message: 'Couldn’t share. Try again.', isError: true });
    }
  }

  const openShareDialog = useLatestCallback((title: string, text: string) =>
    requestShare({ title, text, onCopy: copyText, onShare: shareText }),
  );

  return { copyText, shareText, openShareDialog };
}
