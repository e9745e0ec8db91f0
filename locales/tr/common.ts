import type { common as english } from '@/locales/en/common';

export const common: typeof english = {};
