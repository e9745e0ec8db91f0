import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { listReviewItems } from '@/services/review/reviewQueue';
import { createClass } from '@/services/roster/classes';
import { deleteClass, deleteStudent } from '@/services/roster/deletion';
import { createResultFixture } from '@/test/support/createResultFixture';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

function deleteFirstStudent() {
  deleteStudent(fixture.database, fixture.studentIds[0]);
}

test('deleting a student queues both results of a dispute as unknown students', () => {
  const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  deleteFirstStudent();

  expect(listReviewItems(fixture.database, fixture.testId)).toMatchObject(
    resultIds.map((resultId) => ({ kind: 'student', resultId })),
  );
});

test('deleting a student deletes the superseded duplicate of a disputed result', () => {
  const resultIds = [fixture.scan(), fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  deleteFirstStudent();

  expect(fixture.getStatuses(...resultIds)).toEqual([undefined, 'active', 'active']);
});

test('deleting a student deletes an undisputed result', () => {
  const resultId = fixture.scan();

  deleteFirstStudent();

  expect(fixture.getResult(resultId)).toBeNull();
});

test('deleting a class keeps the disputed results of a test that another class shares', () => {
  const { storage, database, schoolId, classId } = fixture;
  fixture.changeTest({ classIds: [classId, createClass(storage, schoolId, '9-C')] });
  const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

  deleteClass(database, classId);

  expect(fixture.getStatuses(...resultIds)).toEqual(['active', 'active']);
});
