import type { AppConfig } from '@/types/config';

import { parseAppConfig } from './parseAppConfig';

/** Expo inlines each variable at build time, and only when it is written out in full. */
export function readAppConfig(): AppConfig {
  return parseAppConfig({
    EXPO_PUBLIC_FEEDBACK_URL: process.env.EXPO_PUBLIC_FEEDBACK_URL,
    EXPO_PUBLIC_FORMS_URL: process.env.EXPO_PUBLIC_FORMS_URL,
    EXPO_PUBLIC_COMMUNITY_URL: process.env.EXPO_PUBLIC_COMMUNITY_URL,
  });
}
