import type {DeviceLocale} from '../../src/platform/LocaleProvider';

/** `languageTag` ends with its region. Only the United States gets a 12-hour clock. */
export function createLocale(languageTag: string, timeZone: string): DeviceLocale {
  const countryCode = languageTag.slice(-2);
  return {
    languageTags: [languageTag],
    countryCode,
    timeZone,
    uses24HourClock: countryCode !== 'US',
  };
}
