import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/types/language';

import * as english from './en';
import * as turkish from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance({
  resources: { en: { translation: { ...english } }, tr: { translation: { ...turkish } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Output goes to native text, PDFs and spreadsheet cells, none of which interpret HTML.
  interpolation: { escapeValue: false },
});
void i18n.init();

/** For text outside React, such as printed forms and exported workbooks. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
