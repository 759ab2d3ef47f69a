import { isolateRightToLeft } from './bidi';
import { countDaysBetween, getLocalDate } from './dates';
import { createLocalizedMoment } from './localizedMoment';
import type { CalendarDate, Timestamp } from './records';

export interface RelativeDateFormat {
  /** BCP 47 tag. */
  locale: string;
  now: Timestamp;
}

const MAX_RELATIVE_DAY_COUNT = 6;

/** The year token of a moment format with its literals, as in `YYYY年M月D日` and `MMM D, YYYY`. */
const LEADING_YEAR = /^YYYY[^MD]*/;
const TRAILING_YEAR = /(?:,| \[[^\]]*\])? YYYY.*$/;

/** Returns the medium date with its year, such as `Jan 21, 2027`. */
export function formatDate(date: CalendarDate, locale: string): string {
  return isolateRightToLeft(createLocalizedMoment(date, locale).format('ll'));
}

/** Like `formatDate`, but omits the year when it is the local year of `now`. */
export function formatShortDate(date: CalendarDate, { locale, now }: RelativeDateFormat): string {
  const localizedDate = createLocalizedMoment(date, locale);
  if (!localizedDate.isSame(new Date(now), 'year')) return formatDate(date, locale);
  // moment has no localized format without a year.
  const dateFormat = localizedDate.localeData().longDateFormat('ll');
  const shortFormat = dateFormat.replace(LEADING_YEAR, '').replace(TRAILING_YEAR, '');
  return isolateRightToLeft(localizedDate.format(shortFormat));
}

/** Returns the medium date and the local time, such as `Jan 21, 2027 2:30 PM`. */
export function formatDateTime(timestamp: Timestamp, locale: string): string {
  return isolateRightToLeft(createLocalizedMoment(timestamp, locale).format('lll'));
}

/** Returns `today`, `yesterday`, `3 days ago` or `on Jan 21`, by local calendar days. */
export function formatAge(timestamp: Timestamp, format: RelativeDateFormat): string {
  const date = getLocalDate(timestamp);
  const dayCount = countDaysBetween(date, getLocalDate(format.now));
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT) return `${dayCount} days ago`;
  return `on ${formatShortDate(date, format)}`;
}
