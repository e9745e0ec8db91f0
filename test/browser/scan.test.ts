import { loadSampleClass } from '@/dev/sample/sampleData';
import { holdResultCard } from '@/scripts/preview/holdResultCard';
import { getTest } from '@/services/tests/getTest';
import { createTest } from '@/services/tests/saveTest';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

async function launchScan({ seed = loadSampleClass, panelButtons = [] } = {}) {
  const app = await launchApp({ seed });
  await app.pressPanelButtons(...panelButtons);
  await holdResultCard(app.page);
  await app.tap('Scan', 'tab');
  return app;
}

function seedTestOf25Questions(storage) {
  const { testId } = loadSampleClass(storage);
  createTest(storage, {
    ...getTest(storage.database, testId),
    date: '2099-01-01',
    questionCount: 25,
    usedQuestionCount: 25,
    keys: { A: Array(25).fill('A') },
  });
}

test('acceptance 5: auto-read saves a held sheet within 2 s and shows the score', async () => {
  const app = await launchApp({ seed: loadSampleClass });
  await app.pressPanelButtons('Sample sheet');
  await app.page.clock.install();
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.tap('Scan', 'tab');
  await expect(app.getByText('Align form')).toAppear();

  // The page's own clock measures the limit, so the machine's load does not.
  await app.page.clock.runFor(2000);

  const card = app.getByRole('region', 'Result');
  await expect(card.getByText('Işıl Deneme')).toAppear();
  await expect(card.getByText('55.00')).toAppear();
  await expect(app.getByText('1 of 24')).toAppear();
});

test('acceptance 6: a 40-question form is refused for a 25-question test', async () => {
  const app = await launchScan({ seed: seedTestOf25Questions, panelButtons: ['40-question sheet'] });

  await expect(app.getByText('Form type differs from the test')).toAppear();

  await app.tap('Read sheet');
  await app.page.waitForTimeout(2000);
  await expect(app.getByText('0 of 24')).toAppear();
  await expect(app.getByRole('region', 'Result')).toDisappear();
});

test('acceptance 9: the manual exposure is +1.0 and enabled when Scan is reopened', async () => {
  const app = await launchScan();
  await app.tap('Auto-light', 'switch');
  await app.tap('Brighter');
  await app.tap('Brighter');

  await app.tap('Close');
  await app.tap('Scan', 'tab');

  const slider = app.getByRole('slider', 'Exposure');
  await expect(app.getByText('+1.0')).toAppear();
  expect(await slider.getAttribute('aria-valuetext')).toBe('+1.0 EV');
  expect(await slider.isEnabled()).toBe(true);
});

test('acceptance 12: a denied camera shows an explanation and "Open settings"', async () => {
  const app = await launchScan({ panelButtons: ['Camera denied'] });

  await expect(app.getByText(/needs the camera to read answer sheets/)).toAppear();
  await expect(app.getByRole('button', 'Open settings')).toAppear();
});

test('dragging the slider past its end sets the exposure to −2.0', async () => {
  const app = await launchScan();
  await app.tap('Auto-light', 'switch');
  const { x, y, width, height } = await app.getByRole('slider', 'Exposure').boundingBox();

  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x - 20, y + height / 2, { steps: 8 });
  await app.page.mouse.up();

  await expect(app.getByText('−2.0')).toAppear();
});

test('Undo removes the result', async () => {
  const app = await launchScan({ panelButtons: ['Sample sheet'] });
  await expect(app.getByText('1 of 24')).toAppear();

  await app.tap('Undo');

  await expect(app.getByText('0 of 24')).toAppear();
});

test('Retry saves the sheet once the disk has space', async () => {
  const app = await launchScan({ panelButtons: ['Disk full', 'Sample sheet'] });
  await expect(app.getByText('Result not saved – free space')).toAppear();

  await app.pressPanelButtons('Disk full');
  await app.tap('Retry');

  await expect(app.getByText('1 of 24')).toAppear();
});
