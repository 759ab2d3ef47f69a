/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  addDays,
  addHours,
  countDaysBetween,
  getLocalDate,
  getLocalTimestamp,
  isCalendarDate,
  isTimestamp,
  replaceLocalDate,
} from '../../src/rules/dates';

declare function setTimeZone(timeZone: string): void;

describe('isCalendarDate', () => {
  test.each(['2027-03-15', '2028-02-29'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  test.each(['', '2027-02-29', '2027-13-01', '2027-3-5', '15/03/2027', '٢٠٢٧-٠٣-١٥'])(
    'rejects %j',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe('isTimestamp', () => {
  test.each(['2027-03-15T09:30:00.000Z', '2027-03-31T23:59:59.999Z', '2028-02-29T00:00:00.000Z'])(
    'accepts %s',
    (text) => {
      expect(isTimestamp(text)).toBe(true);
    },
  );

  test.each([
    '2027-03-15',
    '2027-03-15T09:30:00Z',
    '2027-03-15T09:30:00.000+01:00',
    '2027-02-29T09:30:00.000Z',
    '2027-03-15T24:00:00.000Z',
    '2027-03-15T09:60:00.000Z',
    '2027-03-15T09:30:60.000Z',
    '2027-00-15T09:30:00.000Z',
    '2027-03-00T09:30:00.000Z',
    '2027-03-32T09:30:00.000Z',
    '2027-04-31T09:30:00.000Z',
    '+012027-03-15T09:30:00.000Z',
  ])('rejects %s', (text) => {
    expect(isTimestamp(text)).toBe(false);
  });
});

describe.each(['America/New_York', 'America/Santiago', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-11-01', 14, '2027-11-15'],
    ['2027-09-04', 1, '2027-09-05'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test.each([
    ['2027-03-14', '2027-03-17', 3],
    ['2027-09-05', '2027-09-27', 22],
    ['2027-03-17', '2027-03-14', -3],
    ['2027-03-14', '2027-03-14', 0],
  ])('countDaysBetween(%s, %s) is %i', (from, to, expected) => {
    expect(countDaysBetween(from, to)).toBe(expected);
  });

  test('getLocalDate inverts getLocalTimestamp at midnight on every day of a year', () => {
    const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
    expect(dates.map((date) => getLocalDate(getLocalTimestamp(date, 0)))).toEqual(dates);
  });
});

test.each([
  ['America/New_York', '2027-03-15T02:00:00.000Z', '2027-03-14'],
  ['Pacific/Auckland', '2027-03-15T12:00:00.000Z', '2027-03-16'],
])('getLocalDate in %s maps %s to %s', (timeZone, timestamp, expected) => {
  setTimeZone(timeZone);
  expect(getLocalDate(timestamp)).toBe(expected);
});

test.each([
  ['America/New_York', '2027-03-13', '2027-03-13T14:00:00.000Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T13:00:00.000Z'],
  ['Asia/Kathmandu', '2027-03-14', '2027-03-14T03:15:00.000Z'],
  ['Pacific/Auckland', '2027-03-14', '2027-03-13T20:00:00.000Z'],
])('getLocalTimestamp in %s maps 09:00 on %s to %s', (timeZone, date, expected) => {
  setTimeZone(timeZone);
  expect(getLocalTimestamp(date, 9)).toBe(expected);
});

test('addHours adds elapsed time across a daylight saving transition', () => {
  setTimeZone('America/New_York');
  expect(addHours('2027-03-13T14:00:00.000Z', 48)).toBe('2027-03-15T14:00:00.000Z');
});

test.each([
  ['America/New_York', '2027-03-16T02:30:15.250Z', '2027-03-10', '2027-03-11T03:30:15.250Z'],
  ['Pacific/Auckland', '2027-04-05T20:00:00.000Z', '2027-04-01', '2027-03-31T19:00:00.000Z'],
])(
  'replaceLocalDate in %s keeps the local time across an offset change',
  (timeZone, timestamp, date, expected) => {
    setTimeZone(timeZone);
    expect(replaceLocalDate(timestamp, date)).toBe(expected);
  },
);
