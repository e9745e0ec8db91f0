import { collectContent } from '@/dev/fakes/collectContent';
import { StorageFullError } from '@/services/database/errors';
import { createGradedTest } from '@/test/support/createGradedTest';
import { readWorksheetRows } from '@/test/support/readWorksheetRows';

import { exportClassRanking, exportTest } from '../exportWorkbooks';

const DEFAULT_OPTIONS = { classId: null, includesAnswers: false, language: 'en' };
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];

async function receiveFile(fixture, runExport) {
  const shareFile = jest.fn();
  await runExport({ ...fixture, fileSharer: { shareFile } });
  const [[file]] = shareFile.mock.calls;
  const bytes = await collectContent(file);
  return { ...file, bytes, worksheets: readWorksheetRows(bytes) };
}

function receiveTestFile(fixture, options = {}) {
  return receiveFile(fixture, (context) =>
    exportTest(context, fixture.testId, { ...DEFAULT_OPTIONS, ...options }),
  );
}

function grantSupporter({ database }) {
  database.run(`INSERT INTO owned_products (id) VALUES ('donation')`);
}

describe("a test's workbook", () => {
  test('is an .xls compound file named after the class, the test and its date', async () => {
    const file = await receiveTestFile(await createGradedTest({ name: 'Işık / Ses', sheets: ['ABCD'] }));

    expect(file).toMatchObject({
      fileName: '9-A-Işık-Ses-2027-01-08.xls',
      mimeType: 'application/vnd.ms-excel',
    });
    expect(Array.from(file.bytes.subarray(0, 8))).toEqual(COMPOUND_FILE_SIGNATURE);
  });

  test('Ranking has its header in row 1, text identities and numeric figures', async () => {
    const { worksheets } = await receiveTestFile(
      await createGradedTest({ penaltyRule: 'quarter', sheets: ['ABE-'] }),
    );

    expect(worksheets.Ranking).toEqual([
      ['Rank', 'Number', 'Name', 'Correct', 'Wrong', 'Blank', 'Net', 'Score', 'Class', 'Group', 'Note'],
      [1, '00001', 'Işıl Deneme', 2, 1, 1, 1.75, 43.75, '9-A', 'A', null],
    ]);
  });

  test('Ranking notes provisional, unscored, unassigned and absent rows, and scores only the first', async () => {
    const fixture = await createGradedTest({ studentCount: 3 });
    fixture.saveSheet(1, 'AB--', { uncertainQuestions: [3] });
    fixture.saveSheet(2, 'ABCD', { group: '?' });
    fixture.saveSheet('0000?', 'ABCD');

    const { worksheets } = await receiveTestFile(fixture);

    expect(worksheets.Ranking.slice(1).map((row) => [row[1], row[7], row.at(-1)])).toEqual([
      ['00001', 50, 'Provisional'],
      ['00002', null, 'Group missing'],
      ['0000?', null, 'Unknown student'],
      ['00003', null, 'absent'],
    ]);
  });

  test('Ranking has Points after Score when pointPerQuestion is not 1', async () => {
    const { worksheets } = await receiveTestFile(
      await createGradedTest({ pointPerQuestion: 2.5, sheets: ['ABC-'] }),
    );

    expect(worksheets.Ranking.map((row) => row[8])).toEqual(['Points', 7.5]);
  });

  test.each(['=1+1', '+90 555', '@SUM(A1)', '007', 'ĞÜŞİÖÇ ğüşıöç', 'Ş'.repeat(80), '𠮷'.repeat(80)])(
    'the name %s stays the same text',
    async (name) => {
      const fixture = await createGradedTest({ sheets: ['ABCD'] });
      fixture.database.run('UPDATE students SET name = ?', [name]);

      const { worksheets } = await receiveTestFile(fixture);

      expect(worksheets.Ranking[1][2]).toBe(name);
    },
  );

  test('Frequency has the counts, ratios and difficulty of each question', async () => {
    const { worksheets } = await receiveTestFile(
      await createGradedTest({ keys: { A: ['AC'] }, sheets: ['A', 'C', '-', '*'] }),
    );

    const [headers, row] = worksheets.Frequency;
    expect(Object.fromEntries(headers.map((header, index) => [header, row[index]]))).toMatchObject({
      Group: 'A',
      Question: 1,
      Key: 'A, C',
      Sheets: 4,
      A: 1,
      B: 0,
      Blank: 1,
      Multiple: 1,
      'A %': 0.25,
      'Difficulty index': 0.5,
      Discrimination: null,
      Note: 'Discrimination needs at least 10 sheets.',
    });
  });

  test('classId exports one class of a shared test', async () => {
    const fixture = await createGradedTest({ classNames: ['9-A', '9-B'], sheets: ['ABCD', 'AB--'] });

    const { fileName, worksheets } = await receiveTestFile(fixture, { classId: fixture.classIds[1] });

    expect(fileName).toMatch(/^9-B-/);
    expect(worksheets.Ranking.map((row) => row[1])).toEqual(['Number', '00002']);
  });

  test('sheet names and headers follow language', async () => {
    const { worksheets } = await receiveTestFile(await createGradedTest({ sheets: ['ABCD'] }), {
      language: 'tr',
    });

    expect(Object.keys(worksheets)).toEqual(['Sıralama', 'Frekans']);
    expect(worksheets['Sıralama'][0].slice(0, 4)).toEqual(['Sıra', 'Numara', 'Adı Soyadı', 'Doğru']);
  });
});

