import type { feedback as english } from '@/locales/en/feedback';

export const feedback: typeof english = {};
