import type { forms as english } from '@/locales/en/forms';

export const forms: typeof english = {};
