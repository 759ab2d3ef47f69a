import { decodeUtf8 } from '../../src/device/decodeUtf8';
import { readImportFile } from '../../src/storage/importFile';

export function readImportText(text: string) {
  const bytes = Buffer.from(text);
  return readImportFile({ byteCount: bytes.length, readText: async () => decodeUtf8(bytes) });
}
