/** Lower-case subtags of a BCP 47 tag. */
interface LocaleSubtags {
  language: string;
  script: string | undefined;
  region: string | undefined;
}

const LOCALE_PATTERN = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?(?:-|$)/;

/** Substitute for `Intl.Locale`, which Hermes lacks. */
export function parseLocale(locale: string): LocaleSubtags {
  const [, language = 'en', script, region] = LOCALE_PATTERN.exec(locale.toLowerCase()) ?? [];
  return { language, script, region };
}
