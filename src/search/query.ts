import { normalizeText } from './normalizeText';
import {
  buildClosePattern,
  buildExactValuePattern,
  buildPrefixPattern,
  buildValuePrefixPattern,
  isPlainWord,
  WORD_END,
} from './patterns';

export interface QueryTerm {
  kind: 'word' | 'close_word' | 'phrase' | 'tag';
  /** Normalized, without operators and quotes. */
  text: string;
  isExcluded: boolean;
  pattern: RegExp;
  /** Matches the subset of `pattern` that ranks higher within a field. */
  preferredPattern: RegExp;
}

/** Captures `-`, `#`, then quoted text and its closing quote, or a word. `""` escapes a quote. */
const TERM_SYNTAX = /(-?)(#?)(?:"((?:[^"]|"")*)("?)|([^\s"]+))/g;
const MIN_CLOSE_WORD_LENGTH = 4;
/** The size of a close pattern is quadratic in the length of its word. */
const MAX_CLOSE_WORD_LENGTH = 40;
const MIN_EXCLUDED_PREFIX_LENGTH = 4;

function createTerm(
  fields: Pick<QueryTerm, 'kind' | 'text' | 'isExcluded'>,
  pattern: string,
  preferredPattern = pattern + WORD_END,
): QueryTerm {
  return {
    ...fields,
    pattern: new RegExp(pattern),
    preferredPattern: new RegExp(preferredPattern),
  };
}

function parseTerm(syntax: RegExpMatchArray): QueryTerm | undefined {
  const [, minus, hash, quotedText, closingQuote, word] = syntax;
  const text = word ?? quotedText?.replace(/""/g, '"') ?? '';
  const isExcluded = minus === '-';

  if (hash && closingQuote && text) {
    const exactPattern = buildExactValuePattern(text);
    return createTerm({ kind: 'tag', text, isExcluded }, exactPattern, exactPattern);
  }
  const pattern = buildPrefixPattern(text);
  if (!pattern) return undefined;
  if (hash) return createTerm({ kind: 'tag', text, isExcluded }, buildValuePrefixPattern(pattern));

  // As a prefix, the `-p` of an incomplete `-print` would exclude almost every gig.
  const isWholeWord = isExcluded && isPlainWord(text) && text.length < MIN_EXCLUDED_PREFIX_LENGTH;
  if (isWholeWord && text.length === 1) return undefined;
  const kind = word ? 'word' : 'phrase';
  return createTerm({ kind, text, isExcluded }, isWholeWord ? pattern + WORD_END : pattern);
}

/** Accepts any string. Terms that consist of punctuation alone are omitted. */
export function parseQuery(query: string): QueryTerm[] {
  return Array.from(normalizeText(query).matchAll(TERM_SYNTAX), parseTerm).filter(
    (term) => term !== undefined,
  );
}

/** Returns the close-match form of `term`, or `term` itself if it has none. */
export function relaxTerm(term: QueryTerm): QueryTerm {
  const { kind, text, isExcluded } = term;
  const isEligible =
    kind === 'word' &&
    !isExcluded &&
    isPlainWord(text) &&
    text.length >= MIN_CLOSE_WORD_LENGTH &&
    text.length <= MAX_CLOSE_WORD_LENGTH;
  if (!isEligible) return term;
  return createTerm(
    { kind: 'close_word', text, isExcluded },
    buildClosePattern(text),
    term.pattern.source,
  );
}

/** Returns whether every match of `term` is known to be a match of `previous`. */
export function isRefinement(term: QueryTerm, previous: QueryTerm): boolean {
  if (term.isExcluded || previous.isExcluded || term.kind !== previous.kind) return false;
  return term.kind === 'close_word'
    ? term.text.startsWith(previous.text)
    : term.pattern.source.startsWith(previous.pattern.source);
}

export function isSameTerm(first: QueryTerm, second: QueryTerm): boolean {
  return first.isExcluded === second.isExcluded && first.pattern.source === second.pattern.source;
}
