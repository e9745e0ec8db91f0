import type { FormPdfOptions } from '@/services/forms/createFormPdf';

import { useAppContext } from './useAppContext';
import { useLocale } from './useLocale';
import { waitForPaint } from './waitForPaint';

type CreateFormPdf = (options: Omit<FormPdfOptions, 'language' | 'fonts'>) => Promise<Uint8Array>;

/** Loading pdf-lib and drawing block the JS thread, so the returned function lets the caller's busy state paint first. */
export function useCreateFormPdf(): CreateFormPdf {
  const { loadFormFonts } = useAppContext();
  const { language } = useLocale();
  return async (options) => {
    const [fonts] = await Promise.all([loadFormFonts(), waitForPaint()]);
    const { createFormPdf } = await import('@/services/forms/createFormPdf');
    return createFormPdf({ ...options, language, fonts });
  };
}
