import type { recovery as english } from '@/locales/en/recovery';

export const recovery: typeof english = {};
