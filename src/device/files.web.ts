import type { FileService, PickedFile } from '../services/FileService';
import { decodeUtf8 } from './decodeUtf8';

/** Browsers read the object URL asynchronously and emit no event when the download starts. */
const OBJECT_URL_LIFETIME_MS = 60_000;

async function saveFile(fileName: string, text: string): Promise<'saved'> {
  const objectUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  const link = document.createElement('a');
  link.href = objectUrl;
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
  return 'saved';
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json,application/json';
  input.hidden = true;
  // Safari can garbage-collect a detached input before it emits `change`.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? { byteCount: file.size, readText: async () => decodeUtf8(await file.arrayBuffer()) }
          : null,
      );
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const files: FileService = { saveFile, pickFile };
