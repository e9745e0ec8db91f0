import type { answerKey as english } from '@/locales/en/answerKey';

export const answerKey: typeof english = {};
