import moment from 'moment';

import type { CalendarDate, Timestamp } from './records';

const DATE_FORMAT = 'YYYY-MM-DD';
/** Days 1 to 28 exist in every month, so a match is valid without being parsed. */
const TIMESTAMP_UP_TO_DAY_28 =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const FOUR_DIGIT_YEAR = /^\d{4}-/;

export function isCalendarDate(text: string): boolean {
  return isTimestamp(`${text}T00:00:00.000Z`);
}

/** Accepts only the output of `toISOString` with a four-digit year, which sorts as a string. */
export function isTimestamp(text: string): boolean {
  if (TIMESTAMP_UP_TO_DAY_28.test(text)) return true;
  // `toJSON` equals `toISOString` but returns null for an invalid date instead of throwing.
  return FOUR_DIGIT_YEAR.test(text) && new Date(text).toJSON() === text;
}

/** Returns the date of `timestamp` in the time zone of the device. */
export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return moment(new Date(timestamp)).format(DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

/** Adds elapsed hours, regardless of daylight saving transitions. */
export function addHours(timestamp: Timestamp, hourCount: number): Timestamp {
  return moment(new Date(timestamp)).add(hourCount, 'hours').toISOString();
}

/** Returns the start of `hour` (0 to 23) on `date` in the time zone of the device. */
export function getLocalTimestamp(date: CalendarDate, hour: number): Timestamp {
  return moment(date, DATE_FORMAT).hour(hour).toISOString();
}

/** Moves `timestamp` to `date` and keeps its local time of day. */
export function replaceLocalDate(timestamp: Timestamp, date: CalendarDate): Timestamp {
  const dayCount = countDaysBetween(getLocalDate(timestamp), date);
  return moment(new Date(timestamp)).add(dayCount, 'days').toISOString();
}
