import { haveSameItems } from '../rules/collections';
import { formatLocation } from '../rules/labels';
import { getGigPitches } from '../rules/queries';
import type { Gig, Pitch } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import { normalizeText } from './normalizeText';
import { VALUE_DELIMITER } from './patterns';

/** The normalized text of a gig, with one string for each ranking tier. */
export interface SearchableText {
  title: string;
  tags: string;
  details: string;
}

/** A gig with its pitches. An entry keeps its identity until either changes. */
export interface GigEntry {
  readonly gig: Gig;
  readonly pitches: readonly Pitch[];
  /** Cache of `getSearchableText`. */
  text: SearchableText | null;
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
    return entry && haveSameItems(entry.pitches, pitches) ? entry : { gig, pitches, text: null };
  });
}

function buildSearchableText({ gig, pitches }: GigEntry): SearchableText {
  const details = [gig.brief, gig.client, formatLocation(gig)];
  pitches.forEach((pitch) => details.push(pitch.applicantName));
  return {
    title: normalizeText(gig.title),
    tags: normalizeText(VALUE_DELIMITER + gig.tags.join(VALUE_DELIMITER) + VALUE_DELIMITER),
    details: normalizeText(details.join(VALUE_DELIMITER)),
  };
}

/** Normalizes on first use, so browsing without a query normalizes no gig. */
export function getSearchableText(entry: GigEntry): SearchableText {
  entry.text ??= buildSearchableText(entry);
  return entry.text;
}
