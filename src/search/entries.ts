import { haveSameItems } from '../rules/collections';
import { formatLocation } from '../rules/labels';
import { getGigPitches } from '../rules/queries';
import type { Gig, Pitch } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import { normalizeText } from './normalizeText';
import { delimitValues } from './patterns';

/** A gig with its pitches. An entry keeps its identity until either changes. */
export interface GigEntry {
  readonly gig: Gig;
  readonly pitches: readonly Pitch[];
  /** Normalized text by field. Each is computed on first use, so browsing normalizes nothing. */
  title: string | null;
  tags: string | null;
  details: string | null;
}

/** Returns one entry for each gig of `workspace`, reusing the unchanged `previousEntries`. */
export function updateEntries(
  previousEntries: readonly GigEntry[],
  workspace: Workspace,
): GigEntry[] {
  const entriesByGig = new Map<Gig, GigEntry>();
  previousEntries.forEach((entry) => entriesByGig.set(entry.gig, entry));
  return workspace.gigs.map((gig) => {
    const pitches = getGigPitches(workspace, gig.id);
    const entry = entriesByGig.get(gig);
    return entry && haveSameItems(entry.pitches, pitches)
      ? entry
      : { gig, pitches, title: null, tags: null, details: null };
  });
}

function joinDetails({ gig, pitches }: GigEntry): string {
  const values = [gig.brief, gig.client, formatLocation(gig)];
  pitches.forEach((pitch) => values.push(pitch.applicantName));
  return delimitValues(values);
}

export function getNormalizedTitle(entry: GigEntry): string {
  return (entry.title ??= normalizeText(entry.gig.title));
}

export function getNormalizedTags(entry: GigEntry): string {
  return (entry.tags ??= normalizeText(delimitValues(entry.gig.tags)));
}

/** Returns the brief, the client, the location and the applicant names, which rank equally. */
export function getNormalizedDetails(entry: GigEntry): string {
  return (entry.details ??= normalizeText(joinDetails(entry)));
}
