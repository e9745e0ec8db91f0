import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/locales/formatter';
import type { Language } from '@/types/language';

const formatters: Partial<Record<Language, Formatter>> = {};

export interface Locale extends Formatter {
  t: TFunction;
  language: Language;
}

export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  formatters[language] ??= createFormatter(language);
  return { ...formatters[language], t, language };
}
