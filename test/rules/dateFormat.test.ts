/** @jest-environment ./test/support/timeZoneEnvironment.js */
import moment from 'moment';

import { formatAge, formatDate, formatDateTime, formatShortDate } from '../../src/rules/dateFormat';
import { addDays, getLocalDate } from '../../src/rules/dates';

declare function setTimeZone(timeZone: string): void;

const NOW = '2027-01-21T15:00:00.000Z';

beforeEach(() => setTimeZone('America/New_York'));
afterEach(() => jest.restoreAllMocks());

describe('formatDate', () => {
  test.each([
    ['en', 'Mar 15, 2027'],
    ['en-US', 'Mar 15, 2027'],
    ['en-US-u-hc-h23', 'Mar 15, 2027'],
    ['en-GB', '15 Mar 2027'],
    ['en-DE', '15 Mar 2027'],
    ['en-ZA', '15 Mar 2027'],
    ['en-001', '15 Mar 2027'],
    ['zu-ZA', '15 Mar 2027'],
    ['de-DE', '15. März 2027'],
    ['no-NO', '15. mars 2027'],
    ['ja-JP', '2027年3月15日'],
  ])('in %s returns %s', (locale, expected) => {
    expect(formatDate('2027-03-15', locale)).toBe(expected);
  });

  test.each([
    ['en-US', 'en'],
    ['es-419', 'es'],
    ['hy-RU', 'hy-am'],
    ['in-ID', 'id'],
    ['iw-IL', 'he'],
    ['pt-BR', 'pt-br'],
    ['sr-Latn-RS', 'sr'],
    ['sr-RS', 'sr-cyrl'],
    ['und', 'en'],
    ['zh', 'zh-cn'],
    ['zh-Hans-HK', 'zh-cn'],
    ['zh-Hant', 'zh-tw'],
  ])('for %s passes moment only the loaded locale %s', (locale, expected) => {
    const localeSpy = jest.spyOn(moment.fn, 'locale');
    formatDate('2027-03-15', locale);
    expect(localeSpy.mock.calls).toEqual([[expected]]);
  });

  test('isolates a right-to-left date', () => {
    expect(formatDate('2027-03-15', 'ar-EG')).toBe('\u200e\u2068١٥ مارس ٢٠٢٧\u2069');
  });

  test('shows a date selected in New York as the same day in Auckland', () => {
    const deadline = getLocalDate(new Date(2027, 2, 15, 22).toISOString());
    setTimeZone('Pacific/Auckland');
    expect(formatDate(deadline, 'en-NZ')).toBe('15 Mar 2027');
  });

  test('in Arabic leaves stored dates in ASCII digits', () => {
    formatDate('2027-03-15', 'ar');
    expect(addDays(getLocalDate(NOW), 1)).toBe('2027-01-22');
  });
});

describe('formatShortDate', () => {
  test.each([
    ['en-US', 'Jan 21'],
    ['en-GB', '21 Jan'],
    ['de-DE', '21. Jan.'],
    ['es-ES', '21 de ene.'],
    ['hu-HU', 'jan. 21.'],
    ['ja-JP', '1月21日'],
    ['ru-RU', '21 янв.'],
  ])('in %s omits the current year: %s', (locale, expected) => {
    expect(formatShortDate('2027-01-21', { locale, now: NOW })).toBe(expected);
  });

  test('includes any other year', () => {
    expect(formatShortDate('2026-12-30', { locale: 'en-US', now: NOW })).toBe('Dec 30, 2026');
  });

  test('takes the current year from local time', () => {
    const now = '2027-01-01T02:00:00.000Z';
    expect(formatShortDate('2026-12-30', { locale: 'en-US', now })).toBe('Dec 30');
  });
});

test.each([
  ['America/New_York', 'en-US', 'Jan 21, 2027 10:00 AM'],
  ['Pacific/Auckland', 'en-GB', '22 Jan 2027 04:00'],
])('formatDateTime in %s and %s returns %s', (timeZone, locale, expected) => {
  setTimeZone(timeZone);
  expect(formatDateTime(NOW, locale)).toBe(expected);
});

test.each([
  ['2027-01-21T05:00:00.000Z', 'today'],
  ['2027-01-21T04:59:00.000Z', 'yesterday'],
  ['2027-01-18T20:00:00.000Z', '3 days ago'],
  ['2027-01-15T15:00:00.000Z', '6 days ago'],
  ['2027-01-14T15:00:00.000Z', 'on Jan 14'],
  ['2027-01-25T15:00:00.000Z', 'on Jan 25'],
])('formatAge counts local calendar days: %s is "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp, { locale: 'en-US', now: NOW })).toBe(expected);
});
