import { readImportFile } from '../../src/storage/importFile';

export function readImportText(text: string) {
  return readImportFile({ byteCount: Buffer.byteLength(text), readText: async () => text });
}
