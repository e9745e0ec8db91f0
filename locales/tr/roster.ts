import type { roster as english } from '@/locales/en/roster';

export const roster: typeof english = {};
