import { postFeedback } from '@/services/feedback/postFeedback';
import { createFeedbackPayload } from '@/test/support/createFeedbackPayload';

const FEEDBACK_URL = 'https://feedback.invalid/submitFeedback';
const VALIDATION_BODY = JSON.stringify({
  ok: false,
  error: 'invalid_feedback',
  reason: 'message: too short',
});

function postWith(fetchFunction, payload = createFeedbackPayload()) {
  return postFeedback(fetchFunction, FEEDBACK_URL, payload);
}

function createFetch(status, body) {
  return jest.fn(async () => new Response(body, { status }));
}

function rejectOnAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

afterEach(() => jest.useRealTimers());

describe('postFeedback', () => {
  it('posts only the fields of the schema', async () => {
    const payload = createFeedbackPayload();
    const fetchFunction = createFetch(200, '{"ok":true}');

    await postWith(fetchFunction, { ...payload, sent: false });

    const [url, { method, body }] = fetchFunction.mock.calls[0];
    expect([url, method, JSON.parse(body)]).toEqual([FEEDBACK_URL, 'POST', payload]);
  });

  it('returns sent for a 200 with ok true', async () => {
    expect(await postWith(createFetch(200, '{"ok":true}'))).toEqual({ status: 'sent' });
  });

  it.each([400, 413])('returns rejected for a validation reply with status %i', async (status) => {
    expect(await postWith(createFetch(status, VALIDATION_BODY))).toEqual({
      status: 'rejected',
      reason: 'message: too short',
    });
  });

  it.each([404, 405, 408, 429, 500, 503])('returns retry for status %i whatever the body', async (status) => {
    expect(await postWith(createFetch(status, VALIDATION_BODY))).toEqual({ status: 'retry' });
  });

  it.each([
    [200, '<html>Wi-Fi login</html>'],
    [200, '{"ok":false}'],
    [200, 'null'],
    [202, '{"ok":true}'],
    [400, '<html>Bad Request</html>'],
    [400, '{"ok":false,"reason":"Blocked by the school proxy"}'],
  ])('returns retry for status %i with body %s', async (status, body) => {
    expect(await postWith(createFetch(status, body))).toEqual({ status: 'retry' });
  });

  it('returns retry when the network fails', async () => {
    const outcome = await postWith(() => Promise.reject(new TypeError('Network request failed')));

    expect(outcome).toEqual({ status: 'retry' });
  });

  it.each([
    ['headers', (_, { signal }) => rejectOnAbort(signal)],
    // On Android, json() stays pending after an abort or a lost connection.
    ['body', async () => ({ status: 200, json: () => new Promise(() => {}) })],
  ])('returns retry after 10 s without the response %s', async (_, fetchFunction) => {
    jest.useFakeTimers();
    const onOutcome = jest.fn();
    void postWith(fetchFunction).then(onOutcome);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith({ status: 'retry' });
  });
});
