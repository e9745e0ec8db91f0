import { requestWithTimeout } from '@/services/requestWithTimeout';

import { type FeedbackPayload, successReplySchema, validationReplySchema } from './feedbackSchema';

const FEEDBACK_TIMEOUT_MS = 10_000;
const VALIDATION_STATUSES = [400, 413];

export type FeedbackOutcome =
  | { status: 'sent' }
  /** A repeat of this payload cannot succeed. reason is the server's, in English. */
  | { status: 'rejected'; reason: string }
  | { status: 'retry' };

export type FeedbackFetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'json'>>;

function classifyReply(httpStatus: number, body: unknown): FeedbackOutcome {
  if (httpStatus === 200 && successReplySchema.safeParse(body).success) return { status: 'sent' };
  const validationReply = validationReplySchema.safeParse(body);
  if (VALIDATION_STATUSES.includes(httpStatus) && validationReply.success) {
    return { status: 'rejected', reason: validationReply.data.reason };
  }
  return { status: 'retry' };
}

/** Never throws. A retry is safe, because the server stores each payload.id once. */
export async function postFeedback(
  fetchFunction: FeedbackFetch,
  url: string,
  { id, message, category, createdAt }: FeedbackPayload,
): Promise<FeedbackOutcome> {
  try {
    return await requestWithTimeout(FEEDBACK_TIMEOUT_MS, async (signal) => {
      const response = await fetchFunction(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        // The server refuses unknown fields, and the caller's object may have more than these.
        body: JSON.stringify({ id, message, category, createdAt }),
        signal,
      });
      return classifyReply(response.status, await response.json());
    });
  } catch {
    // A network failure, the timeout, or a body that is not JSON.
    return { status: 'retry' };
  }
}
