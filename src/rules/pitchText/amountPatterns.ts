import { PAST_WORK, type ContextPattern } from './matchContext';

/** A kind of amount that is not the price of the whole job. */
export interface AmountKind extends ContextPattern {
  /** Shown on the chip. */
  label: string;
  /** For a rate, completes the sentence "$40 is …". */
  rateDescription?: string;
}

const LINE_ITEM =
  '(?:ads|consultation|domain|gst|hosting|inspection|labou?r|licen[cs]es?|materials|parts|printing|rental|shipping|subscription|tax|travel|vat)';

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
      /^(?:\/\w|\/ [a-z]+$|per (?!project|job|your|the)|(?:for )?each\b|apiece|m[2²]|sq ?(?:m|ft)|an? \w+(?:$| (?:for|so|if|plus)\b))/,
  },
  {
    label: 'deposit',
    before: /\b(?:deposit|up[ -]?front|advance|down payment|booking fee)(?: \w+){0,2} ?[:(=-]?$/,
    after:
      /^(?:as an? |is |due |paid |payable |in |non-refundable )*(?:deposit|up[ -]?front|advance|down|now|to (?:start|begin|book|secure|get started))\b/,
  },
  {
    label: 'part payment',
    sentence: /\b(?:deposit|up[ -]?front|advance|now|to start),? (?:and|then|and then)$/,
    before:
      /\b(?:balance|remaining|remainder|the rest|(?:milestone|phase|stage) \w+|first \w+)\b\D*$|\b(?:payments|instal+ments) of$|\d ?[x×]$|% \($/,
    after:
      /^(?:(?:on|upon|at|after) (?:delivery|completion|approval|launch|the end)|when|once|later|after$|for the first)\b|^[x×] ?\d/,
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
      /\b(?:normal(?:ly)?|usual(?:ly)?|typically|regular|instead of|rather than|was|agenc(?:y|ies) (?:would|will|charges?)|others|competitors|your current|sells?|retails?|bought|can't|cannot|won't|not)\b\D*$/,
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
      /\b(?:extra|additional|adds?|add-on|another|optional|rush|trial|cancel\w*)\b\D*$|(?:\bplus|\+)(?: an?| about| around)?$/,
    after:
      /^(?:extra|more|on top|surcharge|(?:rush|call-?out|setup|cancellation) (?:fee|charge)|\D*separate(?:ly)?)\b/,
  },
  {
    label: 'line item',
    before: new RegExp(String.raw`^(?:\w+ ){0,2}${LINE_ITEM}\b\D*$`),
    after: new RegExp(String.raw`^(?:(?:for|in|of) (?:\w+ ){0,2})?${LINE_ITEM}\b`),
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
  sentence:
    /\b(?:price|quot|charge\b|cost\b|fee|total|bid|offer|rate|estimat|propos|invest|asking|amount|(?:i|we)(?:'d|'ll| can| could| will| would)\b|can do)/,
  before:
    /^\S*(?: \S+)?$|(?:\b(?:(?:it|that|this)(?:'s|'d be|'ll be| is| would be| will be)|comes to|looking at|for)(?: about| around)?|[:=–—-])$/,
  after: /^(?:for|only|flat|fixed|total|all[ -]in|incl\w*|works|is fine)\b/,
};

/** Matches a message whose price is still to come, so none of its amounts is the price. */
export const DEFERRED_QUOTE =
  /\b(?:(?:'ll|will|before i(?: can)?) (?:quote (?:the|it|after|once)|send (?:you )?(?:a|my|our|the) (?:\w+ )?(?:quote|price|estimate))|need to scope)\b/i;
