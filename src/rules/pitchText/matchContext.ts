/** The lower-case text around a match, trimmed. */
export interface MatchContext {
  /** From the start of the sentence to the match. */
  sentence: string;
  /** The offset of the sentence in the text. */
  sentenceStart: number;
  /** From the start of the clause to the match. */
  before: string;
  /** From the match to the end of the clause. */
  after: string;
  /** Whether the clause ends with a question mark. */
  isQuestion: boolean;
}

/** Matches a context when any of its patterns matches the field of the same name. */
export type ContextPattern = Partial<Record<'sentence' | 'before' | 'after', RegExp>>;

/** Bounds the input of every context pattern, so the total work is linear in the text length. */
const CONTEXT_LENGTH = 120;
const SENTENCE_BOUNDARY = /[.!?;] |\n|\b(?:but|however|so)\b/;
const CLAUSE_BOUNDARY = /, |\) |\b(?:and|then|with)\b| [|•·/] /;
const PARENTHETICAL_START = /\(| [-–—] /;
/** Precedes another wording of the same value, as in "two weeks (14 days)". */
const RESTATEMENT_START = /(?:[(/=]|\bor)$/;

export function getMatchContext(text: string, start: number, end: number): MatchContext {
  const preceding = text.slice(Math.max(0, start - CONTEXT_LENGTH), start).toLowerCase();
  const following = text.slice(end, end + CONTEXT_LENGTH).toLowerCase();
  const sentence = preceding.split(SENTENCE_BOUNDARY).pop() ?? '';
  const before = sentence.split(CLAUSE_BOUNDARY).pop() ?? '';
  const after = [SENTENCE_BOUNDARY, CLAUSE_BOUNDARY, PARENTHETICAL_START].reduce(
    (remainder, boundary) => remainder.split(boundary)[0] ?? '',
    following,
  );
  return {
    sentence: sentence.trim(),
    sentenceStart: start - sentence.length,
    before: before.trim(),
    after: after.replace(/[.,!?)]+$/, '').trim(),
    isQuestion: following.slice(0, after.length + 1).includes('?'),
  };
}

export function matchesContext(pattern: ContextPattern, context: MatchContext): boolean {
  return Boolean(
    pattern.sentence?.test(context.sentence) ||
    pattern.before?.test(context.before) ||
    pattern.after?.test(context.after),
  );
}

/** Returns the only distinct element of `values`, or undefined if there are none or several. */
export function getUniqueValue<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Returns whether one sentence has several matches, as in "a logo for $300 and a sign for $300". */
export function hasSeveralParts(contexts: readonly MatchContext[]): boolean {
  const sentenceStarts = contexts
    .filter(({ sentence }) => !RESTATEMENT_START.test(sentence))
    .map(({ sentenceStart }) => sentenceStart);
  return new Set(sentenceStarts).size < sentenceStarts.length;
}

/** An amount or duration that describes earlier work. */
export const PAST_WORK: ContextPattern = {
  sentence:
    /\b(?:(?:last|previous|past|recent|latest) (?:\w+ )?(?:year|month|project|client|job|gig|contract|one)s?|previously|recently|ago|a similar)\b/,
  before:
    /\b(?:(?:i|we|i've|we've|have|that|which) (?:just |once |also )?(?:\w{2,}[^e\W]ed|built|did|made|ran|led|won|wrote|sold|been)|came (?:in|to)|took|spent|earned|generat(?:ed|ing)|raised|saved|grew|worth|valued)\b/,
  after:
    /^(?:ago|(?:\+ )?(?:in |of )?(?:\w+ )?(?:revenue|sales|spend|funding|earn(?:ed|ings)|arr|mrr|experience))\b/,
};

/** An amount or duration that covers the whole job. */
export const TOTAL: ContextPattern = {
  before:
    /\b(?:total|altogether|overall|all[ -]in|(?:whole|entire|full) (?:job|project|thing)|everything)\b/,
  after:
    /^(?:(?:in )?total|altogether|overall|all[ -]in|(?:from )?start to finish|end to end|for (?:everything|the (?:lot|whole)))\b/,
};
