import { commitListText } from '../../src/rules/forms/listInput';

function parseItems(text: string) {
  return commitListText({ items: [], text }).items;
}

test.each([
  ['commas', 'logo, print,'],
  ['CRLF line breaks', 'logo\r\nprint\r\n'],
  ['middle dots', 'logo · print'],
  ['inline bullets', 'logo • print'],
  ['vertical bars', 'logo | print'],
  ['bulleted lines', '•logo\n- print'],
  ['numbered lines', '1. logo\n2) print'],
  ['hashtags', '#logo #print'],
  ['hashtags and a non-breaking space', '#logo\u00a0#print'],
  ['full-width hashtags', '＃logo\u3000＃print'],
  ['zero-width spaces', 'logo\u200b, logo, \u200b, print'],
])('splits a list with %s', (_description, text) => {
  expect(parseItems(text)).toEqual(['logo', 'print']);
});

test.each(['C#', 'UI / UX', '2.5D animation', '.NET', 'il·lustració'])(
  'keeps %j as one item',
  (text) => {
    expect(parseItems(text)).toEqual([text]);
  },
);
