import { loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { saveReading } from '@/services/results/saveReading';
import { createClass } from '@/services/roster/classes';
import { createStudent } from '@/services/roster/students';
import { changeTest } from '@/test/support/testDefinitions';

import { listParticipants } from '../participants';
import { getTestSummary } from '../testSummaries';

let storage;
let sample;
let otherClassId;
let otherStudentId;

beforeEach(async () => {
  storage = await createNodeStorage();
  sample = loadSampleClass(storage);
  otherClassId = createClass(storage, sample.schoolId, '9-C');
  otherStudentId = createStudent(storage, { classId: otherClassId, number: '00900', name: 'Ada Deneme' });
});

const scanSheet = (studentNumber) =>
  saveReading(storage, sample.testId, { ...SAMPLE_READING, studentNumber });
const shareTest = () => changeTest(storage, sample.testId, { classIds: [sample.classId, otherClassId] });
const addNewcomer = () =>
  createStudent(storage, { classId: sample.classId, number: '00800', name: 'Can Örnek' });
const findParticipant = (number) =>
  listParticipants(storage.database, sample.testId).find((participant) => participant.number === number);

test('a student who joins before the first result takes part', () => {
  addNewcomer();

  expect(findParticipant('00800')).toBeDefined();
});

test('a student who joins after the first result does not take part', () => {
  scanSheet('00123');
  addNewcomer();

  expect(findParticipant('00800')).toBeUndefined();
});

test('a student who joined late takes part through a result', () => {
  scanSheet('00123');
  addNewcomer();

  scanSheet('00800');

  expect(findParticipant('00800')).toBeDefined();
});

test('a number from a class that is not on the test is unknown', () => {
  expect(scanSheet('00900').studentId).toBeNull();
});

test('a mixed stack scans into each class of a shared test', () => {
  shareTest();

  const results = [scanSheet('00900'), scanSheet('00123')];

  expect(results.map(({ studentId }) => studentId)).toEqual([otherStudentId, sample.studentIds[0]]);
});

test('a class added after the first result brings its students', () => {
  scanSheet('00123');

  shareTest();

  expect(findParticipant('00900')).toMatchObject({ classId: otherClassId });
});

test('a class removed after the first result takes its students along', () => {
  shareTest();
  scanSheet('00123');

  changeTest(storage, sample.testId, { classIds: [sample.classId] });

  expect(findParticipant('00900')).toBeUndefined();
});

test('the summary counts an unknown student for review, and not as scanned or in the mean', () => {
  shareTest();
  scanSheet('00123');
  saveReading(storage, sample.testId, { ...SAMPLE_READING, studentNumber: '?????', answers: '-'.repeat(20) });

  expect(getTestSummary(storage.database, sample.testId)).toMatchObject({
    scannedCount: 1,
    enrolledCount: 25,
    meanScoreHundredths: 5500,
    reviewItemCount: 1,
  });
});
