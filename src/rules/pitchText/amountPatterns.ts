import { PAST_WORK, type ContextPattern } from './matchContext';

/** A kind of amount that is not the price of the whole job. */
export interface AmountKind extends ContextPattern {
  /** Shown on the chip. */
  label: string;
  /** For a rate, completes the sentence "$40 is …". */
  rateDescription?: string;
}

/** The first matching kind applies. */
export const AMOUNT_KINDS: readonly AmountKind[] = [
  {
    label: 'per hour',
    rateDescription: 'an hourly rate',
    before: /\b(?:hourly|per hour)\D*$/,
    after: /^(?:(?:\/ ?|per |an )(?:hour|hr|h)|hourly|p\/?h)\b/,
  },
  {
    label: 'per day',
    rateDescription: 'a day rate',
    before: /\b(?:day|daily) rate\D*$/,
    after: /^(?:(?:\/ ?|per |a )day|daily|day rate)\b/,
  },
  {
    label: 'recurring',
    rateDescription: 'a recurring fee',
    before: /\b(?:(?:weekly|monthly|annual) (?:rate|fee|cost|price)|retainer)\D*$/,
    after: /^(?:(?:\/ ?|per |a |every )(?:week|wk|month|mo|year|yr)|weekly|monthly|yearly|pcm)\b/,
  },
  {
    label: 'each',
    rateDescription: 'a rate per item',
    before: /\b(?:per|each) \w+(?: \w+)?(?: is| costs| would be| will be|:)$/,
    after:
      /^(?:\/\w|\/ [a-z]+$|per (?!project|job|your|the)|(?:for )?each\b|apiece|an? (?:word|page|piece|post|image|minute|head|pop)\b)/,
  },
  {
    label: 'deposit',
    before: /\b(?:deposit|up[ -]?front|advance|down payment|booking fee)(?: \w+){0,2} ?[:(=-]?$/,
    after:
      /^(?:as an? |is |due |paid |in |non-refundable )*(?:deposit|up[ -]?front|advance|down|now|to (?:start|begin|book|secure|get started))\b/,
  },
  {
    label: 'part payment',
    before:
      /\b(?:balance|remaining|remainder|the rest|(?:milestone|phase|stage) \w+|first \w+)\b\D*$|\b(?:payments|instal+ments) of$|\d ?[x×]$|% \($/,
    after:
      /^(?:(?:on|upon|at|after) (?:delivery|completion|approval|launch|the end)|when|for the first)\b|^[x×] ?\d/,
  },
  {
    label: 'budget',
    before:
      /\b(?:budget(?:ed)?(?: \w+){0,3}|you(?:'ve| have)? (?:mentioned|posted|listed|offered|said|suggested)\D*|your(?: offer of)?) ?[:(]?$/,
    after: /^(?:budget|you )/,
  },
  { label: 'past work', ...PAST_WORK },
  {
    label: 'comparison',
    before:
      /\b(?:normal(?:ly)?|usual(?:ly)?|typically|regular|instead of|rather than|was|agenc(?:y|ies) (?:would|will|charges?)|others|competitors|can't|cannot|won't|not)\b\D*$/,
    after:
      /^(?:is|would be|seems) (?:a bit |a little )?(?:too|not|low|below)\b|^(?:won't|isn't|doesn't|value)\b/,
  },
  {
    label: 'discount',
    before: /\b(?:discount(?: of|:)|save|saving)(?: you)?$/,
    after: /^(?:off|discount|less|cheaper)\b/,
  },
  {
    label: 'extra',
    before:
      /\b(?:extra|additional|adds?|add-on|another|optional|rush)\b\D*$|(?:\bplus|\+)(?: an?| about| around)?$|^(?:the )?(?:hosting|domain|materials|parts|shipping|travel|vat|tax)\b/,
    after:
      /^(?:extra|more|on top|surcharge|(?:rush|call-?out|setup|cancellation) (?:fee|charge)|(?:for|in) (?:the )?(?:hosting|domain|materials|parts|shipping|travel))\b/,
  },
  {
    label: 'minimum',
    before:
      /\b(?:from|(?:starts?|starting|begins?) (?:at|around|price is)|at least|over|more than|upwards of|minimum\D*)$/,
    after: /^(?:\+$|minimum|or more|onwards|upwards)/,
  },
  { label: 'maximum', before: /\b(?:up to|under|less than|below)$/ },
];

/** Evidence that an amount of none of the `AMOUNT_KINDS` is an offer. */
export const OFFER: ContextPattern = {
  sentence: /\b(?:price|quot|cost|charg|fee|total|bid|offer|rate|estimat|propos|invest|ask|amount)/,
  before:
    /^\S*(?: \S+)?$|(?:\b(?:for|be|is|it's|that's|do|at|to|say|about|around|roughly|only|just|flat|fixed)|[:=–—-])$/,
  after: /^(?:for|flat|fixed|total|all[ -]in|incl\w*|works|is fine)\b/,
};
