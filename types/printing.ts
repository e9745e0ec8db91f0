import type { ComponentType } from 'react';

export interface Printer {
  /** Opens the print dialog. Resolves also when the user cancels. */
  printPdf(pdfBytes: Uint8Array): Promise<void>;
}

export interface PdfViewProps {
  pdfBytes: Uint8Array;
  onError(): void;
}

export type PdfView = ComponentType<PdfViewProps>;
