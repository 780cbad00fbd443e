import type {i18n as I18n, TFunction} from 'i18next';
import {createContext, use} from 'react';

interface Translation {
  t: TFunction;
  i18n: I18n;
}

export const TranslationContext = createContext<Translation | null>(null);

/** Shares one result of react-i18next's hook, which copies the i18n instance on each mount. */
export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('useTranslation requires a TranslationProvider ancestor');
  return translation;
}
