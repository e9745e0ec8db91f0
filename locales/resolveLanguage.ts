import { type Language, LANGUAGES } from '@/types/language';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the chosen language, or for `system` the first of deviceLanguageCodes that the app has. */
export function resolveLanguage(setting: Language | 'system', deviceLanguageCodes: string[]): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? 'en';
}
