import type { PdfView } from '@/types/printing';

export const BrowserPdfView: PdfView = () => null;
