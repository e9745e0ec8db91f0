import { createNodeStorage } from '@/scripts/support/createNodeStorage';

import { createFeedbackSender } from '../createFeedbackSender';
import { listFeedbackItems, queueFeedback } from '../feedbackQueue';

const createReply = (status, body) => ({ status, json: async () => body });
const SUCCESS_REPLY = createReply(200, { ok: true });
const VALIDATION_REPLY = createReply(400, {
  ok: false,
  error: 'invalid_feedback',
  reason: 'message is too short',
});

async function createQueue(messages, fetch, feedbackUrl = 'https://example.org/feedback') {
  const storage = await createNodeStorage();
  messages.forEach((message) => queueFeedback(storage, { message, category: null }));
  return {
    sendFeedback: createFeedbackSender({ ...storage, network: { fetch }, config: { feedbackUrl } }),
    listItems: () => listFeedbackItems(storage.database).reverse(),
  };
}

test.each([9, 2001])('queueFeedback refuses a message of %i characters', async (length) => {
  const storage = await createNodeStorage();

  expect(() => queueFeedback(storage, { message: 'x'.repeat(length), category: null })).toThrow(
    'feedbackLengthInvalid',
  );
});

test('a success reply marks the item sent', async () => {
  const queue = await createQueue(['First message'], async () => SUCCESS_REPLY);

  await queue.sendFeedback();

  expect(queue.listItems()).toMatchObject([{ status: 'sent' }]);
});

test('a validation reply fails the item with its reason, and the next item is sent', async () => {
  const fetch = jest.fn().mockResolvedValueOnce(VALIDATION_REPLY).mockResolvedValueOnce(SUCCESS_REPLY);
  const queue = await createQueue(['First message', 'Second message'], fetch);

  await queue.sendFeedback();

  expect(queue.listItems()).toMatchObject([
    { status: 'failed', failureReason: 'message is too short' },
    { status: 'sent' },
  ]);
});

test('a server error leaves the item queued', async () => {
  const queue = await createQueue(['First message'], async () => createReply(503, {}));

  await queue.sendFeedback();

  expect(queue.listItems()).toMatchObject([{ status: 'queued' }]);
});

test('concurrent runs post each item once', async () => {
  const fetch = jest.fn(async () => SUCCESS_REPLY);
  const queue = await createQueue(['First message', 'Second message'], fetch);

  await Promise.all([queue.sendFeedback(), queue.sendFeedback()]);

  expect(fetch.mock.calls.map(([, init]) => JSON.parse(init.body).message)).toEqual([
    'First message',
    'Second message',
  ]);
});

test('without feedbackUrl the item stays queued', async () => {
  const queue = await createQueue(['First message'], async () => SUCCESS_REPLY, null);

  await queue.sendFeedback();

  expect(queue.listItems()).toMatchObject([{ status: 'queued' }]);
});
