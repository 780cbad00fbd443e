import {z} from 'zod';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first supported language among BCP 47 `languageTags`, which are in preference order. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const primarySubtag = languageTag.trim().toLowerCase().split(/[-_;]/)[0];
    const language = LANGUAGES.find(candidate => candidate === primarySubtag);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
