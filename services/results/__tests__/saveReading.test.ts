import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { createStudent } from '@/services/roster/students';
import { listParticipants } from '@/services/tests/participants';
import { createResultFixture, TWO_GROUPS } from '@/test/support/createResultFixture';

import { listTestResults } from '../resultQueries';
import { saveManualEntry } from '../saveManualEntry';
import { undoResult } from '../undoResult';

let fixture;
beforeEach(async () => {
  fixture = await createResultFixture();
});

describe('saveReading', () => {
  test('acceptance 7: 12 correct, 4 wrong and 4 blank with penaltyRule quarter store net 11 and score 55.00', () => {
    expect(fixture.getResult(fixture.scan()).score).toEqual({
      correctCount: 12,
      wrongCount: 4,
      blankCount: 4,
      netThousandths: 11000,
      scoreHundredths: 5500,
    });
  });

  test.each(['0012?', '99999'])('stores studentNumber %s as an unknown student', (studentNumber) => {
    expect(fixture.getResult(fixture.scan({ studentNumber }))).toMatchObject({
      studentId: null,
      rawNumber: studentNumber,
      status: 'active',
      flagCount: 1,
    });
  });

  test('assumes the only group when group is blank', () => {
    expect(fixture.getResult(fixture.scan({ group: '-' })).group).toBe('A');
  });

  test.each(['-', '?', 'D'])('leaves group %s unscored on a test with groups A and B', (group) => {
    fixture.changeTest(TWO_GROUPS);

    expect(fixture.getResult(fixture.scan({ group }))).toMatchObject({ group: null, score: null });
  });

  test.each([
    [{ templateId: 'q40-o5' }, 'formTypeDiffers'],
    [{ answers: 'ABC' }, 'answers.length is 3'],
  ])('refuses %j and stores nothing', (overrides, expectedMessage) => {
    expect(() => fixture.scan(overrides)).toThrow(expectedMessage);
    expect(listTestResults(fixture.database, fixture.testId)).toEqual([]);
  });

  test('refuses a draft test', () => {
    fixture.changeTest({ keys: {} });

    expect(() => fixture.scan()).toThrow('keyIncomplete');
  });

  test('supersedes an identical earlier result', () => {
    expect(fixture.getStatuses(fixture.scan(), fixture.scan())).toEqual(['superseded', 'active']);
  });

  test('disputes a differing earlier result', () => {
    expect(fixture.getStatuses(fixture.scan(), fixture.scan({ answers: SAMPLE_KEY }))).toEqual([
      'disputed',
      'active',
    ]);
  });

  test('ignores a difference after usedQuestionCount', () => {
    fixture.changeTest({ usedQuestionCount: 12 });

    expect(fixture.getStatuses(fixture.scan(), fixture.scan({ answers: SAMPLE_KEY }))).toEqual([
      'superseded',
      'active',
    ]);
  });

  test('disputes an identical earlier result that was corrected', () => {
    const correctedId = fixture.scan({ answers: `A${SAMPLE_KEY.slice(1)}` });
    fixture.edit(correctedId, { kind: 'answer', questionNumber: 1, answer: SAMPLE_KEY[0] });

    fixture.scan({ answers: SAMPLE_KEY });

    expect(fixture.getResult(correctedId).status).toBe('disputed');
  });

  test('disputes a sheet once when it was scanned twice', () => {
    const resultIds = [fixture.scan(), fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];

    expect(fixture.getStatuses(...resultIds)).toEqual(['superseded', 'disputed', 'active']);
  });
});

describe('undoResult', () => {
  test.each([{}, { answers: SAMPLE_KEY }])(
    'restores the result that a rescan with %j replaced',
    (overrides) => {
      const earlierId = fixture.scan();
      const rescanId = fixture.scan(overrides);

      undoResult(fixture.database, rescanId);

      expect(fixture.getStatuses(earlierId, rescanId)).toEqual(['active', undefined]);
    },
  );

  test('restores the result that counted, although a disputed one is newer', () => {
    const [olderId, newerId] = [fixture.scan(), fixture.scan({ answers: SAMPLE_KEY })];
    fixture.edit(olderId, { kind: 'student', studentId: fixture.studentIds[0], replacesExisting: true });

    undoResult(fixture.database, fixture.scan({ answers: 'A'.repeat(20) }));

    expect(fixture.getStatuses(olderId, newerId)).toEqual(['active', 'disputed']);
  });

  test('does nothing the second time', () => {
    const [earlierId, rescanId] = [fixture.scan(), fixture.scan()];

    undoResult(fixture.database, rescanId);
    undoResult(fixture.database, rescanId);

    expect(fixture.getResult(earlierId).status).toBe('active');
  });

  test('removes a student who took part only through the undone result', () => {
    const { storage, database, classId, testId } = fixture;
    fixture.scan();
    const studentId = createStudent(storage, { classId, number: '00900', name: 'Late Student' });

    undoResult(database, fixture.scan({ studentNumber: '00900' }));

    expect(listParticipants(database, testId)).not.toContainEqual(expect.objectContaining({ studentId }));
  });
});

describe('saveManualEntry', () => {
  test('stores a scored, edited result for studentId', () => {
    const studentId = fixture.studentIds[3];

    const resultId = saveManualEntry(fixture.storage, fixture.testId, {
      studentId,
      group: 'A',
      answers: SAMPLE_KEY,
    });

    expect(fixture.getResult(resultId)).toMatchObject({
      studentId,
      isEdited: true,
      score: { scoreHundredths: 10000 },
    });
  });

  test('refuses a deleted student', () => {
    const entry = { studentId: 'deleted', group: 'A', answers: SAMPLE_KEY };

    expect(() => saveManualEntry(fixture.storage, fixture.testId, entry)).toThrow('recordMissing');
  });
});
