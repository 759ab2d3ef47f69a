export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8, without its byte-order mark. Rejects on invalid UTF-8. */
  readText(): Promise<string>;
}

export type SaveFileResult = 'saved' | 'cancelled';

/** Transfers JSON files to and from locations outside the app sandbox. */
export interface FileService {
  saveFile(fileName: string, text: string): Promise<SaveFileResult>;
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
