import { useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewProps } from '@/types/printing';

import { createPdfPage, PAGE_MESSAGES } from './createPdfPage';

interface PdfPage {
  /** null until pdf.js is loaded. */
  html: string | null;
  handleMessage(message: string): void;
}

export function usePdfPage({ pdfBytes, onLoad, onError }: PdfViewProps): PdfPage {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    createPdfPage(pdfBytes).then(setHtml, () => reportError());
  }, [pdfBytes]);

  return { html, handleMessage: (message) => (message === PAGE_MESSAGES.loaded ? onLoad() : onError()) };
}
