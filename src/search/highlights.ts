import { formatLocation } from '../rules/labels';
import type { Gig, Pitch } from '../rules/records';
import { mapToOriginalRanges, normalizeText, type TextRange } from './normalizeText';
import { delimitValues } from './patterns';
import type { QueryTerm } from './query';

export interface HighlightedText {
  text: string;
  /** Sorted and disjoint ranges of `text`. */
  ranges: readonly TextRange[];
}

export interface Snippet extends HighlightedText {
  source: 'brief' | 'applicant';
}

export interface GigHighlights {
  title: HighlightedText;
  client: HighlightedText;
  /** The text is `formatLocation(gig)`. */
  location: HighlightedText;
  /** Matching tags are first, so they stay visible on a card that truncates the list. */
  tags: readonly HighlightedText[];
  /** Shows a term that matches none of the other properties. */
  snippet: Snippet | null;
}

const SNIPPET_LEADING_LENGTH = 30;
const SNIPPET_TRAILING_LENGTH = 60;
const ELLIPSIS = '…';

function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

function highlightText(text: string, terms: readonly QueryTerm[]): HighlightedText {
  if (terms.length === 0) return { text, ranges: [] };
  const normalizedText = normalizeText(text);
  const normalizedRanges = terms
    .flatMap((term) => [...normalizedText.matchAll(new RegExp(term.pattern, 'g'))])
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
  return { text, ranges: mergeRanges(mapToOriginalRanges(text, normalizedRanges)) };
}

function containsTerm(text: string, term: QueryTerm): boolean {
  return term.pattern.test(normalizeText(delimitValues([text])));
}

function highlightTag(tag: string, terms: readonly QueryTerm[]): HighlightedText {
  const matchesTagTerm = terms.some((term) => term.kind === 'tag' && containsTerm(tag, term));
  return matchesTagTerm
    ? { text: tag, ranges: [{ start: 0, end: tag.length }] }
    : highlightText(tag, terms);
}

/** Returns the end of `text`, cut at whitespace if possible and never within a surrogate pair. */
function getLeadingContext(text: string): string {
  if (text.length <= SNIPPET_LEADING_LENGTH) return text;
  return text.slice(-SNIPPET_LEADING_LENGTH).replace(/^\S*\s+|^[\udc00-\udfff]/, '');
}

/** Returns the start of `text`, cut at whitespace if possible and never within a surrogate pair. */
function getTrailingContext(text: string): string {
  if (text.length <= SNIPPET_TRAILING_LENGTH) return text;
  return text.slice(0, SNIPPET_TRAILING_LENGTH).replace(/\s+\S*$|[\ud800-\udbff]$/, '');
}

/** Returns `range` of `text` with its context, on one line. */
function createExcerpt(text: string, range: TextRange): string {
  const start = range.start - getLeadingContext(text.slice(0, range.start)).length;
  const end = range.end + getTrailingContext(text.slice(range.end)).length;
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();
  return (start > 0 ? ELLIPSIS : '') + excerpt + (end < text.length ? ELLIPSIS : '');
}

function createSnippet(
  gig: Gig,
  pitches: readonly Pitch[],
  terms: readonly QueryTerm[],
): Snippet | null {
  const cardTexts = [gig.title, gig.client, formatLocation(gig), ...gig.tags];
  const hiddenTerm = terms.find((term) => !cardTexts.some((text) => containsTerm(text, term)));
  if (!hiddenTerm) return null;

  const [briefRange] = highlightText(gig.brief, [hiddenTerm]).ranges;
  if (briefRange)
    return { source: 'brief', ...highlightText(createExcerpt(gig.brief, briefRange), terms) };
  const pitch = pitches.find(({ applicantName }) => containsTerm(applicantName, hiddenTerm));
  return pitch ? { source: 'applicant', ...highlightText(pitch.applicantName, terms) } : null;
}

/** Call for visible rows only. `queryTerms` is `GigSearchResult.terms`. */
export function getGigHighlights(
  gig: Gig,
  pitches: readonly Pitch[],
  queryTerms: readonly QueryTerm[],
): GigHighlights {
  const terms = queryTerms.filter((term) => !term.isExcluded);
  const tags = gig.tags.map((tag) => highlightTag(tag, terms));
  return {
    title: highlightText(gig.title, terms),
    client: highlightText(gig.client, terms),
    location: highlightText(formatLocation(gig), terms),
    tags: [
      ...tags.filter((tag) => tag.ranges.length > 0),
      ...tags.filter((tag) => tag.ranges.length === 0),
    ],
    snippet: createSnippet(gig, pitches, terms),
  };
}
