import {contractTranslations, DEFAULT_LANGUAGE, LIMITS, type Language} from '@nowish/contract';
import {createInstance} from 'i18next';
import en from './translations/en.json';
import es from './translations/es.json';
import pt from './translations/pt.json';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

export const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {
    en: {translation: {...contractTranslations.en, ...en}},
    es: {translation: {...contractTranslations.es, ...es}},
    pt: {translation: {...contractTranslations.pt, ...pt}},
  },
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are plain text. The mail and page templates escape them.
  interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
});

export function getTranslator(language: Language): Translator {
  return (key, values) => i18n.t(key, {...values, lng: language});
}
