import { getClassRanking, getClassReviewItems } from '../getClassRanking';
import { listStudentScores } from '../listStudentScores';
import { createGradedTest } from '@/test/support/createGradedTest';

test('ranks by the mean of the tests taken, and lists a student without tests last', async () => {
  const { database, classIds, addTest, saveSheet } = await createGradedTest({
    sheets: ['ABC-', 'ABCD', 'A---'],
    studentCount: 4,
  });

  saveSheet(2, 'AB--', { testId: addTest() });

  expect(getClassRanking(database, classIds[0])).toMatchObject([
    { rank: 1, number: '00002', meanScoreHundredths: 7500, takenTestCount: 2 },
    { rank: 1, number: '00001', meanScoreHundredths: 7500, takenTestCount: 1 },
    { rank: 3, number: '00003', meanScoreHundredths: 2500, takenTestCount: 1 },
    { rank: null, number: '00004', meanScoreHundredths: null, takenTestCount: 0 },
  ]);
});

test('a mean of 0 has a rank', async () => {
  const { database, classIds } = await createGradedTest({ sheets: ['----'] });

  expect(getClassRanking(database, classIds[0])).toMatchObject([{ rank: 1, meanScoreHundredths: 0 }]);
});

test('replaced and unscored results do not count', async () => {
  const { database, classIds, addTest, saveSheet } = await createGradedTest({ sheets: ['ABCD'] });

  saveSheet(1, 'AB--');
  saveSheet(1, 'ABCD', { testId: addTest(), group: '?' });

  expect(getClassRanking(database, classIds[0])).toMatchObject([
    { meanScoreHundredths: 5000, takenTestCount: 1 },
  ]);
});

test("a result from the student's earlier class does not count", async () => {
  const { database, classIds, addTest, saveSheet } = await createGradedTest({
    classNames: ['9-A', '9-B'],
    studentCount: 1,
  });
  saveSheet(1, 'ABCD', { testId: addTest({ classIds: [classIds[0]] }) });

  database.run('UPDATE students SET class_id = ?', [classIds[1]]);

  expect(getClassRanking(database, classIds[1])).toMatchObject([{ rank: null, takenTestCount: 0 }]);
});

test('a provisional result makes the mean provisional', async () => {
  const { database, classIds, saveSheet } = await createGradedTest({ sheets: ['ABCD'], studentCount: 2 });

  saveSheet(2, 'AB--', { uncertainQuestions: [3] });

  expect(getClassRanking(database, classIds[0]).map(({ isProvisional }) => isProvisional)).toEqual([
    false,
    true,
  ]);
});

test('getClassReviewItems counts the review items and names a test that has one', async () => {
  const { database, classIds, addTest, saveSheet } = await createGradedTest({ sheets: ['ABCD'] });
  const testId = addTest();

  saveSheet(1, 'AB--', { testId, uncertainQuestions: [3, 4] });

  expect(getClassReviewItems(database, classIds[0])).toEqual({ count: 2, testId });
});

test("listStudentScores returns active results in the order of their tests' dates", async () => {
  const { database, addTest, saveSheet } = await createGradedTest({ date: '2027-03-01', sheets: ['----'] });
  const { studentId } = saveSheet(1, 'ABCD');

  saveSheet(1, 'A---', { testId: addTest({ date: '2027-02-01' }) });

  expect(listStudentScores(database, studentId)).toMatchObject([
    { date: '2027-02-01', scoreHundredths: 2500 },
    { date: '2027-03-01', scoreHundredths: 10000 },
  ]);
});
