import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { createClass } from '@/services/roster/classes';
import { createStudent } from '@/services/roster/students';
import { createResultFixture, GROUP_B_KEY, TWO_GROUPS } from '@/test/support/createResultFixture';

import { listResultPictures } from '../resultPictures';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

function assignStudent(resultId, studentIndex, replacesExisting = true) {
  fixture.edit(resultId, { kind: 'student', studentId: fixture.studentIds[studentIndex], replacesExisting });
}

function listPictureKinds(resultId) {
  return listResultPictures(fixture.database, resultId).map(({ kind }) => kind);
}

describe('answer', () => {
  test.each([
    ['A', 4875],
    ['-', 5000],
    ['*', 4875],
  ])('changing a correct answer to %s stores scoreHundredths %d and isEdited', (answer, scoreHundredths) => {
    const resultId = fixture.scan();

    fixture.edit(resultId, { kind: 'answer', questionNumber: 1, answer });

    expect(fixture.getResult(resultId)).toMatchObject({ isEdited: true, score: { scoreHundredths } });
  });

  test('confirming an uncertain answer ends isProvisional without isEdited', () => {
    const resultId = fixture.scan({ uncertainQuestions: [1] });

    fixture.edit(resultId, { kind: 'answer', questionNumber: 1, answer: 'B' });

    expect(fixture.getResult(resultId)).toMatchObject({
      isProvisional: false,
      isEdited: false,
      flagCount: 0,
    });
  });

  test.each([
    [0, 'A'],
    [21, 'A'],
    [1, 'F'],
    [1, 'AB'],
  ])('refuses questionNumber %d with answer %s', (questionNumber, answer) => {
    expect(() => fixture.edit(fixture.scan(), { kind: 'answer', questionNumber, answer })).toThrow(
      RangeError,
    );
  });

  test('changing a superseded result disputes it', () => {
    const resultIds = [fixture.scan(), fixture.scan()];

    fixture.edit(resultIds[0], { kind: 'answer', questionNumber: 1, answer: 'A' });

    expect(fixture.getStatuses(...resultIds)).toEqual(['disputed', 'active']);
  });
});

describe('group', () => {
  beforeEach(() => fixture.changeTest(TWO_GROUPS));

  test('setting a missing group scores the result with that key', () => {
    const resultId = fixture.scan({ group: '-', answers: GROUP_B_KEY });

    fixture.edit(resultId, { kind: 'group', group: 'B' });

    expect(fixture.getResult(resultId)).toMatchObject({ isEdited: true, score: { scoreHundredths: 10000 } });
  });

  test('confirming the marked group clears suggestedGroup', () => {
    const resultId = fixture.scan({ answers: GROUP_B_KEY });

    fixture.edit(resultId, { kind: 'group', group: 'A' });

    expect(fixture.getResult(resultId)).toMatchObject({ group: 'A', suggestedGroup: null, flagCount: 0 });
  });

  test('refuses a group that the test does not use', () => {
    expect(() => fixture.edit(fixture.scan(), { kind: 'group', group: 'C' })).toThrow(RangeError);
  });
});

describe('student', () => {
  test('assigning an unknown student clears the flag and keeps rawNumber', () => {
    const resultId = fixture.scan({ studentNumber: '124??' });

    assignStudent(resultId, 1);

    expect(fixture.getResult(resultId)).toMatchObject({
      studentId: fixture.studentIds[1],
      rawNumber: '124??',
      status: 'active',
      isEdited: true,
      flagCount: 0,
    });
  });

  test.each([
    [true, ['disputed', 'active']],
    [false, ['active', 'disputed']],
  ])('replacesExisting %s leaves the existing and the assigned result %j', (replacesExisting, expected) => {
    const resultIds = [fixture.scan(), fixture.scan({ studentNumber: '?????', answers: SAMPLE_KEY })];

    assignStudent(resultIds[1], 0, replacesExisting);

    expect(fixture.getStatuses(...resultIds)).toEqual(expected);
  });

  test.each([0, 1])(
    'giving sheet %d of two with one number to another student activates both',
    (sheetIndex) => {
      const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

      assignStudent(resultIds[sheetIndex], 1);

      expect(fixture.getStatuses(...resultIds)).toEqual(['active', 'active']);
    },
  );

  test('a duplicate follows its result to the other student', () => {
    const [duplicateId, resultId] = [fixture.scan(), fixture.scan()];

    assignStudent(resultId, 1);

    expect(fixture.getResult(duplicateId)).toMatchObject({
      studentId: fixture.studentIds[1],
      status: 'superseded',
    });
  });

  test('a superseded result moves alone, for two students with the same answers', () => {
    const resultIds = [fixture.scan(), fixture.scan()];

    assignStudent(resultIds[0], 1);

    expect(fixture.getStatuses(...resultIds)).toEqual(['active', 'active']);
  });

  test('refuses a student of a class that does not take the test', () => {
    const classId = createClass(fixture.storage, fixture.schoolId, '10-A');
    const studentId = createStudent(fixture.storage, { classId, number: '00900', name: 'Other Class' });

    expect(() => fixture.edit(fixture.scan(), { kind: 'student', studentId })).toThrow('recordMissing');
  });
});

