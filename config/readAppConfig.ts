import type { AppConfig } from '@/types/config';

export function readAppConfig(): AppConfig {
  return {
    feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL ?? null,
    formsUrl: process.env.EXPO_PUBLIC_FORMS_URL ?? null,
    communityUrl: process.env.EXPO_PUBLIC_COMMUNITY_URL ?? null,
  };
}
