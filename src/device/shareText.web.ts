import type { ShareResult } from '../services/Services';
import { clipboard } from './clipboard';

/** Copies `text` when the Web Share API is missing or blocked. */
export async function shareText(text: string): Promise<ShareResult> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    await clipboard.writeText(text);
    return 'copied';
  }
}
