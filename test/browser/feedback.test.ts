import { listFeedbackItems, queueFeedback } from '@/services/feedback/feedbackQueue';
import { readStoredFeedback, warmUpFeedbackEmulator } from '@/test/support/feedbackEmulator';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const MESSAGE = 'Please add a form with 50 questions.';
const launchApp = setUpBrowserTests();

beforeAll(warmUpFeedbackEmulator);

async function openFeedback(app) {
  await app.tap('Settings', 'tab');
  await app.tap(/^Feedback Report/);
}

test('acceptance 11: feedback is queued in flight mode, and marked sent after reconnecting', async () => {
  const app = await launchApp();
  await app.pressPanelButtons('Offline');
  await openFeedback(app);
  await app.fill('Message', MESSAGE);
  await app.tap('Idea', 'radio');
  await app.tap('Send');
  await expect(app.getByText('Queued')).toAppear();

  const request = app.page.waitForRequest(/submitFeedback/);
  await app.pressPanelButtons('Offline');

  await expect(app.getByText('Sent')).toAppear();
  const { id } = (await request).postDataJSON();
  expect(await readStoredFeedback(id)).toMatchObject({ message: MESSAGE, category: 'idea' });
});

test('queued feedback is sent at launch', async () => {
  let itemId;
  const app = await launchApp({
    seed(storage) {
      queueFeedback(storage, { message: MESSAGE, category: null });
      itemId = listFeedbackItems(storage.database)[0].id;
    },
  });

  await openFeedback(app);

  await expect(app.getByText('Sent')).toAppear();
  expect(await readStoredFeedback(itemId)).toMatchObject({ message: MESSAGE });
});
