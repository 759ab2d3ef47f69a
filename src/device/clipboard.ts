import * as Clipboard from 'expo-clipboard';

import type { ClipboardService } from '../services/Services';

async function writeText(text: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text);
  if (!isCopied) throw new Error('Clipboard.setStringAsync resolved to false.');
}

export const clipboard: ClipboardService = {
  readText: () => Clipboard.getStringAsync(),
  writeText,
};
