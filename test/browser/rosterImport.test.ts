import { readFileSync } from 'node:fs';

import { loadSampleClass } from '@/dev/sample/sampleData';
import { createSchool } from '@/services/roster/schools';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

const THIRTY_VALID_TWO_SHORT = readFileSync('test/fixtures/rosters/thirty-valid-two-short.csv');
const E_OKUL_LIST = readFileSync('test/fixtures/rosters/e-okul-three-classes.csv');

async function openImport(schoolNames = ['Çamlıtepe']) {
  const app = await launchApp({
    seed: (storage) => schoolNames.forEach((name) => createSchool(storage, name)),
  });
  await app.tap('Import CSV');
  return app;
}

function chooseFile(app, content) {
  return app.pickFile(() => app.tap('Choose file'), { name: 'list.csv', bytes: Buffer.from(content) });
}

test('acceptance 3: 30 valid rows and two 4-digit numbers give 30 added and 2 skipped, with reasons', async () => {
  const app = await openImport();
  await chooseFile(app, THIRTY_VALID_TWO_SHORT);

  await app.tap('Import 30 students');

  await expect(app.getByText('30 added')).toAppear();
  await expect(app.getByText('2 skipped')).toAppear();
  const reasons = app.getByText(/^\d{4} has fewer than 5 digits/);
  await expect(reasons.nth(1)).toAppear();
  expect(await reasons.count()).toBe(2);
});

test('"Add leading zeros" makes the short numbers valid', async () => {
  const app = await openImport();
  await chooseFile(app, THIRTY_VALID_TWO_SHORT);

  await app.tap('Add leading zeros');

  await expect(app.getByRole('button', 'Import 32 students')).toAppear();
});

test('a class renamed in the preview is created with the new name', async () => {
  const app = await openImport();
  await chooseFile(app, E_OKUL_LIST);

  await app.tap('Rename 9-A');
  await app.fill('Class name', '9-Fen');
  await app.tap('Rename');
  await app.tap('Import 18 students');
  await app.tap('Done');

  await expect(app.getByRole('button', /^9-Fen 6 students/)).toAppear();
});

test('opened from a class, a file needs no class column', async () => {
  const app = await launchApp({ seed: loadSampleClass });
  await app.tap(/^9-B/);
  await app.tap('Import CSV');

  await chooseFile(app, 'number,name\n00007,Ada Kurgu');
  await app.tap('Import 1 student');
  await app.tap('Done');

  await expect(app.getByRole('button', 'Ada Kurgu 00007')).toAppear();
});

test('with several schools, the file goes into the chosen one', async () => {
  const app = await openImport(['Çamlıtepe', 'Yeşilvadi']);

  await app.tap('Yeşilvadi', 'radio');
  await chooseFile(app, 'number,name,class\n00007,Ada Kurgu,9-B');
  await app.tap('Import 1 student');
  await app.tap('Done');

  await expect(app.getByText(/^Yeşilvadi1 class/)).toAppear();
});

test('without a school, the import continues once one is added', async () => {
  const app = await openImport([]);

  await app.tap('Add school');
  await app.fill('School name', 'Çamlıtepe');
  await app.tap('Save');

  await expect(app.getByRole('button', 'Choose file')).toAppear();
});

test('a file without a name column is refused with the cause', async () => {
  const app = await openImport();

  await chooseFile(app, 'number,class\n00123,9-B');

  await expect(app.getByText('Column not found: Name')).toAppear();
});

test('the shared template imports as it is', async () => {
  const app = await openImport();
  const template = await app.receiveFile(() => app.tap('Share a template'));

  await chooseFile(app, template.bytes);

  await expect(app.getByRole('button', 'Import 2 students')).toAppear();
});

test('the preview of 5,000 rows renders only those near the viewport', async () => {
  const app = await openImport();
  const lines = Array.from({ length: 5000 }, (_, index) => `${10000 + index},Ada Kurgu,9-B`);

  await chooseFile(app, ['number,name,class', ...lines].join('\n'));

  await expect(app.getByText('Ada Kurgu')).toAppear();
  expect(await app.getByText('Ada Kurgu').count()).toBeLessThan(50);
});
