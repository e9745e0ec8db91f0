import type { AppConfig } from '@/types/config';

type Environment = Record<string, string | undefined>;

function parseUrl(environment: Environment, variableName: string): URL | null {
  const value = environment[variableName]?.trim();
  if (!value) return null;
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:') throw new Error(`${variableName} is "${value}", expected an https URL`);
  return url;
}

/** Throws for a variable that is set but is not an https URL. formsUrl always ends with a slash. */
export function parseAppConfig(environment: Environment): AppConfig {
  const formsUrl = parseUrl(environment, 'EXPO_PUBLIC_FORMS_URL');
  return {
    feedbackUrl: parseUrl(environment, 'EXPO_PUBLIC_FEEDBACK_URL')?.href ?? null,
    formsUrl: formsUrl && formsUrl.origin + formsUrl.pathname.replace(/\/?$/, '/'),
    communityUrl: parseUrl(environment, 'EXPO_PUBLIC_COMMUNITY_URL')?.href ?? null,
  };
}
