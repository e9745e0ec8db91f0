import type { PdfView } from '@/types/printing';

export const PhonePdfView: PdfView = () => null;
