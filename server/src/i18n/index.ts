import {createI18nOptions, type Language} from '@nowish/contract';
import {createInstance} from 'i18next';
import en from './translations/en.json';
import es from './translations/es.json';
import pt from './translations/pt.json';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

/** The regional variant in which each language formats dates. */
export const LOCALES: Record<Language, string> = {en: 'en', es: 'es-419', pt: 'pt-BR'};

export const i18n = createInstance();
void i18n.init(createI18nOptions({en, es, pt}));

export function getTranslator(language: Language): Translator {
  return (key, values) => i18n.t(key, {lng: language, ...values});
}
