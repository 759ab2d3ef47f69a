import { removeFormatControls } from '../bidi';

/** The value of a field that turns typed text into chips, such as tags or skills. */
export interface ListInput {
  items: readonly string[];
  /** Typed text that is not an item yet. */
  text: string;
}

/** A middle dot separates only after a space, because Catalan uses it inside words. */
const SEPARATOR = /[,;|•\n\r\t，、；،]|\s·/;
const HASHTAG_BOUNDARY = /\s[#＃]/g;
const LEADING_MARKER = /^(?:[#＃]|(?:[-*·]|\d{1,2}[.)])\s)\s*/;

/** Two names are duplicates when their keys are equal. */
export function getComparisonKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function normalizeItem(text: string): string {
  return removeFormatControls(text).trim().replace(LEADING_MARKER, '').replace(/\s+/g, ' ');
}

export function hasSeparator(text: string): boolean {
  return SEPARATOR.test(text);
}

/** Moves `text` into `items`. Only blanks and duplicates are dropped: limits are for validators. */
export function commitListText({ items, text }: ListInput): ListInput {
  const committedItems = [...items];
  const keys = new Set(items.map(getComparisonKey));
  for (const item of text.replace(HASHTAG_BOUNDARY, ',').split(SEPARATOR).map(normalizeItem)) {
    const key = getComparisonKey(item);
    if (item === '' || keys.has(key)) continue;
    keys.add(key);
    committedItems.push(item);
  }
  return { items: committedItems, text: '' };
}

/** Returns the `candidates` that start with the typed text and are not items yet. */
export function filterSuggestions(
  { items, text }: ListInput,
  candidates: readonly string[],
): string[] {
  const keys = new Set(items.map(getComparisonKey));
  const prefix = getComparisonKey(normalizeItem(text));
  return candidates.filter((candidate) => {
    const key = getComparisonKey(candidate);
    return key.startsWith(prefix) && !keys.has(key);
  });
}
