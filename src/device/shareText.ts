import { Share } from 'react-native';

import type { ShareResult } from '../services/Services';

/** Android does not report a dismissed share sheet, so it never resolves to `cancelled`. */
export async function shareText(text: string): Promise<ShareResult> {
  // Links go in `message` too, because Android ignores `url`.
  const { action } = await Share.share({ message: text });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}
