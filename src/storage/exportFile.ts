import type { ExportedRecords } from '../rules/importRecords';
import type { Timestamp } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import type { SchemaOf } from './schema';
import { FORMAT_VERSION, RECORD_SCHEMAS } from './workspaceSchema';

export const EXPORT_APP_NAME = 'handsel';
export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;

export const EXPORT_SCHEMA: SchemaOf<ExportedRecords> = {
  fields: {
    profile: { nullable: RECORD_SCHEMAS.profile },
    paymentLinks: { items: RECORD_SCHEMAS.paymentLinks },
    gigs: { items: RECORD_SCHEMAS.gigs },
    pitches: { items: RECORD_SCHEMAS.pitches },
    agreements: { items: RECORD_SCHEMAS.agreements },
    milestones: { items: RECORD_SCHEMAS.milestones },
    messages: { items: RECORD_SCHEMAS.messages },
    coachDismissals: { items: RECORD_SCHEMAS.coachDismissals },
    savedSearches: { items: RECORD_SCHEMAS.savedSearches },
  },
};

/** The JSON is not indented, so that more records fit within `MAX_FILE_BYTE_COUNT`. */
export function serializeExport(workspace: Workspace, now: Timestamp): string {
  const names = Object.keys(EXPORT_SCHEMA.fields) as (keyof ExportedRecords)[];
  return JSON.stringify({
    app: EXPORT_APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: now,
    ...Object.fromEntries(names.map((name) => [name, workspace[name]])),
  });
}
