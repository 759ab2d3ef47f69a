/** Half-open range of UTF-16 code unit offsets. */
export interface TextRange {
  start: number;
  end: number;
}

/** Omits the CJK ideographs, which are frequent and already normalized. */
const NON_ASCII_CODE_POINT = /[\x80-\u4dff\ua000-\uffff][\udc00-\udfff]?/g;
const APOSTROPHE = /[‘’‚‛ʼ´′]/;
const DOUBLE_QUOTE = /[“”„‟«»″「」]/;
const HYPHEN = /[\u2010\u2011]/;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters. */
const IGNORED_CHARACTER = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]|[\ufe00-\ufe0f]|\p{Cf}/gu;
const NON_ASCII_SEPARATOR = /(?![ -~])[\p{P}\p{Z}\p{Sc}\p{Sm}]/gu;
const LEADING_MODIFIERS = /^[\p{M}\u{1f3fb}-\u{1f3ff}]*/u;

/** Lowercase letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

const normalizedCharacters = new Map<string, string>();

function normalizeCharacter(character: string): string {
  if (APOSTROPHE.test(character)) return "'";
  if (DOUBLE_QUOTE.test(character)) return '"';
  if (HYPHEN.test(character)) return '-';
  const decomposed = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(NON_ASCII_SEPARATOR, ' ');
  return Array.from(decomposed, (letter) => LETTER_REPLACEMENTS[letter] ?? letter).join('');
}

function getNormalizedCharacter(character: string): string {
  let normalized = normalizedCharacters.get(character);
  if (normalized === undefined) {
    normalized = normalizeCharacter(character);
    normalizedCharacters.set(character, normalized);
  }
  return normalized;
}

/**
 * Lowercases `text`, removes accents and reduces punctuation to ASCII. Each code point is mapped
 * independently of its neighbours, which `mapToOriginalRanges` relies on.
 */
export function normalizeText(text: string): string {
  return text.replace(NON_ASCII_CODE_POINT, getNormalizedCharacter).toLowerCase();
}

/** Converts `ranges` of `normalizeText(text)` to ranges of `text` that cover whole characters. */
export function mapToOriginalRanges(text: string, ranges: readonly TextRange[]): TextRange[] {
  if (ranges.length === 0) return [];
  // Indexed by normalized offset.
  const sources: TextRange[] = [];
  let offset = 0;
  for (const character of text) {
    const source = { start: offset, end: offset + character.length };
    const normalizedLength = getNormalizedCharacter(character).length;
    for (let index = 0; index < normalizedLength; index++) sources.push(source);
    offset = source.end;
  }
  return ranges.map((range) => {
    const start = sources[range.start]?.start ?? text.length;
    const end = sources[range.end - 1]?.end ?? text.length;
    const modifiers = LEADING_MODIFIERS.exec(text.slice(end))?.[0] ?? '';
    return { start, end: end + modifiers.length };
  });
}
