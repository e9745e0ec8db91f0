import type { workbook as english } from '@/locales/en/workbook';

export const workbook: typeof english = {};
