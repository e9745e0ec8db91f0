import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  addSampleResults,
  loadSampleClass,
  SAMPLE_KEY,
  SAMPLE_READING,
  SAMPLE_STUDENTS,
} from '@/dev/sample/sampleData';
import { seedRoster, seedSimulatedResults, seedTest } from '@/scripts/support/seedSimulatedTest';
import { saveReading } from '@/services/results/saveReading';
import { readWorksheetRows } from '@/test/support/readWorksheetRows';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const EXPORT_PATH = 'artifacts/exports/test-statistics.xls';

const launchApp = setUpBrowserTests();

/** Returns answers to SAMPLE_KEY: correct ones, then wrong ones, then blanks. */
function createAnswers(correctCount, wrongCount) {
  const wrongAnswers = Array.from(SAMPLE_KEY.slice(correctCount, correctCount + wrongCount), (keyEntry) =>
    keyEntry === 'A' ? 'B' : 'A',
  );
  return (SAMPLE_KEY.slice(0, correctCount) + wrongAnswers.join('')).padEnd(SAMPLE_KEY.length, '-');
}

/** Returns a seed in which sheets[index] is the answers of SAMPLE_STUDENTS[index]. */
function createSheetsSeed(sheets) {
  return (storage) => {
    const { testId } = loadSampleClass(storage);
    sheets.forEach((answers, index) =>
      saveReading(storage, testId, {
        ...SAMPLE_READING,
        studentNumber: SAMPLE_STUDENTS[index].number,
        answers,
      }),
    );
  };
}

function seedSampleResults(storage) {
  addSampleResults(storage, loadSampleClass(storage).testId);
}

async function openTestStatistics(seed, testName = 'Biology midterm') {
  const app = await launchApp({ seed });
  await app.tap('Tests', 'tab');
  await app.tap(new RegExp(testName));
  return app;
}

async function openClassRanking(seed) {
  const app = await launchApp({ seed });
  await app.tap(/^9-B/);
  await app.tap('Ranking', 'tab');
  return app;
}

describe('ranking', () => {
  test('acceptance 8: changing question 3 in the key updates the score and the ranking', async () => {
    // The sheets differ only in question 3, whose key is A.
    const app = await openTestStatistics(createSheetsSeed(['BDACEBADCEACAAAA----', 'BDECEBADCEACAAAA----']));
    await expect(app.getByRole('button', /^Rank 1 .* 00123 55\.00/)).toAppear();
    await expect(app.getByRole('button', /^Rank 2 .* 00124 48\.75/)).toAppear();

    await app.tap('More actions');
    await app.tap(/^Answer key/);
    await app.tap('Question 3, E', 'checkbox');
    await app.tap('Save');

    await expect(app.getByRole('button', /^Rank 1 .* 00124 55\.00/)).toAppear();
    await expect(app.getByRole('button', /^Rank 2 .* 00123 48\.75/)).toAppear();
  });

  test('a row opens its result', async () => {
    const app = await openTestStatistics(createSheetsSeed([SAMPLE_READING.answers]));

    await app.tap(/00123 55\.00 Correct 12 Wrong 4 Blank 4 Net 11$/);

    await expect(app.getByRole('heading', 'Result')).toAppear();
  });

  test("an absent student's row opens manual entry for that student", async () => {
    const app = await openTestStatistics(createSheetsSeed([SAMPLE_READING.answers]));

    await app.tap(/00124 absent Enter answers$/);

    await expect(app.getByRole('checkbox', 'Question 1, A')).toAppear();
    await expect(app.getByText(SAMPLE_STUDENTS[1].name)).toAppear();
  });

  test('a class chip limits a shared test to that class', async () => {
    const app = await openTestStatistics((storage) => {
      seedSimulatedResults(storage, seedTest(storage, seedRoster(storage, ['9-A', '9-B'], 4)), 3);
    }, 'Physics final');

    await app.tap('9-B', 'radio');

    await expect(app.getByText('1/2')).toAppear();
    await expect(app.getByText('00001 · 9-A')).toDisappear();
  });

  test('a long ranking renders only the rows near the viewport', async () => {
    const app = await openTestStatistics((storage) => {
      seedSimulatedResults(storage, seedTest(storage, seedRoster(storage, ['9-A'], 300)), 300);
    }, 'Physics final');

    await expect(app.getByRole('button', /^Rank 1 /)).toAppear();
    expect(await app.getByRole('button', /^Rank \d/).count()).toBeLessThan(50);
  });
});

