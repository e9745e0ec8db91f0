import type { AppConfig } from '@/types/config';

export const FORMS_WEBSITE_PORT = 8090;

/** The servers that `npm run dev` starts on loopback. The forms page also stands in for the community group. */
export const DEV_CONFIG = {
  feedbackUrl: 'http://127.0.0.1:5001/demo-fourmark/europe-west1/submitFeedback',
  formsUrl: `http://127.0.0.1:${FORMS_WEBSITE_PORT}/`,
  communityUrl: `http://127.0.0.1:${FORMS_WEBSITE_PORT}/index.html`,
} satisfies AppConfig;
