import { getLocalDate } from '../rules/dates';
import type { Timestamp } from '../rules/records';
import { selectGigs } from '../rules/selectGigs';
import type { Workspace } from '../rules/workspace';
import { EXPORT_APP_NAME, MAX_FILE_BYTE_COUNT, serializeExport } from './exportFile';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** A complete export file that holds some or all of the gigs. */
export interface ExportPart {
  fileName: string;
  text: string;
  /** True when a single gig exceeds the limit, since an import cannot add to an existing gig. */
  exceedsLimit: boolean;
}

function exceedsByteCount(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return new TextEncoder().encode(text).length > maxByteCount;
}

/**
 * Serializes `workspace`, halving its gigs until each part is within `maxByteCount`. Every part
 * has the profile, so the parts can be imported in any order.
 */
export function createExportParts(
  workspace: Workspace,
  now: Timestamp,
  maxByteCount = MAX_FILE_BYTE_COUNT,
): ExportPart[] {
  function serializeParts(records: Workspace): Omit<ExportPart, 'fileName'>[] {
    const { gigs } = records;
    const text = serializeExport(records, now);
    const exceedsLimit = exceedsByteCount(text, maxByteCount);
    if (!exceedsLimit || gigs.length <= 1) return [{ text, exceedsLimit }];

    const middle = Math.ceil(gigs.length / 2);
    const firstHalf = selectGigs(records, gigs.slice(0, middle));
    const secondHalf = selectGigs(records, gigs.slice(middle));
    return [
      ...serializeParts({ ...records, ...firstHalf }),
      ...serializeParts({ ...records, ...secondHalf, paymentLinks: [], savedSearches: [] }),
    ];
  }

  return serializeParts(workspace).map((part, index, parts) => {
    const suffix = parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
    return { ...part, fileName: `${EXPORT_APP_NAME}-${getLocalDate(now)}${suffix}.json` };
  });
}
