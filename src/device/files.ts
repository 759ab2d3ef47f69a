import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import type { FileService, PickedFile, SaveFileResult } from '../services/FileService';
import { decodeUtf8 } from './decodeUtf8';

async function saveThroughShareSheet(fileName: string, text: string): Promise<SaveFileResult> {
  const temporaryFile = new File(Paths.cache, fileName);
  try {
    temporaryFile.write(text);
    // On iOS this resolves after the receiving activity has finished with the file.
    const { action } = await Share.share({ url: temporaryFile.uri });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  } finally {
    if (temporaryFile.exists) temporaryFile.delete();
  }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function saveToPickedDirectory(fileName: string, text: string): Promise<SaveFileResult> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(fileName, 'application/json').write(text);
    return 'saved';
  } catch (error) {
    if (isPickerCancellation(error)) return 'cancelled';
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: Android providers report JSON files under several types.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  return {
    byteCount: file.size,
    readText: async () => decodeUtf8(await file.bytes()),
  };
}

export const files: FileService = {
  // On Android, `Share.share` ignores `url` and still reports success.
  saveFile: Platform.OS === 'ios' ? saveThroughShareSheet : saveToPickedDirectory,
  pickFile,
};
