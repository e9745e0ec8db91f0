import type { AppContext } from '@/types/dependencies';

import { getOldestQueuedItem, updateFeedbackStatus } from './feedbackQueue';
import { postFeedback } from './postFeedback';

/** Sends the queued items, oldest first, and stops at the first one that needs a retry. */
export type FeedbackSender = () => Promise<void>;

export function createFeedbackSender({
  database,
  network,
  config: { feedbackUrl },
}: Pick<AppContext, 'database' | 'network' | 'config'>): FeedbackSender {
  async function sendQueuedItems(): Promise<void> {
    if (!feedbackUrl) return;
    for (let item = getOldestQueuedItem(database); item; item = getOldestQueuedItem(database)) {
      const payload = { ...item, createdAt: new Date(item.createdAt).toISOString() };
      const outcome = await postFeedback(network.fetch, feedbackUrl, payload);
      if (outcome.status === 'retry') return;
      updateFeedbackStatus(
        database,
        outcome.status === 'sent'
          ? { id: item.id, status: 'sent', failureReason: null }
          : { id: item.id, status: 'failed', failureReason: outcome.reason },
      );
    }
  }

  // Each run starts after the previous one, so that at most one request is in flight.
  let lastRun = Promise.resolve();
  return () => {
    // When a status cannot be stored the item stays queued, and the server ignores its repeated id.
    lastRun = lastRun.then(sendQueuedItems).catch(() => undefined);
    return lastRun;
  };
}
