const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
const FORMAT_CONTROLS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prevents right-to-left `text` from reordering the English sentence that contains it. The leading
 * mark is for a sentence that starts with `text`: direction detection does not always skip isolates.
 */
export function isolateRightToLeft(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

/** Removes bidirectional controls and zero-width spaces, which Intl and chat apps insert. */
export function removeFormatControls(text: string): string {
  return text.replace(FORMAT_CONTROLS, '');
}
