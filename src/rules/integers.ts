import { removeFormatControls } from './bidi';

/** The code point of digit zero in each script. Digits one to nine follow it consecutively. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  nko: 0x07c0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
  mongolian: 0x1810,
  olChiki: 0x1c50,
  meeteiMayek: 0xabf0,
  fullWidth: 0xff10,
});

/** Converts the digits of other scripts to ASCII and removes invisible format controls. */
export function normalizeDigits(text: string): string {
  return removeFormatControls(text).replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses a non-negative safe integer. Returns undefined for any other `text`. */
export function parseInteger(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && Number.isSafeInteger(value) ? value : undefined;
}
