import { Platform, Settings } from 'react-native';

import { parseLocale } from '../rules/locale';

/** Matches the region of `en_US@rg=dezzzz`: English (US) with the Region setting on Germany. */
const REGION_OVERRIDE = /[@;]rg=([a-z]{2})/;

/** Returns the BCP 47 tag of the device, including the iOS region override that Hermes drops. */
export function getDeviceLocale(): string {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  if (Platform.OS !== 'ios') return locale;

  const region = REGION_OVERRIDE.exec(Settings.get('AppleLocale') ?? '')?.[1];
  if (region === undefined) return locale;
  const { language, script } = parseLocale(locale);
  return [language, script, region.toUpperCase()].filter(Boolean).join('-');
}
