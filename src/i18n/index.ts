// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {contractTranslations, DEFAULT_LANGUAGE, LIMITS, type Language} from '@nowish/contract';
import {createInstance, type i18n as I18n} from 'i18next';
import en from './translations/en.json';
import es from './translations/es.json';
import pt from './translations/pt.json';

const resources = {
  en: {translation: {...contractTranslations.en, ...en}},
  es: {translation: {...contractTranslations.es, ...es}},
  pt: {translation: {...contractTranslations.pt, ...pt}},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show its entities.
    interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
  });
  return i18n;
}
