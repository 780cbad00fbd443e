import {
  contractTranslations,
  DEFAULT_LANGUAGE,
  LIMITS,
  resolveLanguage,
  type Language,
} from '@nowish/contract';
import {createInstance} from 'i18next';
import serverChat from './translations/en/server-chat.json';
import serverCore from './translations/en/server-core.json';
import serverPeople from './translations/en/server-people.json';

export type Translator = (key: string, values?: Record<string, unknown>) => string;

export const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {},
  fallbackLng: DEFAULT_LANGUAGE,
  // Translations are plain text. The mail and page templates escape them.
  interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
});
for (const fragment of [contractTranslations.en, serverCore, serverChat, serverPeople]) {
  i18n.addResourceBundle('en', 'translation', fragment, true);
}

export function getTranslator(language: Language): Translator {
  return (key, values) => i18n.t(key, {...values, lng: language});
}

export function parseAcceptLanguage(header: string | undefined): Language {
  return resolveLanguage(header?.split(',') ?? []);
}
