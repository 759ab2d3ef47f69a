import { countCharacters, truncateText } from './text';

const MAX_UNTRUNCATED_LENGTH = 240;
const MAX_UNTRUNCATED_LINE_COUNT = 5;
const EXCERPT_LENGTH = 140;
const EXCERPT_LINE_COUNT = 3;
/** Bounded, so that text without spaces, such as Chinese, keeps most of its excerpt. */
const TRAILING_PARTIAL_WORD = /\s\S{0,20}$/;

/** Returns the start of a long `text`, or undefined when it is short enough to show whole. */
export function getExcerpt(text: string): string | undefined {
  const lines = text.split('\n');
  if (
    countCharacters(text) <= MAX_UNTRUNCATED_LENGTH &&
    lines.length <= MAX_UNTRUNCATED_LINE_COUNT
  ) {
    return undefined;
  }
  const firstLines = lines.slice(0, EXCERPT_LINE_COUNT).join('\n');
  const prefix = truncateText(firstLines, EXCERPT_LENGTH);
  const excerpt = prefix === firstLines ? prefix : prefix.replace(TRAILING_PARTIAL_WORD, '');
  return `${excerpt.trimEnd()}…`;
}
