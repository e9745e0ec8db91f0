import type { ComponentType } from 'react';

export interface Printer {
  /** Opens the print dialog, with fileName as the job's name. Resolves also when the user cancels. */
  printPdf(pdfBytes: Uint8Array, fileName: string): Promise<void>;
}

export interface PdfViewProps {
  pdfBytes: Uint8Array;
  /** Describes the document to a screen reader. */
  label: string;
  /** Called once all pages are drawn. */
  onLoad(): void;
  onError(): void;
}

export type PdfView = ComponentType<PdfViewProps>;
