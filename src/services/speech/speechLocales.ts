const DEFAULT_LOCALE = 'en-US';

/**
 * Returns BCP 47 tags in order of preference. Sorting reads English only, and an
 * English phone is most likely to have the on-device model of its own region.
 */
export function listSpeechLocales(deviceLocale: string): string[] {
  const regionalLocale = deviceLocale.match(/^en-[A-Z]{2}\b/)?.[0];
  return regionalLocale && regionalLocale !== DEFAULT_LOCALE
    ? [regionalLocale, DEFAULT_LOCALE]
    : [DEFAULT_LOCALE];
}
