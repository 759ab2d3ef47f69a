export function getDeviceLocale(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale;
}
