import { FieldValue, getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import type { FeedbackPayload } from '@/services/feedback/feedbackSchema';

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/** Creates feedback/{id}. An existing document stays unchanged, which makes retries idempotent. */
export async function storeFeedback({ id, message, category, createdAt }: FeedbackPayload): Promise<void> {
  const document = getFirestore().collection('feedback').doc(id);
  try {
    await document.create({
      message,
      category: category ?? null,
      createdAt,
      receivedAt: FieldValue.serverTimestamp(),
    });
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
  }
}
