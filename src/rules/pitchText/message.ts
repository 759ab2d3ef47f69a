import { removeFormatControls } from '../bidi';

export interface ParsedMessage {
  /** Distinct `From` header values and chat authors. */
  senders: string[];
  /** The text without headers, chat timestamps, emphasis, emoji and quoted replies. */
  body: string;
}

const FROM_HEADER = /^from: ?(.*)$/i;
const OTHER_HEADER = /^(?:to|cc|bcc|date|sent|subject|reply-to):/i;
const FORWARD_MARKER = /^(?:-+ ?|begin )forwarded message/i;
const QUOTE_MARKER = /^(?:on [^\n]{5,200}\s?[^\n]{0,80}wrote:|-+ ?original message ?-+)$/im;
const IGNORED_LINE = /^(?:>|sent from my |get outlook for )/i;
const OWN_CHAT_AUTHOR = /^(?:you|me)$/i;
const EMPHASIS_OR_EMOJI = /\*|[\u2600-\u27bf\ufe0f\u200d]|[\ud83c-\ud83e][\udc00-\udfff]/g;

/** Group 1 is the author. The rest of the line is message text. */
const CHAT_PREFIXES = [
  /^\[[^\]]{0,20}\d[:.]\d\d[^\]]{0,20}\] ([^:]{1,60}):/, // [10:32, 08/01/2027] Author:
  /^\d[\d/.-]{5,9},? \d\d?:\d\d(?: ?[ap]m)? - ([^:]{1,60}):/i, // 08/01/2027, 10:32 - Author:
  /^([^,]{1,60}), \[[^\]]{0,30}\d:\d\d[^\]]{0,10}\]:?$/, // Author, [8 Jan 2027 at 10:32]
  /^([^:,]{1,60}?) (?:— .{0,20}?)?\[?\d\d?:\d\d(?: ?[AP]M)?\]?$/, // Author 10:32 AM
];

export function parseMessage(text: string): ParsedMessage {
  const senders = new Set<string>();
  const bodyLines: string[] = [];
  let isOwnMessage = false;

  for (const line of getUnquotedLines(text)) {
    const fromHeader = FROM_HEADER.exec(line);
    // A `From` header below the body starts an earlier message of the thread.
    if (fromHeader && bodyLines.some(Boolean)) break;
    const [prefix = '', sender] = fromHeader ?? matchChatPrefix(line) ?? [];
    if (sender) isOwnMessage = OWN_CHAT_AUTHOR.test(sender);
    if (isOwnMessage || OTHER_HEADER.test(line)) continue;
    if (sender) senders.add(sender);
    bodyLines.push(line.slice(prefix.length).trim());
  }
  return { senders: [...senders], body: bodyLines.join('\n').trim() };
}

function getUnquotedLines(text: string): string[] {
  const lines = removeFormatControls(text)
    .split(/\r\n|[\r\n\u2028]/)
    .map((line) => line.replace(EMPHASIS_OR_EMOJI, '').replace(/\s+/g, ' ').trim());
  const forwardedLines = lines.slice(lines.findIndex((line) => FORWARD_MARKER.test(line)) + 1);
  const [unquotedText = ''] = forwardedLines.join('\n').split(QUOTE_MARKER);
  // Slack copies the time of a message to the line below its author.
  return unquotedText
    .replace(/\n(?=\d\d?:\d\d(?: [AP]M)?$)/gm, ' ')
    .split('\n')
    .filter((line) => !IGNORED_LINE.test(line));
}

function matchChatPrefix(line: string): RegExpExecArray | undefined {
  const match = CHAT_PREFIXES.map((pattern) => pattern.exec(line)).find(Boolean);
  // "Call me at 10:30" has the shape of an author line.
  return match && !/ (?:at|by|after|before|until|from|around)$/.test(match[1] ?? '')
    ? match
    : undefined;
}
