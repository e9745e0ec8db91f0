import type { results as english } from '@/locales/en/results';

export const results: typeof english = {};
