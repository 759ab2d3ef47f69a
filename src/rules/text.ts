const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const MAX_QUOTED_LENGTH = 60;

/** Counts Unicode code points, which is the unit of every text limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Returns the first `characterCount` code points of `text`. */
export function truncateText(text: string, characterCount: number): string {
  return Array.from(text).slice(0, characterCount).join('');
}

/** Quotes `text` for an error message, abbreviated to `MAX_QUOTED_LENGTH` code points. */
export function quoteText(text: string): string {
  if (countCharacters(text) <= MAX_QUOTED_LENGTH) return `“${text}”`;
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}…”`;
}
