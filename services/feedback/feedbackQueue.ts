import { ValidationError } from '@/services/validation';
import type { Database } from '@/types/database';
import type { StorageContext } from '@/types/dependencies';

import { type FEEDBACK_CATEGORIES, feedbackSchema } from './feedbackSchema';

export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export interface FeedbackItem {
  id: string;
  message: string;
  category: FeedbackCategory | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  status: 'queued' | 'sent' | 'failed';
  /** The server's reason, when status is `failed`. */
  failureReason: string | null;
}

const SELECT_ITEMS = `SELECT id, message, category, created_at AS createdAt, status, failure_reason AS failureReason
  FROM feedback_items`;

export function isValidFeedbackMessage(message: string): boolean {
  return feedbackSchema.shape.message.safeParse(message).success;
}

/** Stores the message as queued. FeedbackSender sends it. */
export function queueFeedback(
  { database, createId, clock }: StorageContext,
  { message, category }: Pick<FeedbackItem, 'message' | 'category'>,
): void {
  if (!isValidFeedbackMessage(message)) {
    throw new ValidationError('feedbackLengthInvalid', `message.length is ${message.length}`);
  }
  database.run(
    `INSERT INTO feedback_items (id, message, category, created_at, status) VALUES (?, ?, ?, ?, 'queued')`,
    [createId(), message.trim(), category, clock.now()],
  );
}

/** Newest first. */
export function listFeedbackItems(database: Database): FeedbackItem[] {
  return database.getAll(`${SELECT_ITEMS} ORDER BY rowid DESC`);
}

export function getOldestQueuedItem(database: Database): FeedbackItem | null {
  return database.getFirst(`${SELECT_ITEMS} WHERE status = 'queued' ORDER BY rowid LIMIT 1`);
}

export function updateFeedbackStatus(
  database: Database,
  { id, status, failureReason }: Pick<FeedbackItem, 'id' | 'status' | 'failureReason'>,
): void {
  database.run('UPDATE feedback_items SET status = ?, failure_reason = ? WHERE id = ?', [
    status,
    failureReason,
    id,
  ]);
}
