// For tests that run inside `firebase emulators:exec`. The addresses are those of firebase.json.
import { DEV_CONFIG } from '@/dev/devConfig';

export const EMULATOR_PROJECT_ID = 'demo-fourmark';
export const FEEDBACK_EMULATOR_URL = DEV_CONFIG.feedbackUrl;

const FEEDBACK_COLLECTION_URL = `http://127.0.0.1:8080/v1/projects/${EMULATOR_PROJECT_ID}/databases/(default)/documents/feedback`;
const WARM_UP_PAYLOAD = {
  id: '00000000-0000-4000-8000-000000000000',
  message: 'Emulator warm-up request',
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** The first request starts the runtime and its Firestore client, which can exceed the app's timeout. */
export async function warmUpFeedbackEmulator(): Promise<void> {
  const response = await fetch(FEEDBACK_EMULATOR_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(WARM_UP_PAYLOAD),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Warm-up status is ${response.status}, expected 200: ${body}`);
}

/** Returns the fields of feedback/{id} as strings and nulls, or null when the document does not exist. */
export async function readStoredFeedback(id: string): Promise<Record<string, string | null> | null> {
  // `owner` is the Firestore emulator's documented administrator token.
  const response = await fetch(`${FEEDBACK_COLLECTION_URL}/${id}`, {
    headers: { Authorization: 'Bearer owner' },
  });
  if (response.status === 404) return null;
  const { fields } = (await response.json()) as { fields: Record<string, Record<string, string | null>> };
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, Object.values(value)[0]]));
}
