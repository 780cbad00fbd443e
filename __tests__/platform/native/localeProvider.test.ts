import {localeProvider} from '../../../src/platform/native/localeProvider';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageTag: 'pt-BR', countryCode: 'BR'},
    {languageTag: 'en-US', countryCode: 'US'},
  ],
  getCountry: () => 'UY',
  getTimeZone: () => 'America/Montevideo',
  uses24HourClock: () => true,
}));

it('returns the languages in preference order, and the region rather than their country', () => {
  expect(localeProvider.getLocale()).toEqual({
    languageTags: ['pt-BR', 'en-US'],
    countryCode: 'UY',
    timeZone: 'America/Montevideo',
    uses24HourClock: true,
  });
});
