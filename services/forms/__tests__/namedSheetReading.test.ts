import { loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { readSheet } from '@/services/reader/readSheet';
import { createFrameReader } from '@/services/scan/createFrameReader';
import { createScanSession } from '@/services/scan/scanSession';
import { getTest } from '@/services/tests/getTest';
import { listMarks, markPage } from '@/test/support/sheets/markPage';
import { photographPage } from '@/test/support/sheets/photographPage';
import { printPage } from '@/test/support/sheets/printPage';

import { listTestSheetStudents } from '../sheetStudents';

const FRAME_INTERVAL_MS = 100;
const HOLD_DURATION_MS = 2000;
const MAX_LENGTH_NAME = 'Şükrüye Gülçiçek Işıl '.repeat(4).slice(0, 80);
/** The student marks no number: it is printed. */
const STUDENT_MARKS = { ...SAMPLE_READING, studentNumber: '-----' };

let skia;

beforeAll(async () => {
  skia = await loadNodeSkia();
});

async function photographNamedSheet(student, content, pencilDarkness = 0.5) {
  const page = await printPage(SAMPLE_READING.templateId, student);
  return photographPage(markPage(page, listMarks(page.template, content, pencilDarkness)));
}

/** Holds the first participant's sheet in view with auto-read on. */
async function scanNamedSheet(content) {
  const storage = await createNodeStorage();
  const { testId, studentIds } = loadSampleClass(storage);
  const frame = await photographNamedSheet(listTestSheetStudents(storage.database, testId)[0], content);
  let now = 0;
  const readCues = { playSound() {}, vibrate() {} };
  const context = { ...storage, skia, readCues, clock: { now: () => now } };
  const session = createScanSession(context, createFrameReader(skia));
  const options = { test: getTest(storage.database, testId), isAutoRead: true, isPaused: false };
  for (; now <= HOLD_DURATION_MS; now += FRAME_INTERVAL_MS) {
    session.processFrame(frame, options);
    await new Promise(setImmediate);
  }
  const results = storage.database.getAll('SELECT student_id, score_hundredths FROM results');
  return { results, status: session.getState().status, studentId: studentIds[0] };
}

test.each([0.7, 0.5, 0.3])(
  'reads the printed number and the answers at pencilDarkness %d, under an 80-character name',
  async (pencilDarkness) => {
    const student = { number: '90417', name: MAX_LENGTH_NAME, className: '9-B' };
    const frame = await photographNamedSheet(student, STUDENT_MARKS, pencilDarkness);
    expect(readSheet(skia, frame).reading).toEqual({ ...SAMPLE_READING, studentNumber: '90417' });
  },
);

test('auto mode saves an answered named sheet for its student', async () => {
  const { results, studentId } = await scanNamedSheet(STUDENT_MARKS);
  expect(results).toEqual([{ student_id: studentId, score_hundredths: 5500 }]);
});

test('auto mode does not save an unanswered named sheet', async () => {
  const outcome = await scanNamedSheet({ ...STUDENT_MARKS, group: '-', answers: '-'.repeat(20) });
  expect(outcome).toMatchObject({ results: [], status: 'emptySheet' });
});
