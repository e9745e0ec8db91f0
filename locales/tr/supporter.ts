import type { supporter as english } from '@/locales/en/supporter';

export const supporter: typeof english = {};
