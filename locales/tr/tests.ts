import type { tests as english } from '@/locales/en/tests';

export const tests: typeof english = {};
