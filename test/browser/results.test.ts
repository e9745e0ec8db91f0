import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING, SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import { SMALL_PHONE } from '@/scripts/preview/openPreview';
import { seedScannedSheet } from '@/scripts/screenshots/seedScannedSheet';
import { saveReading } from '@/services/results/saveReading';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import { TWO_GROUPS } from '@/test/support/createResultFixture';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

/** Longer than the interval in which useAction ignores a second tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Seeds the sample test, with SAMPLE_READING saved once for each entry of readings, which holds its overrides. */
function seedReadings(readings, testChanges = {}) {
  return (storage) => {
    const { testId } = loadSampleClass(storage);
    updateTest(storage, testId, { ...getTest(storage.database, testId), ...testChanges });
    readings.forEach((overrides) => saveReading(storage, testId, { ...SAMPLE_READING, ...overrides }));
  };
}

async function tapText(app, text) {
  await app.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  await app.getByText(text).last().click();
}

/** Launches the app, opens the sample test's statistics and taps text there. */
async function launchAt(text, seed, options = {}) {
  const app = await launchApp({ seed, ...options });
  await app.tap('Tests', 'tab');
  await tapText(app, 'Biology midterm');
  await tapText(app, text);
  return app;
}

function getRankingRow(app, name, score) {
  return app.getByRole('button', new RegExp(`${name}.*${score}`));
}

describe('Result detail', () => {
  test('acceptance 7: 12 correct, 4 wrong and 4 blank with a quarter penalty show net 11 and score 55.00', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{}]));

    await expect(app.getByRole('group', 'Net 11')).toAppear();
    await expect(app.getByText('55.00')).toAppear();
  });

  test('Undo reverses a stray tap on an option', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{}]));
    await app.tap('Question 1, A', 'checkbox');
    await expect(app.getByText('Score 55.00 → 48.75')).toAppear();

    await app.tap('Undo');

    await expect(app.getByText('55.00')).toAppear();
    await expect(app.getByText('Edited')).toDisappear();
  });

  test('a question can be set to several marks', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{}]));

    await app.tap('Question 1: B, Correct, Key B');
    await app.tap('Several marked', 'radio');

    await expect(app.getByRole('button', 'Question 1: Several marked, Wrong, Key B')).toAppear();
  });

  test('five options of 44 points fit a screen of 320', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{}]), { phone: SMALL_PHONE });

    const { x, width } = await app.getByRole('checkbox', 'Question 1, E').boundingBox();

    expect(width).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(300);
  });

  test('setting a missing group scores the sheet', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{ group: '-' }], TWO_GROUPS));

    await tapText(app, 'Choose the group');
    await tapText(app, 'Group A');

    await expect(app.getByText('55.00')).toAppear();
  });

  test('assigning a student who has a result asks which one counts', async () => {
    const app = await launchAt(
      'Unknown student',
      seedReadings([{}, { studentNumber: '?????', answers: SAMPLE_KEY }]),
    );
    await tapText(app, 'Choose the student');
    await app.fill('Search by name or number', 'isil den');
    await tapText(app, 'Işıl Deneme');

    await tapText(app, 'This sheet');
    await app.tap('Back');

    await expect(getRankingRow(app, 'Işıl Deneme', '100.00')).toAppear();
  });

  test('deleting a result that was scanned twice leaves the student absent', async () => {
    const app = await launchAt('Işıl Deneme', seedReadings([{}, {}, { studentNumber: '00124' }]));

    await app.tap('Delete result');
    await app.tap('Delete');

    await expect(getRankingRow(app, 'Işıl Deneme', 'absent')).toAppear();
  });
});

describe('Review', () => {
  test('two students who mark the same number both end with their own score', async () => {
    const secondStudent = SAMPLE_STUDENTS[21];
    const app = await launchApp({ seed: loadSampleClass });
    await app.pressPanelButtons('Sample sheet');
    await app.tap('Scan', 'tab');
    await expect(app.getByText('1 of 24')).toAppear();
    await app.pressPanelButtons('No sheet');
    await expect(app.getByText('Align form')).toAppear();
    await app.pressPanelButtons('Same number, other answers');
    await expect(app.getByRole('button', /1 to review/)).toAppear();
    await app.tap('Close');
    await app.tap('Tests', 'tab');
    await tapText(app, 'Biology midterm');
    await tapText(app, '1 to review');
    await expect(app.getByRole('img', 'The name and the number as written on the sheet')).toAppear();

    await app.tap('Give to another: Counts now');
    await tapText(app, secondStudent.name);
    await tapText(app, 'Done');

    await expect(getRankingRow(app, 'Işıl Deneme', '55.00')).toAppear();
    await expect(getRankingRow(app, secondStudent.name, '75.00')).toAppear();
  });

  test('one tap gives an unknown sheet to the suggested student', async () => {
    const app = await launchAt('1 to review', seedReadings([{ studentNumber: '131??' }]));

    await app.tap(/00131.*Close number/);

    await expect(app.getByText('All reviewed')).toAppear();
  });

  test('a student who is added from the queue is suggested on return', async () => {
    const app = await launchAt('1 to review', seedReadings([{ studentNumber: '00999' }]));
    await tapText(app, 'Find or add a student');
    await tapText(app, 'Add a student to 9-B');

    await app.fill(/number/i, '999');
    await app.fill(/name/i, 'Yeni Öğrenci');
    await app.tap('Save');

    await expect(app.getByRole('button', /Yeni Öğrenci.*Close number/)).toAppear();
  });

  test('Undo brings an item back with its picture', async () => {
    const app = await launchAt('1 to review', (storage) => {
      const reading = { ...SAMPLE_READING, uncertainQuestions: [7] };
      return seedScannedSheet(storage, loadSampleClass(storage).testId, reading, SAMPLE_STUDENTS[0], [
        'question',
      ]);
    });
    await app.tap('E', 'radio');
    await expect(app.getByText('All reviewed')).toAppear();

    await tapText(app, 'Undo');

    await expect(app.getByRole('img', 'Question 7 on the sheet').locator('img')).toAppear();
    expect(await app.getByRole('radio', 'A').isChecked()).toBe(true);
  });

  test('a skipped item is offered again at the end', async () => {
    const app = await launchAt('2 to review', seedReadings([{ uncertainQuestions: [3, 7] }]));
    await app.tap('Skip');
    await tapText(app, 'Blank');

    await tapText(app, 'Review skipped items');

    await expect(app.getByText('What is marked in question 3?')).toAppear();
  });
});

describe('manual entry', () => {
  async function enterTwoAnswers() {
    const app = await launchAt('Mert Akarsu', seedReadings([{}]));
    await app.tap('Question 1, B', 'checkbox');
    await app.tap('Question 2, A', 'checkbox');
    return app;
  }

  test('saves the sheet of an absent student and shows its score', async () => {
    const app = await enterTwoAnswers();

    await app.tap('Save result');

    await expect(app.getByRole('group', 'Net 0.75')).toAppear();
  });

  test('asks before it replaces a result', async () => {
    const app = await enterTwoAnswers();
    await tapText(app, 'Mert Akarsu');
    await tapText(app, 'Işıl Deneme');

    await app.tap('Save result');
    await app.tap('Replace');

    await expect(app.getByText('Another sheet has this number')).toAppear();
  });

  test('asks before leaving with answers entered', async () => {
    const app = await enterTwoAnswers();

    await app.tap('Back');

    await expect(app.getByText('Discard your changes?')).toAppear();
  });
});