describe('delete and keep', () => {
  test('delete removes an identical superseded duplicate', () => {
    const resultIds = [fixture.scan(), fixture.scan()];

    fixture.edit(resultIds[1], { kind: 'delete' });

    expect(fixture.getStatuses(...resultIds)).toEqual([undefined, undefined]);
  });

  test('delete removes the duplicate of a result that was corrected afterwards', () => {
    const resultIds = [fixture.scan(), fixture.scan()];
    fixture.edit(resultIds[1], { kind: 'answer', questionNumber: 1, answer: 'A' });

    fixture.edit(resultIds[1], { kind: 'delete' });

    expect(fixture.getStatuses(...resultIds)).toEqual([undefined, undefined]);
  });

  test('delete activates a differing sheet', () => {
    const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

    fixture.edit(resultIds[1], { kind: 'delete' });

    expect(fixture.getStatuses(...resultIds)).toEqual(['active', undefined]);
  });

  test('delete activates a replaced sheet that differs since usedQuestionCount grew', () => {
    fixture.changeTest({ usedQuestionCount: 12 });
    const resultIds = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];
    fixture.changeTest({ usedQuestionCount: 20 });

    fixture.edit(resultIds[1], { kind: 'delete' });

    expect(fixture.getStatuses(...resultIds)).toEqual(['active', undefined]);
  });

  test('keep deletes discardedResultId and leaves a third sheet disputed', () => {
    const resultIds = [
      fixture.scan(),
      fixture.scan({ answers: GROUP_B_KEY }),
      fixture.scan({ answers: SAMPLE_KEY }),
    ];

    fixture.edit(resultIds[0], { kind: 'keep', discardedResultId: resultIds[2] });

    expect(fixture.getStatuses(...resultIds)).toEqual(['active', 'disputed', undefined]);
  });

  test('an edit of a deleted result throws recordMissing', () => {
    expect(() => fixture.edit('deleted', { kind: 'delete' })).toThrow('recordMissing');
  });
});

describe('pictures', () => {
  test('confirming a question discards only its picture', async () => {
    const resultId = fixture.scan({ uncertainQuestions: [1, 2] });
    await fixture.addPicture(resultId, 'question', 1);
    await fixture.addPicture(resultId, 'question', 2);

    fixture.edit(resultId, { kind: 'answer', questionNumber: 1, answer: 'B' });

    expect(listResultPictures(fixture.database, resultId)).toMatchObject([{ questionNumber: 2 }]);
  });

  test('assigning a student discards the identity picture and keeps the sheet image', async () => {
    const resultId = fixture.scan({ studentNumber: '?????' });
    await fixture.addPicture(resultId, 'identity');
    await fixture.addPicture(resultId, 'sheet');

    assignStudent(resultId, 1);

    expect(listPictureKinds(resultId)).toEqual(['sheet']);
  });

  test('the identity picture stays while the student has a disputed result', async () => {
    fixture.scan();
    const resultId = fixture.scan({ studentNumber: '?????', answers: SAMPLE_KEY });
    await fixture.addPicture(resultId, 'identity');

    assignStudent(resultId, 0);

    expect(listPictureKinds(resultId)).toEqual(['identity']);
  });
});
