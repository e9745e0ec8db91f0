import type { Printer } from '@/types/printing';

export const printer: Printer = { printPdf: () => Promise.reject(new Error('printPdf is not available')) };
