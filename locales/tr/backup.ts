import type { backup as english } from '@/locales/en/backup';

export const backup: typeof english = {};
