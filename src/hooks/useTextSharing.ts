import { useShowToast } from '../components/feedback/ToastContext';
import { useServices } from '../context/WorkspaceContext';

/** Both functions report their result in a toast and never reject. */
interface TextSharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export function useTextSharing(): TextSharing {
  const services = useServices();
  const showToast = useShowToast();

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

  return { copyText, shareText };
}
