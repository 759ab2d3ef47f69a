import { LIMITS } from '../limits';
import type { ParsedMessage } from './message';

const MAX_WORD_COUNT = 5;
const NAME_WORD = /^[a-z\u00c0-\u052f\u1e00-\u1eff'’.-]+$/i;
const NAME_PARTICLE = /^(?:&|and|of|de|del|della|der|den|di|da|dos|du|la|le|van|von|bin|al|el)$/;
/** Words that are often capitalized where a name is expected. */
const NON_NAME_WORD =
  /^(?:i|i['’]\w+|hi|hey|hello|dear|thanks?|regards|cheers|best|sincerely|warmly|thx|please|sir|madam|again|ps|yes|no|not|ok|same|new|just|very|available|interested|happy|ready|great|perfect|click|looking|sent|attached|contact|call|email|phone|whatsapp|portfolio|samples|price|quote|total|details|senior|experienced|certified|top|\w+-based|(?:mon|tues|wednes|thurs|fri|satur|sun)day|american|australian|brazilian|british|canadian|chinese|dutch|english|french|german|indian|irish|italian|japanese|polish|spanish|upwork|fiverr|linkedin)\.?$/i;
const OCCUPATION =
  /^(?:freelancer?|designer|developer|(?:copy)?writer|editor|photographer|videographer|translator|plumber|electrician|manager|expert|artist|illustrator|animator|engineer|programmer|consultant|specialist|professional|marketer|assistant|accountant|bookkeeper|architect|analyst|student)\.?$/i;

const CLOSING = String.raw`(?:(?:many |with )?thanks(?: again| so much| in advance| (?:and|&) regards)?|thank you|(?:(?:best|kind|kindest|warm|warmest) )?regards|(?:all the )?best(?: wishes)?|cheers|(?:yours )?(?:sincerely|faithfully|truly)|warmly|respectfully|(?:talk|speak) soon|take care|thx|br|mvh|xx)`;

/** In order of precedence. Group 1 starts with the name. */
const NAME_PATTERNS = [
  /^(?:name|full name|applicant|freelancer): ?(.+)$/im,
  /\bmy name(?: is|['’]s) (.+)/i,
  // The line below a closing, unless it addresses the recipient, as in "Robin, I can start today".
  new RegExp(
    String.raw`(?:^|[.!?] )${CLOSING}[,.!]?\n{1,2}(?!.*, (?:i|we|you)\b)[-–—]? ?(.+)`,
    'im',
  ),
  /(?:^|[,.!–—-] |\b(?:hi|hey|hello) )(?:i['’]?m|i am|this is|it['’]?s|we['’]re|we are) (.+)/im,
  /(?:^|[,.!–—] |\b(?:hi|hey|hello) )([^,.!–—\n]{2,60}) here\b/im,
  new RegExp(String.raw`(?:\n|[.!?] )${CLOSING}, ([^!?\n]+)$`, 'im'),
  // A dash before the last words is a signature, unless it continues a bulleted list.
  /(?:[.!?] |(?:^|\n)(?:[^-–—\n].*[^:\n])?\n)[-–—~]{1,2} ?(.{1,120})$/,
  // One or two words on the last line, below a complete sentence and an optional closing.
  /[.!?]\n+(?:.{2,20},\n+)?([^\s.!?]+(?: [^\s.!?]+)?)$/,
];

/** Ends a name: punctuation, an address, or a preposition as in "Ana from Fern Studio". */
const NAME_END = /[,!?|(<[·•]| [-–—/] | (?:from|at|with|via|here|and (?=I\b|[a-z]))/;

export function readApplicantName({ senders, body }: ParsedMessage): string | undefined {
  // In a conversation the applicant cannot be distinguished from the user.
  if (senders.length > 1) return undefined;
  const candidates = [
    ...senders.map(getDisplayName),
    ...NAME_PATTERNS.map((pattern) => pattern.exec(body)?.[1] ?? ''),
    getSignatureLine(body),
  ];
  const names = candidates.map(extractName).filter(isName);
  // Prefer "Ana Silva" to "Ana" when the message has both.
  return names.find((name) => name.startsWith(`${names[0]} `)) ?? names[0];
}

/** Removes the quotes of a header value and reorders `"Silva, Ana"`. */
function getDisplayName(sender: string): string {
  return sender.replace(/"/g, '').replace(/^([^\s,]+), (?!Inc|LLC|Ltd)([^\s,]+)(?= <|$)/, '$2 $1');
}

/** Returns the first line of the last paragraph if a later line of it has contact details. */
function getSignatureLine(body: string): string {
  const [firstLine = '', ...otherLines] =
    body
      .split(/\n{2,}/)
      .slice(1)
      .pop()
      ?.split('\n') ?? [];
  return otherLines.some((line) => /@|\d{3}[ .-]?\d{3}/.test(line)) ? firstLine : '';
}

function extractName(text: string): string {
  const [clause = ''] = text.split(NAME_END);
  // A period ends the name unless it follows an initial or a title.
  return clause.replace(/([^\s.]{3})\.(?: .*)?$/, '$1').trim();
}

function isName(text: string): boolean {
  const words = text.split(' ').filter((word, index) => index === 0 || !NAME_PARTICLE.test(word));
  return (
    text.length <= LIMITS.personName.max &&
    words.length <= MAX_WORD_COUNT &&
    words.every(isNameWord)
  );
}

function isNameWord(word: string): boolean {
  const initial = word.charAt(0);
  return (
    initial !== initial.toLowerCase() &&
    NAME_WORD.test(word) &&
    !NON_NAME_WORD.test(word) &&
    !OCCUPATION.test(word)
  );
}
