import type { review as english } from '@/locales/en/review';

export const review: typeof english = {};
