import moment from 'moment';

import type { CalendarDate, Timestamp } from './records';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIMESTAMP = /^\d{4}-(?:0[1-9]|1[0-2])-(\d\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const MIN_DAYS_IN_MONTH = 28;

export function isCalendarDate(text: string): boolean {
  return isTimestamp(`${text}T00:00:00.000Z`);
}

/** Accepts only the output of `toISOString` with a four-digit year, which sorts as a string. */
export function isTimestamp(text: string): boolean {
  const day = Number(TIMESTAMP.exec(text)?.[1] ?? 0);
  // Parsing and formatting every timestamp would take half the time of an import.
  if (day <= MIN_DAYS_IN_MONTH) return day > 0;
  // `toJSON` equals `toISOString` but returns null for an invalid date instead of throwing.
  return new Date(text).toJSON() === text;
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
