import type { rosterImport as english } from '@/locales/en/rosterImport';

export const rosterImport: typeof english = {};
