// Builds regular expression sources. All input and all matched text is `normalizeText` output.

/** Separates the values that share one searchable string. No pattern matches across it. */
const VALUE_DELIMITER = '\x1f';

/** Letters of the scripts that separate words with spaces. Other scripts match at any offset. */
const LETTERS = 'a-z\\u00c0-\\u0dff\\u10a0-\\u10ff\\u1200-\\u137f';
const WORD_CHARACTER = `[0-9${LETTERS}]`;
export const WORD_END = `(?![0-9${LETTERS}+#])`;

/** ASCII whitespace and punctuation. */
const SEPARATORS = '\\t-\\r -/:-@\\[-`{-~';
/** Punctuation that is optional within a word, as in `node.js`, `e-commerce` and `owner's`. */
const JOINERS = "-.'";

const STARTS_WITH_WORD_CHARACTER = new RegExp(`^${WORD_CHARACTER}`);
const PLAIN_WORD = new RegExp(`^[${LETTERS}]+$`);
/** Captures the preceding separators and a token. `c#` and `c++` are tokens. */
const TOKEN = new RegExp(`([${SEPARATORS}]*)([a-z][+#]+(?![a-z])|[^${SEPARATORS}]+)`, 'g');

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Matches the text between the characters `previous` and `next`, where the query has `gap`. */
function buildGapPattern(previous: string, gap: string, next: string): string {
  // Punctuation between digits is significant: `1.5` must not match `15`.
  const isWithinNumber = isDigit(previous) && isDigit(next);
  if (gap === '') return isWithinNumber ? '' : `[${JOINERS}]?`;
  if (isWithinNumber) return `[${SEPARATORS}]+`;
  if (gap === "'") return `[${JOINERS}]?`;
  return gap === '-' || gap === '.' ? `[${JOINERS} ]?` : `[${SEPARATORS}]+`;
}

/** Matches the first `character` of a term, which follows `gap` in the query. */
function buildStartPattern(gap: string, character: string): string {
  if (!STARTS_WITH_WORD_CHARACTER.test(character)) return character;
  // The dot of `.net` is significant, and the last dot of an ellipsis does not match it.
  if (gap === '.') return `\\.(?<!\\.\\.)${character}`;
  // The literal precedes the lookbehind so that the engine can skip to its occurrences.
  return `${character}(?<!${WORD_CHARACTER}${character})`;
}

/** Matches the tokens of `text` in order, from the start of a word. Returns '' if it has none. */
export function buildPrefixPattern(text: string): string {
  let pattern = '';
  let previous = '';
  for (const [, separators = '', token = ''] of text.matchAll(TOKEN)) {
    let gap = separators;
    for (const character of token) {
      pattern += previous
        ? buildGapPattern(previous, gap, character) + escapePattern(character)
        : buildStartPattern(gap, character);
      previous = character;
      gap = '';
    }
  }
  return pattern;
}

export function delimitValues(values: readonly string[]): string {
  return VALUE_DELIMITER + values.join(VALUE_DELIMITER) + VALUE_DELIMITER;
}

/** Matches a delimited value that starts with `prefixPattern`. */
export function buildValuePrefixPattern(prefixPattern: string): string {
  return `${VALUE_DELIMITER}[${SEPARATORS}]*${prefixPattern}`;
}

/** Matches a delimited value that equals `text`. */
export function buildExactValuePattern(text: string): string {
  return VALUE_DELIMITER + escapePattern(text) + VALUE_DELIMITER;
}

export function isPlainWord(text: string): boolean {
  return PLAIN_WORD.test(text);
}

/** Matches `letters` with one transposition, insertion, substitution or deletion. */
function buildOneEditPattern(letters: string): string {
  const variants = Array.from(letters).flatMap((letter, index) => {
    const head = letters.slice(0, index);
    const tail = letters.slice(index + 1);
    const transposition = head + tail.slice(0, 1) + letter + tail.slice(1);
    const insertion = head + WORD_CHARACTER + letter + tail;
    const substitutionOrDeletion = `${head}${WORD_CHARACTER}?${tail}`;
    return [transposition, insertion, substitutionOrDeletion];
  });
  return `(?:${variants.join('|')})`;
}

/**
 * Matches the plain `word` at any offset, or with one edit at the start of a word. Edits of the
 * first letter are separate alternatives, so that every alternative starts with a literal.
 */
export function buildClosePattern(word: string): string {
  const first = word.charAt(0);
  const second = word.charAt(1);
  const rest = word.slice(2);
  const laterEdit = buildStartPattern('', first) + buildOneEditPattern(second + rest);
  const firstTransposed = buildStartPattern('', second) + first + rest;
  const firstSubstitutedOrDeleted = `${second}(?<!${WORD_CHARACTER}{2}${second})${rest}`;
  const alternatives = [
    word,
    buildPrefixPattern(word),
    laterEdit,
    firstTransposed,
    firstSubstitutedOrDeleted,
  ];
  return `(?:${alternatives.join('|')})`;
}
