import { randomUUID } from 'node:crypto';

import type { FeedbackPayload } from '@/services/feedback/feedbackSchema';

export function createFeedbackPayload(overrides: object = {}): FeedbackPayload {
  return {
    id: randomUUID(),
    message: 'Lütfen 50 soruluk bir form ekleyin.',
    category: 'idea',
    createdAt: '2026-03-02T09:30:00.000Z',
    ...overrides,
  };
}
