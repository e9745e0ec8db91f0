import type { printedForm as english } from '@/locales/en/printedForm';

export const printedForm: typeof english = {};
