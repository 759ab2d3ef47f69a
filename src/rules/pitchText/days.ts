import { LIMITS } from '../limits';
import { normalizeNumberText } from '../numberSeparators';
import {
  getMatchContext,
  getUniqueValue,
  hasSeveralParts,
  matchesContext,
  PAST_WORK,
  TOTAL,
  type ContextPattern,
  type MatchContext,
} from './matchContext';

interface DurationMention {
  /** Undefined when the quantity is unsupported. */
  dayCount: number | undefined;
  isWorkingDays: boolean;
  context: MatchContext;
}

const WORDS_BELOW_TWENTY =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const WORD_VALUES = new Map<string, number>([
  ...WORDS_BELOW_TWENTY.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);
const HOURS_PER_UNIT: Record<string, number> = {
  hour: 1,
  hr: 1,
  h: 1,
  day: 24,
  week: 7 * 24,
  wk: 7 * 24,
  fortnight: 14 * 24,
  month: 30 * 24,
};

const NUMBER_WORD = `(?:(?:${TENS_WORDS.join('|')})[ -])?(?:${[...WORD_VALUES.keys()].join('|')})`;
const QUANTITY = String.raw`\d+(?:[.,]\d+)?|${NUMBER_WORD}|(?:a )?couple(?: of)?|a`;
/** Groups: quantity (the upper bound of a range), half, qualifier, unit, trailing half. */
const DURATION = new RegExp(
  String.raw`\b(?:(?:${QUANTITY})(?: ?[-–—/] ?| to | or | and (?!a half)))??(${QUANTITY})(?: \(\d+\))?( and a half)?[ -]?` +
    String.raw`(?:(business|working|work|calendar|full) ?)?(${Object.keys(HOURS_PER_UNIT).join('|')})s?\b( and a half)?`,
  'gi',
);

/** `DURATION` matches only the last number of these. Each pattern ends where that match ends. */
const UNSUPPORTED_QUANTITIES: Record<string, RegExp> = {
  list: /(?:^|\s)\d\d?(?:, |\/)\d\d?(?:,? and |,? or |, |\/)\d+[a-z ]+$/i,
  fraction: /(?:\b1\/|(?:^|\s)\.)\d+[a-z -]+$/i,
  hundreds: new RegExp(`hundred (?:and )?${NUMBER_WORD}[a-z ]+$`, 'i'),
};
const QUANTITY_WINDOW_LENGTH = 12;

/** "A week" is a duration only in this context. Elsewhere it is a frequency: "3 posts a week". */
const DURATION_INTRODUCTION =
  /^$|(?:\b(?:in|within|takes?|needs?|me|us|about|around|roughly|under|be|is|say|it's|probably|maybe)|[:–—~-])$/;
/** Hours are elapsed time only in this context. Elsewhere they are effort: "20 hours of work". */
const TURNAROUND: ContextPattern = {
  before: /\b(?:in|within|(?:turnaround|delivery)\D*)$/,
  after: /^(?:turnaround|delivery)/,
};

/** Evidence that a duration is a delivery time. */
const DELIVERY: ContextPattern = {
  sentence:
    /[$£¥\u20a0-\u20bf]|'ll|'d|'s|\b(?:(?:can|could|will|would|should|is|eta|for \d+|need(?:ed)?|require|give|take|(?:it|this|work|and) (?:\w+ )?takes)\b|ship|deliver|done|ready|final|finish|complet|turnaround|time|duration|estimat|expect|total)/,
  before:
    /(?:^|\d\S*(?: [a-z]{3}| dollars| euros| pounds)? )(?:(?:in|within|about|around|roughly|approx\w*|maybe|probably|usually|say)\W*)*$/,
};
/** The nouns that make a compound such as "3-day" a delivery time, unlike "3-day conference". */
const COMPOUND_NOUN =
  /^(?:$|turnaround|delivery|lead time|timeline|job|project|build|sprint|programme|engagement)/;

/** Durations that are not the time to deliver the whole job. */
const EXCLUSIONS: Record<string, ContextPattern> = {
  pastWork: PAST_WORK,
  availability: {
    before:
      /\b(?:start(?:ed|ing)?(?! to finish)|begin|kick off|get going|available|availability|free|booked|busy|away|holiday|vacation|(?:i'm|be|get) back|(?:for|over) the (?:last|past)|for the next)\b(?: \w+){0,4}:?$/,
    after: /^(?:'s? )?(?:notice|before|in advance|out|off|later|old)\b/,
  },
  communication: {
    before:
      /\b(?:confirm|reply|respond|response|let (?:you|me) know|call|talk|chat|send (?:you )?(?:a|the) (?:quote|proposal|estimate))\b\D*$/,
  },
  supportOrValidityPeriod: {
    before:
      /\b(?:support|warranty|guaranteed? for|maintenance|rights|licen[cs]e for|valid|good for|expires|holds?|stands|(?:revisions|fixes|changes|edits|tweaks)(?: \w+)? for)\b\D*$/,
    after:
      /^(?:'s? ?)?(?:of )?(?:(?!incl|plus|for)[\w-]+ ){0,2}(?:support|warranty|guarantee|maintenance|hosting|trial|aftercare|revisions|fix(?:es|ing)|tweaks|free)\b/,
  },
  outcome: { before: /\b(?:results|rank\w*|traffic|growth)\b\D*$/ },
  paymentTerms: {
    before: /\b(?:pay|payment|payable|paid|invoices?|due|net|terms|refund|cancel\w*)\b\D*$/,
  },
  frequency: {
    before: /\b(?:every|per|each|once|twice|after)$/,
    after: /^(?:(?:a|per|each|\/) ?(?:day|week|month)|rate)\b/,
  },
  clientRequest: {
    before:
      /\b(?:your(?: (?:deadline|timeline) of)?|you(?: \w+)? (?:mentioned|said|asked|want(?:ed)?|need(?:ed)?)\D*|(?:can't|cannot|not|won't)\D*)$/,
    after: /^(?:(?:is|seems|would be) (?:a bit |a little )?(?:too|not|tight)|isn't|won't|or two)\b/,
  },
  partialDelivery: {
    before:
      /\b(?:first|initial|drafts?|sketches|samples?|(?:phase|milestone|stage) \w+|extra|additional|adds?|another|plus|rush)\b\D*$/,
    after:
      /^(?:for (?:the |a )?(?:first|initial|draft|sketches|revisions)|of (?!work|(?:the |your )?(?:deposit|kickoff|order)|\w+ing)|each|per)\b/,
  },
};

export function readDays(body: string): { days: number | undefined; notes: string[] } {
  const candidates = findDurationMentions(normalizeNumberText(body)).filter(
    ({ context }) =>
      !context.isQuestion &&
      !Object.values(EXCLUSIONS).some((pattern) => matchesContext(pattern, context)),
  );
  const totals = candidates.filter(({ context }) => matchesContext(TOTAL, context));
  const selected = totals.length > 0 ? totals : candidates;
  const days = getUniqueValue(selected.map(({ dayCount }) => dayCount));
  const hasEvidence = selected.some(({ context }) => matchesContext(DELIVERY, context));
  if (
    !hasEvidence ||
    hasSeveralParts(selected.map(({ context }) => context)) ||
    days === undefined ||
    days < LIMITS.pitchDays.min ||
    days > LIMITS.pitchDays.max
  ) {
    return { days: undefined, notes: [] };
  }
  const isWorkingDays = selected.some((mention) => mention.isWorkingDays);
  return { days, notes: isWorkingDays ? ['These are working days, so allow for weekends.'] : [] };
}

function findDurationMentions(text: string): DurationMention[] {
  return [...text.matchAll(DURATION)].flatMap((match) => {
    const [matchedText = '', quantity = '', half, qualifier = '', unit = '', trailingHalf] =
      match.map((group) => group?.toLowerCase());
    const context = getMatchContext(text, match.index, match.index + matchedText.length);
    if (quantity === 'a' && !DURATION_INTRODUCTION.test(context.before)) return [];
    const isCompound = matchedText.endsWith(unit) && parseQuantity(quantity) > 1 && unit.length > 2;
    if (isCompound && !COMPOUND_NOUN.test(context.after)) return [];

    const unitHours = HOURS_PER_UNIT[unit] ?? 0;
    const hourCount = (parseQuantity(quantity) + (half || trailingHalf ? 0.5 : 0)) * unitHours;
    if (unitHours === 1 && (hourCount % 24 !== 0 || !matchesContext(TURNAROUND, context)))
      return [];
    return {
      dayCount: hasUnsupportedQuantity(text, match) ? undefined : Math.ceil(hourCount / 24),
      isWorkingDays: /business|work/.test(qualifier),
      context,
    };
  });
}

function hasUnsupportedQuantity(text: string, match: RegExpExecArray): boolean {
  const start = Math.max(0, match.index - QUANTITY_WINDOW_LENGTH);
  const windowText = text.slice(start, match.index + match[0].length);
  return Object.values(UNSUPPORTED_QUANTITIES).some((pattern) => pattern.test(windowText));
}

function parseQuantity(quantity: string): number {
  if (quantity === 'a') return 1;
  if (quantity.includes('couple')) return 2;
  if (/^\d/.test(quantity)) return Number(quantity.replace(/[.,](?=\d{3})/, '').replace(',', '.'));
  return quantity.split(/[ -]/).reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? 0), 0);
}
