import { array, assert, constantFrom, property } from 'fast-check';

import { LIMITS } from '../../src/rules/limits';
import { validateAmount } from '../../src/rules/money';
import { readPitchText } from '../../src/rules/pitchText';

const FORMAT = { locale: 'en-US', currency: 'USD' };
const EMPTY_READING = { otherAmounts: [], notes: [] };

test.each([
  [
    '3 concepts, $450, 2 weeks, $100 deposit',
    { price: '450', days: 14, otherAmounts: [{ amount: '100', label: 'deposit' }] },
  ],
  ['I have 8 years of experience. 1.2k USD, done in ten days', { price: '1200', days: 10 }],
  [
    'From: Fern Studio <hello@fern.example>\nOur quote is 600$ and we need a month.',
    { applicantName: 'Fern Studio', contactNote: 'hello@fern.example', price: '600', days: 30 },
  ],
  [
    'Can do it for 380 dollars in 5-7 days.\nThanks,\nInkwell Signs\n+1 202 555 0143',
    { applicantName: 'Inkwell Signs', contactNote: '+1 202 555 0143', price: '380', days: 7 },
  ],
  [
    'My rate is $40/hour',
    {
      otherAmounts: [{ amount: '40', label: 'per hour' }],
      notes: ['$40 is an hourly rate. Enter the price for the whole job.'],
    },
  ],
  ['Somewhere between $500 and $800', { otherAmounts: [{ amount: '500' }, { amount: '800' }] }],
  [
    '£300, 4 days',
    { days: 4, notes: ['£300 is in GBP and this gig is in USD. Enter the price in USD.'] },
  ],
  [
    'Ready in 8 working days',
    { days: 8, notes: ['These are working days, so allow for weekends.'] },
  ],
  ["Sounds great, let's talk on Monday", {}],
  ['', {}],
])('reads %j', (text, expected) => {
  expect(readPitchText(text, FORMAT)).toEqual({ ...EMPTY_READING, ...expected });
});

test('reads a German amount for a gig in euros', () => {
  const reading = readPitchText('1.250,00 € in 3 weeks', { locale: 'de-DE', currency: 'EUR' });
  expect(reading).toEqual({ ...EMPTY_READING, price: '1250', days: 21 });
});

test('ignores CRLF, non-breaking spaces, emphasis and emoji', () => {
  expect(
    readPitchText('💰 I’d charge *$450*\r\n5\u00a0days.\r\n\r\nThanks,\r\nAna 😊', FORMAT),
  ).toEqual({
    ...EMPTY_READING,
    applicantName: 'Ana',
    price: '450',
    days: 5,
  });
});

test.each([
  '> We have $500 and 10 days. sam@cafe.example',
  'On Jan 4, 2027, Sam <sam@cafe.example> wrote:\nWe have $500 and 10 days.',
  '-----Original Message-----\nWe have $500 and 10 days.',
  'From: Sam <sam@cafe.example>\nWe have $500 and 10 days.',
])('ignores the quoted reply %j', (quotedReply) => {
  const reading = readPitchText(`My fee is $650.\n\n${quotedReply}`, FORMAT);
  expect(reading).toEqual({ ...EMPTY_READING, price: '650' });
});

test('reads a message that exceeds the limit of the message field', () => {
  const text = 'My fee is $650.'.padStart(2600, 'Details follow.\n');
  expect(readPitchText(text, FORMAT).price).toBe('650');
});

test.each([
  ['a megabyte of text', '$1,@ '.repeat(200_000)],
  ['more than 300 numbers', '$1 '.repeat(301)],
])('returns only a note for %s', (_description, text) => {
  expect(readPitchText(text, FORMAT)).toEqual({
    otherAmounts: [],
    notes: [expect.stringContaining('too long')],
  });
});

test('returns only values within the field limits', () => {
  const fragment = constantFrom(
    ...['$', '€', ' USD', 'k', '0', '5', '999999', '.', ',', '-', ' ', '\n', ' days', ' months'],
    ...['From: ', 'Thanks,\n', 'Price: ', `A${'a'.repeat(40)}`, `a@${'b'.repeat(170)}.example`],
  );
  const staysWithinLimits = property(array(fragment, { maxLength: 12 }), (fragments) => {
    const reading = readPitchText(fragments.join(''), FORMAT);
    const { applicantName = '', contactNote = '', price = '0', days = 1 } = reading;
    const amounts = [price, ...reading.otherAmounts.map(({ amount }) => amount)];
    expect(amounts.filter((amount) => validateAmount(amount, 'USD'))).toEqual([]);
    expect(applicantName.length).toBeLessThanOrEqual(LIMITS.personName.max);
    expect(contactNote.length).toBeLessThanOrEqual(LIMITS.contactNote.max);
    expect(days).toBeGreaterThanOrEqual(LIMITS.pitchDays.min);
    expect(days).toBeLessThanOrEqual(LIMITS.pitchDays.max);
  });
  assert(staysWithinLimits, { seed: 1, numRuns: 3000 });
});