describe('frequency', () => {
  test("shows each option's count and percentage, and marks the key", async () => {
    const app = await openTestStatistics(createSheetsSeed([createAnswers(1, 0), createAnswers(0, 1)]));

    await app.tap('Frequency', 'tab');

    await expect(app.getByRole('img', 'B, correct answer: 1, 50%')).toAppear();
  });

  test('a question that strong students missed links to its key', async () => {
    const strongSheets = Array(5).fill(`A${SAMPLE_KEY.slice(1)}`);
    const weakSheets = Array(5).fill(createAnswers(4, 10));
    const app = await openTestStatistics(createSheetsSeed([...strongSheets, ...weakSheets]));

    await app.tap('Frequency', 'tab');
    await app.tap(/^Strong students missed this one\. Check the key\./);

    await expect(app.getByRole('heading', 'Answer key')).toAppear();
  });
});

describe('export', () => {
  test('acceptance 10: Export offers an .xls file with Ranking and Frequency sheets for 10 results', async () => {
    const correctAndWrongCounts = [
      [12, 4],
      [20, 0],
      [17, 2],
      [11, 0],
      [17, 2],
      [15, 5],
      [9, 6],
      [6, 9],
      [14, 1],
      [2, 18],
    ];
    const app = await openTestStatistics(
      createSheetsSeed(correctAndWrongCounts.map((counts) => createAnswers(...counts))),
    );

    await app.tap('Export');
    const { name, bytes } = await app.receiveFile(() => app.tap('Share .xls file'));
    await mkdir(path.dirname(EXPORT_PATH), { recursive: true });
    await writeFile(EXPORT_PATH, bytes);

    const worksheets = readWorksheetRows(bytes);
    expect(name).toMatch(/^9-B-Biology-midterm-.*\.xls$/);
    expect(Object.keys(worksheets)).toEqual(['Ranking', 'Frequency']);
    expect(worksheets.Ranking.slice(0, 11).map((row) => row.slice(0, 8))).toEqual([
      ['Rank', 'Number', 'Name', 'Correct', 'Wrong', 'Blank', 'Net', 'Score'],
      [1, '00124', 'Mert Akarsu', 20, 0, 0, 20, 100],
      [2, '00125', 'Zeynep Güneşli', 17, 2, 1, 16.5, 82.5],
      [2, '00127', 'Elif Örnekçi', 17, 2, 1, 16.5, 82.5],
      [4, '00128', 'Emre Karataş', 15, 5, 0, 13.75, 68.75],
      [4, '00131', 'İpek Akarsu', 14, 1, 5, 13.75, 68.75],
      [6, '00123', 'Işıl Deneme', 12, 4, 4, 11, 55],
      [6, '00126', 'Çağan Yalçın', 11, 0, 9, 11, 55],
      [8, '00129', 'Defne Şenel', 9, 6, 5, 7.5, 37.5],
      [9, '00130', 'Umut Deneme', 6, 9, 5, 3.75, 18.75],
      [10, '00132', 'Kerem Güneşli', 2, 18, 0, -2.5, 0],
    ]);
    expect(worksheets.Frequency).toHaveLength(1 + SAMPLE_KEY.length);
  });

  test("each student's answers lead others to Donate", async () => {
    const app = await openTestStatistics(seedSampleResults);

    await app.tap('Export');
    await app.tap(/^Each student’s answers For supporters/);

    await expect(app.getByText('A glass of tea')).toAppear();
  });

  test("a supporter's workbook has each student's answers", async () => {
    const app = await openTestStatistics((storage) => {
      seedSampleResults(storage);
      storage.database.run(`INSERT INTO owned_products (id) VALUES ('donation.small')`);
    });

    await app.tap('Export');
    const { bytes } = await app.receiveFile(() => app.tap('Export anyway'));

    expect(Object.keys(readWorksheetRows(bytes))).toEqual(['Ranking', 'Frequency', 'Answers']);
  });
});

describe('class ranking', () => {
  test('is exported as a workbook', async () => {
    const app = await openClassRanking(createSheetsSeed([SAMPLE_READING.answers]));

    await app.tap('Export');
    const { bytes } = await app.receiveFile(() => app.tap('Share .xls file'));

    expect(readWorksheetRows(bytes).Ranking[1]).toEqual([1, '00123', 'Işıl Deneme', 55, 1, null]);
  });

  test("a row opens the student's scores", async () => {
    const app = await openClassRanking(createSheetsSeed([SAMPLE_READING.answers]));

    await app.tap(/^Rank 1 .* 00123 · 1 test 55\.00/);

    await expect(app.getByRole('button', /^Score 55\.00 Biology midterm/)).toAppear();
  });
});
