import moment, { type Moment } from 'moment';
import 'moment/min/locales';

import { parseLocale } from './locale';
import type { CalendarDate, Timestamp } from './records';

// Defining a locale makes it the global one, and some locales format with non-ASCII digits.
moment.locale('en');

/** Lower-case BCP 47 tags for which moment uses another name. */
const MOMENT_LOCALE_ALIASES: Record<string, string> = {
  in: 'id',
  iw: 'he',
  no: 'nb',
  sr: 'sr-cyrl',
  'sr-latn': 'sr',
  uz: 'uz-latn',
  'uz-cyrl': 'uz',
  'zh-hans': 'zh-cn',
  'zh-hant': 'zh-tw',
};

/** Regions that use the month-first order of moment's `en`. */
const MONTH_FIRST_REGIONS = ['us', 'as', 'gu', 'mh', 'mp', 'ph', 'pr', 'um', 'vi'];

const momentLocaleCache = new Map<string, string>();

/** Returns only loaded names: for any other, moment calls `require`, which is fatal under Metro. */
function resolveMomentLocale(locale: string): string {
  const { language, script, region } = parseLocale(locale);
  const loadedNames = moment.locales();
  const tags = [script, region].filter(Boolean).map((subtag) => `${language}-${subtag}`);
  const candidates = [...tags, language].map((tag) => MOMENT_LOCALE_ALIASES[tag] ?? tag);
  const match =
    candidates.find((name) => loadedNames.includes(name)) ??
    loadedNames.find((name) => name.startsWith(`${language}-`));
  if (match !== undefined && match !== 'en') return match;
  return region === undefined || MONTH_FIRST_REGIONS.includes(region) ? 'en' : 'en-gb';
}

/** Returns `value` in local time and in the BCP 47 `locale`. Use the result only for display. */
export function createLocalizedMoment(value: CalendarDate | Timestamp, locale: string): Moment {
  let momentLocale = momentLocaleCache.get(locale);
  if (momentLocale === undefined) {
    momentLocale = resolveMomentLocale(locale);
    momentLocaleCache.set(locale, momentLocale);
  }
  return moment(value, moment.ISO_8601).locale(momentLocale);
}
