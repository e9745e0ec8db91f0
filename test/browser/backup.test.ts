import { loadSampleClass } from '@/dev/sample/sampleData';
import { seedSchoolData } from '@/test/support/backups';
import { createNewerDatabase, createTruncatedDatabase } from '@/test/support/databaseFiles';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

// Tall enough for the virtualized ranking to render every row.
const TALL_PHONE = { width: 390, height: 3600, safeAreaInsets: { top: 0, bottom: 0 } };

// Longer than the interval in which useAction ignores a second tap.
const DOUBLE_TAP_WAIT_MS = 1000;

async function openBackupScreen(app) {
  await app.tap('Settings', 'tab');
  await app.tap(/Backup and restore/);
}

async function backUp(app) {
  await openBackupScreen(app);
  const file = await app.receiveFile(() => app.tap('Back up now'));
  await expect(app.getByText('Backup file created')).toAppear();
  return file;
}

function readScreen(app) {
  return app.page.locator('body').innerText();
}

/** Returns the text of the ranking, and of each review item with the number of its loaded pictures. */
async function readRankingAndReview(app) {
  await app.pressPanelButtons('Relaunch');
  await app.tap('Tests', 'tab');
  await app.tap(/Biology midterm/);
  await expect(app.getByText('No sheet')).toAppear();
  const ranking = await readScreen(app);

  await app.tap(/5 to review/);
  const reviewItems = [];
  for (let position = 1; position <= 5; position++) {
    await expect(app.getByText(`${position} of 5`)).toAppear();
    await app.page.waitForTimeout(DOUBLE_TAP_WAIT_MS);
    const pictureCount = await app.page.locator('img[src^="blob:"]').count();
    reviewItems.push({ text: await readScreen(app), pictureCount });
    await app.tap('Skip');
  }
  return { ranking, reviewItems };
}

test('a backup, restored after the app was cleared, gives the same ranking and review items', async () => {
  const app = await launchApp({ seed: seedSchoolData, phone: TALL_PHONE });
  const expectedScreens = await readRankingAndReview(app);
  await app.pressPanelButtons('Relaunch');
  const file = await backUp(app);
  await app.pressPanelButtons('Clear all data');
  await expect(app.getByText('Add a school')).toAppear();

  await openBackupScreen(app);
  await app.pickFile(() => app.tap('Choose a backup file'), file);
  await app.tap('Restore');
  await expect(app.getByText('Backup restored')).toAppear();

  expect(await readRankingAndReview(app)).toEqual(expectedScreens);
});

test('Settings shows the date of the last backup', async () => {
  const app = await launchApp({ seed: loadSampleClass });
  await backUp(app);

  await app.tap('Back');

  await expect(app.getByText(/^Last backup: \d+ \w+ \d{4}/)).toAppear();
});

test('a file that is no backup is refused with the cause', async () => {
  const app = await launchApp({ seed: loadSampleClass });
  await openBackupScreen(app);

  await app.pickFile(() => app.tap(/Restore from a backup/), {
    name: 'list.csv',
    bytes: Buffer.from('a;b;c'),
  });

  await expect(app.getByText('This is not a Fourmark backup')).toAppear();
});

test.each([
  ['Your data file is damaged', createTruncatedDatabase],
  ['Update Fourmark', createNewerDatabase],
])('"%s" shares the database unchanged, also after a reload', async (title, createBytes) => {
  const databaseBytes = await createBytes();
  const app = await launchApp({ databaseBytes });
  await app.page.reload();
  await expect(app.getByText(title)).toAppear();

  const { bytes } = await app.receiveFile(() => app.tap('Share the data file'));

  expect(bytes.equals(databaseBytes)).toBe(true);
});
