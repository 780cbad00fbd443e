// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {contractTranslations, DEFAULT_LANGUAGE, LIMITS, type Language} from '@nowish/contract';
import {createInstance, type i18n as I18n} from 'i18next';
import chat from './translations/en/chat.json';
import explore from './translations/en/explore.json';
import lead from './translations/en/lead.json';
import planning from './translations/en/planning.json';
import ui from './translations/en/ui.json';

const resources = {
  en: {translation: {...contractTranslations.en, ...lead, ...ui, ...explore, ...planning, ...chat}},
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
