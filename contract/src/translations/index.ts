import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '../languages';
import {LIMITS} from '../limits';
import en from './en.json';
import es from './es.json';
import pt from './pt.json';

/** Error and validation messages. */
export type ContractTranslations = typeof en;

interface I18nOptions {
  resources: Record<string, {translation: object}>;
  fallbackLng: Language;
  initAsync: boolean;
  interpolation: {escapeValue: boolean; defaultVariables: object};
}

const CONTRACT_TRANSLATIONS: Record<Language, ContractTranslations> = {en, es, pt};

/** Returns the i18next options of the app or the server, which adds its own `translations`. */
export function createI18nOptions(translations: Record<Language, object>): I18nOptions {
  return {
    resources: Object.fromEntries(
      LANGUAGES.map(language => [
        language,
        {translation: {...CONTRACT_TRANSLATIONS[language], ...translations[language]}},
      ]),
    ),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Translations are plain text, which the mail and page templates escape themselves.
    interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
  };
}
