import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { ZodError } from 'zod';

import { feedbackSchema, type SuccessReply, type ValidationReply } from '@/services/feedback/feedbackSchema';

import { storeFeedback } from './storeFeedback';

const MAX_BODY_BYTES = 16 * 1024;

type Response = Parameters<HttpsFunction>[1];

function sendValidationReply(response: Response, httpStatus: number, reason: string): void {
  response
    .status(httpStatus)
    .json({ ok: false, error: 'invalid_feedback', reason } satisfies ValidationReply);
}

function describeIssues({ issues }: ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; ');
}

export async function handleFeedbackRequest(request: Request, response: Response): Promise<void> {
  if (request.method !== 'POST') {
    const reason = `method is ${request.method}, expected POST`;
    response.status(405).set('Allow', 'POST').json({ ok: false, error: 'method_not_allowed', reason });
    return;
  }

  // rawBody is undefined for a request without a body.
  const bodyBytes = request.rawBody?.length ?? 0;
  if (bodyBytes > MAX_BODY_BYTES) {
    sendValidationReply(response, 413, `body is ${bodyBytes} bytes, expected at most ${MAX_BODY_BYTES}`);
    return;
  }

  const payload = feedbackSchema.safeParse(request.body);
  if (!payload.success) {
    sendValidationReply(response, 400, describeIssues(payload.error));
    return;
  }

  try {
    await storeFeedback(payload.data);
    response.json({ ok: true } satisfies SuccessReply);
  } catch (error) {
    logger.error(`Storing feedback/${payload.data.id} failed`, error);
    response.status(503).json({ ok: false, error: 'storage_unavailable' });
  }
}
