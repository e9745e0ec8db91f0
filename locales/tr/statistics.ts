import type { statistics as english } from '@/locales/en/statistics';

export const statistics: typeof english = {};
