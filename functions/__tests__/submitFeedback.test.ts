import { postFeedback } from '@/services/feedback/postFeedback';
import { createFeedbackPayload } from '@/test/support/createFeedbackPayload';
import {
  FEEDBACK_EMULATOR_URL,
  readStoredFeedback,
  warmUpFeedbackEmulator,
} from '@/test/support/feedbackEmulator';

function postBody(body, contentType = 'application/json') {
  return fetch(FEEDBACK_EMULATOR_URL, { method: 'POST', headers: { 'Content-Type': contentType }, body });
}

function postJson(payload) {
  return postBody(JSON.stringify(payload));
}

function padBody(payload, byteCount) {
  const json = JSON.stringify(payload);
  return json + ' '.repeat(byteCount - Buffer.byteLength(json));
}

beforeAll(warmUpFeedbackEmulator);

describe('submitFeedback', () => {
  it('replies 200 with ok true to a valid payload', async () => {
    const response = await postJson(createFeedbackPayload());

    expect([response.status, await response.json()]).toEqual([200, { ok: true }]);
  });

  it('stores the payload and the time of receipt, and nothing about the sender', async () => {
    const { id, ...fields } = createFeedbackPayload();

    await postJson({ id, ...fields });

    expect(await readStoredFeedback(id)).toEqual({ ...fields, receivedAt: expect.any(String) });
  });

  it('stores a missing category as null', async () => {
    const payload = createFeedbackPayload({ category: undefined });

    await postJson(payload);

    expect(await readStoredFeedback(payload.id)).toMatchObject({ category: null });
  });

  it('replies 200 to a repeated id and keeps the stored document', async () => {
    const payload = createFeedbackPayload();
    await postJson(payload);
    const expectedDocument = await readStoredFeedback(payload.id);

    const response = await postJson({ ...payload, message: 'A different message' });

    expect(response.status).toBe(200);
    expect(await readStoredFeedback(payload.id)).toEqual(expectedDocument);
  });

  it('replies 200 to each of several concurrent retries', async () => {
    const payload = createFeedbackPayload();

    const responses = await Promise.all([payload, payload, payload, payload].map(postJson));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await readStoredFeedback(payload.id)).toMatchObject({ message: payload.message });
  });

  it.each([
    ['message', 'too short'],
    ['category', 'praise'],
    ['createdAt', 'yesterday'],
    ['supporter', true],
  ])('replies 400 with a reason and stores nothing for %s %p', async (field, value) => {
    const payload = createFeedbackPayload({ [field]: value });

    const response = await postJson(payload);

    expect(response.status).toBe(400);
    expect((await response.json()).reason).toContain(field);
    expect(await readStoredFeedback(payload.id)).toBeNull();
  });

  it.each([
    ['a missing body', undefined, 'application/json'],
    ['malformed JSON', '{"id":', 'application/json'],
    ['plain text', 'Hello, Fourmark', 'text/plain'],
  ])('replies 400 to %s', async (_, body, contentType) => {
    expect((await postBody(body, contentType)).status).toBe(400);
  });

  it('accepts a body of exactly 16 KB', async () => {
    expect((await postBody(padBody(createFeedbackPayload(), 16_384))).status).toBe(200);
  });

  it('replies 413 with a reason and stores nothing for a body over 16 KB', async () => {
    const payload = createFeedbackPayload();

    const response = await postBody(padBody(payload, 16_385));

    expect(response.status).toBe(413);
    expect((await response.json()).reason).toBe('body is 16385 bytes, expected at most 16384');
    expect(await readStoredFeedback(payload.id)).toBeNull();
  });

  it.each(['GET', 'PUT', 'DELETE'])('replies 405 to %s', async (method) => {
    const response = await fetch(FEEDBACK_EMULATOR_URL, { method });

    expect([response.status, response.headers.get('Allow')]).toEqual([405, 'POST']);
  });

  it('allows a CORS preflight from a loopback origin', async () => {
    const origin = 'http://localhost:8081';

    const response = await fetch(FEEDBACK_EMULATOR_URL, {
      method: 'OPTIONS',
      headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
    });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });
});

describe('postFeedback against submitFeedback', () => {
  it('returns sent for a message of 2000 multi-byte characters, which is stored unchanged', async () => {
    const payload = createFeedbackPayload({ message: 'ğ€'.repeat(1000) });

    expect(await postFeedback(fetch, FEEDBACK_EMULATOR_URL, payload)).toEqual({ status: 'sent' });
    expect(await readStoredFeedback(payload.id)).toMatchObject({ message: payload.message });
  });

  it("returns rejected with the server's reason for an invalid message", async () => {
    const outcome = await postFeedback(
      fetch,
      FEEDBACK_EMULATOR_URL,
      createFeedbackPayload({ message: 'short' }),
    );

    expect(outcome).toEqual({ status: 'rejected', reason: expect.stringMatching(/^message: /) });
  });

  it('returns retry when no function is deployed at the URL', async () => {
    const outcome = await postFeedback(fetch, `${FEEDBACK_EMULATOR_URL}Missing`, createFeedbackPayload());

    expect(outcome).toEqual({ status: 'retry' });
  });
});
