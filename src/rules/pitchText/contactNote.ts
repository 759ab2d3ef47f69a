import { LIMITS } from '../limits';
import {
  getMatchContext,
  getUniqueValue,
  matchesContext,
  type ContextPattern,
  type MatchContext,
} from './matchContext';
import type { ParsedMessage } from './message';

interface ContactKind {
  pattern: RegExp;
  isValid: (value: string, context: MatchContext) => boolean;
}

const THIRD_PARTY: ContextPattern = {
  sentence:
    /\b(?:references?|referee|colleague|friend|(?:previous|former|last) client|your (?:email|address|number))\b/,
};
const FIRST_PERSON = /\b(?:me|my|us|our)\b/;
const AUTOMATED_ADDRESS = /^(?:no-?reply|do-?not-?reply|notifications?)\b/i;
const PHONE_LABEL =
  /\b(?:phone|tel|mobile|mob|cell|call|text|ring|whatsapp|signal|reach|contact|my number)\b\D{0,20}$|^[tmp][:.]$/;
const IDENTIFIER_LABEL =
  /\b(?:invoice|order|ref|account|iban|vat|abn|licen[cs]e|reg|company|id|quote)\b\D{0,10}$/;
const PHONE_NOTATION =
  /^(?:\+|\(\d+\)|0\d{1,4}[ .-]?\d[\d .-]{6,}$|\d{3}[.-]\d{3}[.-]\d{4}$|\d{3} \d{3} \d{4}$)/;
const DATE_NOTATION = /^(?:\d{4}[.-]\d\d[.-]\d\d|\d\d?[.-]\d\d?[.-]\d{4})\b/;

const CONTACT_KINDS: Record<string, ContactKind> = {
  email: {
    pattern: /[\w\u00c0-\u024f][\w\u00c0-\u024f.+'%-]{0,63}@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}/gi,
    isValid: (value) => !AUTOMATED_ADDRESS.test(value),
  },
  phone: { pattern: /(?:\+|\(\+?|\b)\d(?:(?:[ .-]|\) ?| ?\()?\d)+/g, isValid: isPhoneNumber },
  handle: {
    pattern: /\b(?:telegram|instagram|insta|ig|discord|twitter)(?: is| at| me)?:? @\w+(?:\.\w+)*/gi,
    isValid: () => true,
  },
};

/** Returns the email address, phone number and chat handle of the sender, comma-separated. */
export function readContactNote({ senders, body }: ParsedMessage): string | undefined {
  const contactNote = Object.values(CONTACT_KINDS)
    .map((kind) => findContact(getUniqueValue(senders) ?? '', kind) ?? findContact(body, kind))
    .filter(Boolean)
    .join(', ');
  return contactNote !== '' && contactNote.length <= LIMITS.contactNote.max
    ? contactNote
    : undefined;
}

function findContact(text: string, { pattern, isValid }: ContactKind): string | undefined {
  for (const match of text.matchAll(pattern)) {
    const [value] = match;
    const context = getMatchContext(text, match.index, match.index + value.length);
    if (isValid(value, context) && describesSender(context)) return value;
  }
  return undefined;
}

/** "Could you call me on…?" describes the sender, and "Should I send it to…?" does not. */
function describesSender(context: MatchContext): boolean {
  if (context.isQuestion && !FIRST_PERSON.test(context.sentence)) return false;
  return !matchesContext(THIRD_PARTY, context);
}

function isPhoneNumber(value: string, { before }: MatchContext): boolean {
  const digitCount = value.replace(/\D/g, '').length;
  if (digitCount < 7 || digitCount > 15 || DATE_NOTATION.test(value)) return false;
  return PHONE_LABEL.test(before) || (PHONE_NOTATION.test(value) && !IDENTIFIER_LABEL.test(before));
}
