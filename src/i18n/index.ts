// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createI18nOptions, type ContractTranslations, type Language} from '@nowish/contract';
import {createInstance, type i18n as I18n} from 'i18next';
import en from './translations/en.json';
import es from './translations/es.json';
import pt from './translations/pt.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: ContractTranslations & typeof en};
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({...createI18nOptions({en, es, pt}), lng: language});
  return i18n;
}
