import { Platform, Settings } from 'react-native';

import { getDeviceLocale } from '../../src/device/locale';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));

function mockLocales(intlLocale: string, appleLocale: string | undefined) {
  const format = new Intl.DateTimeFormat(intlLocale);
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(format);
  jest.mocked(Settings.get).mockImplementation((key) => ({ AppleLocale: appleLocale })[key]);
}

afterEach(() => jest.restoreAllMocks());

test.each(['de_DE', undefined])('returns the Intl locale when AppleLocale is %s', (appleLocale) => {
  mockLocales('de-DE', appleLocale);

  expect(getDeviceLocale()).toBe('de-DE');
});

test.each([
  ['en_US@rg=dezzzz', 'en-US', 'en-DE'],
  ['en_GB@calendar=gregorian;rg=inzzzz', 'en-GB', 'en-IN'],
  ['zh-Hant_TW@rg=uszzzz', 'zh-Hant-TW', 'zh-hant-US'],
])('applies the region override of %s, only on iOS', (appleLocale, intlLocale, expected) => {
  mockLocales(intlLocale, appleLocale);

  expect(getDeviceLocale()).toBe(Platform.select({ ios: expected, android: intlLocale }));
});
