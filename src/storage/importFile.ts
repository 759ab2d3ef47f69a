import type { ExportedRecords } from '../rules/importRecords';
import type { PickedFile } from '../services/FileService';
import { EXPORT_APP_NAME, EXPORT_SCHEMA, MAX_FILE_BYTE_COUNT } from './exportFile';
import { normalizeValue } from './importNormalization';
import { findImportError } from './importValidation';
import { isJsonObject, parseJson, type JsonObject } from './json';
import { FORMAT_VERSION } from './workspaceSchema';

/** `message` is the user-facing cause. */
type ImportFileResult = { ok: true; records: ExportedRecords } | { ok: false; message: string };

/** Reads and validates a whole export file. Never rejects. */
export async function readImportFile(file: PickedFile): Promise<ImportFileResult> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    return { ok: false, message: 'This file is too large to import. The limit is 50 MB.' };
  }
  const text = await file.readText().catch(() => null);
  if (text === null) {
    return {
      ok: false,
      message: 'This file could not be read. Check that it is on this device and saved as UTF-8.',
    };
  }
  return parseExport(text);
}

function parseExport(text: string): ImportFileResult {
  const json = parseJson(text);
  const headerError = text.trim() === '' ? 'This file is empty.' : validateHeader(json);
  if (headerError) return { ok: false, message: headerError };
  const content = normalizeValue(EXPORT_SCHEMA, json) as JsonObject;
  const recordError = findImportError(content);
  if (recordError) return { ok: false, message: `This file can’t be imported. ${recordError}` };
  return { ok: true, records: content as ExportedRecords };
}

/** `json` is undefined when the file is not valid JSON. */
function validateHeader(json: unknown): string | undefined {
  if (json === undefined) {
    return 'This file is cut off, damaged or not JSON in UTF-8. Choose a complete Handsel export.';
  }
  if (!isJsonObject(json) || json.app !== EXPORT_APP_NAME) {
    return 'This file is not a Handsel export. Choose a file made with Export data.';
  }
  if (json.formatVersion === FORMAT_VERSION) return undefined;
  return typeof json.formatVersion === 'number' && json.formatVersion > FORMAT_VERSION
    ? 'This file is from a newer version of Handsel. Update the app to import it.'
    : 'This file can’t be imported. Its formatVersion is missing or unknown.';
}
