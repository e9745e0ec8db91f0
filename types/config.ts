/** A URL is null when the build does not set it. */
export interface AppConfig {
  feedbackUrl: string | null;
  formsUrl: string | null;
  communityUrl: string | null;
}
