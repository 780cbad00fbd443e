import {getCountry, getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {LocaleProvider} from '../LocaleProvider';

export const localeProvider: LocaleProvider = {
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    countryCode: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
