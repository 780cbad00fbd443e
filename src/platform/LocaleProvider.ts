export interface DeviceLocale {
  /** BCP 47 tags in preference order. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2, upper case. */
  countryCode: string;
  /** An IANA time zone. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface LocaleProvider {
  getLocale: () => DeviceLocale;
}
