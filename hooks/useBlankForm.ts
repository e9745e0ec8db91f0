import { useState } from 'react';

import { downloadPdf } from '@/services/forms/downloadPdf';
import { getFormFileName } from '@/services/forms/formFileName';
import { readStoredForm, storeForm } from '@/services/forms/storedForms';
import type { FormsPerPage, FormTemplate } from '@/types/forms';

import { useAppContext } from './useAppContext';
import { useCreateFormPdf } from './useCreateFormPdf';
import { useLocale } from './useLocale';

export type FormProgress = { step: 'downloading'; ratio: number } | { step: 'creating' };

/**
 * `storage` is the stored copy, or `website` without one. `website` is a download, or `phone` without
 * config.formsUrl. `phone` draws the PDF.
 */
export type FormSource = 'storage' | 'website' | 'phone';

export interface BlankForm {
  fileName: string;
  /** null unless a download or a drawing is under way. */
  progress: FormProgress | null;
  /** Stores what it downloads or draws. Rejects with DownloadError or StorageFullError. */
  loadPdf(source: FormSource): Promise<Uint8Array>;
}

export function useBlankForm(template: FormTemplate, formsPerPage: FormsPerPage): BlankForm {
  const appContext = useAppContext();
  const { language } = useLocale();
  const createFormPdf = useCreateFormPdf();
  const [progress, setProgress] = useState<FormProgress | null>(null);
  const fileName = getFormFileName(template.id, language, formsPerPage);

  function obtainPdf(source: FormSource): Promise<Uint8Array> {
    const { config, network } = appContext;
    if (source === 'phone' || config.formsUrl === null) {
      setProgress({ step: 'creating' });
      return createFormPdf({ template, formsPerPage });
    }
    const showRatio = (ratio: number): void => setProgress({ step: 'downloading', ratio });
    showRatio(0);
    return downloadPdf(network.fetch, config.formsUrl + fileName, showRatio);
  }

  async function loadPdf(source: FormSource): Promise<Uint8Array> {
    const storedBytes = source === 'storage' ? await readStoredForm(appContext, fileName) : null;
    if (storedBytes) return storedBytes;
    try {
      const pdfBytes = await obtainPdf(source);
      await storeForm(appContext, fileName, pdfBytes);
      return pdfBytes;
    } finally {
      setProgress(null);
    }
  }

  return { fileName, progress, loadPdf };
}