describe('includesAnswers', () => {
  test("lists a supporter's students under their group's key, with each answer's outcome", async () => {
    const fixture = await createGradedTest({
      keys: { A: ['A', 'B', 'X'], B: ['C', 'DE', 'A'] },
      studentCount: 2,
    });
    fixture.saveSheet(1, '*E-', { group: 'B', uncertainQuestions: [3] });
    fixture.saveSheet(2, 'AC-');
    grantSupporter(fixture);

    const { worksheets } = await receiveTestFile(fixture, { includesAnswers: true });

    expect(worksheets.Answers).toEqual([
      ['Group', 'Number', 'Name', '1', '2', '3', 'Score', 'Note'],
      ['A', null, 'Answer key', 'A', 'B', 'Cancelled', null, null],
      ['A', '00002', 'Mert Akarsu', 'A ✓', 'C ✗', '- ✓', 66.67, null],
      ['B', null, 'Answer key', 'C', 'D, E', 'A', null, null],
      ['B', '00001', 'Işıl Deneme', '* ✗', 'E ✓', '- ?', 33.33, 'Provisional'],
    ]);
  });

  test('is refused when isSupporter is false', async () => {
    const fixture = await createGradedTest({ sheets: ['ABCD'] });

    await expect(receiveTestFile(fixture, { includesAnswers: true })).rejects.toMatchObject({
      failure: 'supporterRequired',
    });
  });
});

test("a class's workbook has its overall ranking", async () => {
  const fixture = await createGradedTest({ sheets: ['ABC-'], studentCount: 2 });

  const { fileName, worksheets } = await receiveFile(fixture, (context) =>
    exportClassRanking(context, fixture.classIds[0], 'en'),
  );

  expect(fileName).toMatch(/^9-A-overall-ranking-\d{4}-\d\d-\d\d\.xls$/);
  expect(worksheets).toEqual({
    Ranking: [
      ['Rank', 'Number', 'Name', 'Mean score', 'Tests taken', 'Note'],
      [1, '00001', 'Işıl Deneme', 75, 1, null],
      [null, '00002', 'Mert Akarsu', null, 0, null],
    ],
  });
});

test.each([
  ['storageFull', new StorageFullError('availableDiskSpace is 0 bytes')],
  ['shareFailed', new Error('shareAsync rejected')],
])('a rejection of shareFile is reported as %s', async (failure, error) => {
  const fixture = await createGradedTest({ sheets: ['ABCD'] });
  const fileSharer = { shareFile: () => Promise.reject(error) };

  await expect(exportTest({ ...fixture, fileSharer }, fixture.testId, DEFAULT_OPTIONS)).rejects.toMatchObject(
    { failure },
  );
});
