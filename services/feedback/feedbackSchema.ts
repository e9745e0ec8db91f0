// The request and the replies of submitFeedback. The app and the Cloud Function both import this file.
import { z } from 'zod';

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;

export const feedbackSchema = z.strictObject({
  id: z.uuid(),
  message: z.string().trim().min(MIN_FEEDBACK_LENGTH).max(MAX_FEEDBACK_LENGTH),
  category: z.enum(FEEDBACK_CATEGORIES).nullish(),
  createdAt: z.iso.datetime(),
});

export const successReplySchema = z.object({ ok: z.literal(true) });

/** `error` distinguishes this reply from a 4xx that a proxy or a captive portal sends. */
export const validationReplySchema = z.object({
  ok: z.literal(false),
  error: z.literal('invalid_feedback'),
  reason: z.string(),
});

export type FeedbackPayload = z.infer<typeof feedbackSchema>;
export type SuccessReply = z.infer<typeof successReplySchema>;
export type ValidationReply = z.infer<typeof validationReplySchema>;
