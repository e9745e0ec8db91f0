import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

async function followRosterGuidance(app) {
  await app.tap('Get started');
  await app.fill(app.t('roster.school.nameLabel'), 'Çamlıtepe');
  await app.tap('Save');
  await app.getByRole('button', 'Add class').first().click();
  await app.fill('Class name', '9-B');
  await app.tap('Save');
  await app.tap('Add students');
  await app.tap('Add student');
  await app.fill('Student number', '123');
  await app.fill('Full name', 'Işıl Deneme');
  await app.tap('Save');
  await app.tap('Back');
}

async function followTestGuidance(app) {
  await app.tap('Create test');
  await app.fill('Test name', 'Cells');
  await app.tap(/5 options/, 'radio');
  await app.tap(/4 wrong/, 'radio');
  await app.tap('Next: answer key');
  for (const [index, letter] of Array.from(SAMPLE_KEY).entries()) {
    await app.tap(`Question ${index + 1}, ${letter}`, 'checkbox');
  }
  await app.tap('Save');
}

test("Home's guidance leads from a fresh install to a scanned score in the ranking", async () => {
  const app = await launchApp();
  await followRosterGuidance(app);
  await followTestGuidance(app);

  await app.pressPanelButtons('Sample sheet');
  await app.tap('Scan');
  await expect(app.getByText('1 of 1')).toAppear();
  await app.tap('Close');

  await expect(app.getByRole('button', /Rank 1.*Işıl Deneme.*55\.00/)).toAppear();
});
