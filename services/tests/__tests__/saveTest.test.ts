import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { getResult } from '@/services/results/resultQueries';
import { saveReading } from '@/services/results/saveReading';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { updateSettings } from '@/services/settings/settings';
import { changeTest, createDefinition, editSampleKey } from '@/test/support/testDefinitions';

import { countActiveResults, deleteTest } from '../deleteTest';
import { getTest } from '../getTest';
import { createTest } from '../saveTest';

let storage;
let sample;

beforeEach(async () => {
  storage = await createNodeStorage();
  sample = loadSampleClass(storage);
});

function createAndGetTest(overrides) {
  const definition = createDefinition({
    schoolId: sample.schoolId,
    classIds: [sample.classId],
    ...overrides,
  });
  return getTest(storage.database, createTest(storage, definition));
}

const changeSampleTest = (changes) => changeTest(storage, sample.testId, changes);
const scanSheet = (overrides = {}) =>
  saveReading(storage, sample.testId, { ...SAMPLE_READING, ...overrides });
const getScore = ({ id }) => getResult(storage.database, id).score?.scoreHundredths;
const errorWithCode = (code) => expect.objectContaining({ code });

describe('createTest', () => {
  test('stores every field', () => {
    const fields = {
      name: "Robert'); DROP TABLE tests; --",
      date: '2028-02-29',
      usedQuestionCount: 17,
      pointPerQuestion: 2.5,
      penaltyRule: 'third',
      groups: ['A', 'C'],
      keys: { A: editSampleKey({ 1: 'X' }), C: editSampleKey({ 2: 'AC' }) },
    };

    expect(createAndGetTest(fields)).toMatchObject({ ...fields, classIds: [sample.classId], state: 'ready' });
  });

  test.each([
    ['an empty entry', { keys: { A: editSampleKey({ 20: '' }) } }],
    ['a group without a key', { groups: ['A', 'B'] }],
    ['an entry that the form has no option for', { optionCount: 4 }],
  ])('stores a draft with %s', (_title, overrides) => {
    expect(createAndGetTest(overrides).state).toBe('draft');
  });

  test('needs no key after usedQuestionCount', () => {
    const keys = { A: Array.from(SAMPLE_KEY.slice(0, 17)) };

    expect(createAndGetTest({ usedQuestionCount: 17, keys }).state).toBe('ready');
  });

  test('drops the key of a group that is not used', () => {
    expect(createAndGetTest({ keys: { A: editSampleKey({}), B: editSampleKey({}) } }).groups).toEqual(['A']);
  });

  test.each([
    [{ name: '  ' }, 'nameInvalid'],
    [{ name: 'x'.repeat(81) }, 'nameInvalid'],
    [{ classIds: [] }, 'classRequired'],
    [{ classIds: ['deleted'] }, 'recordMissing'],
    [{ groups: [] }, 'groupRequired'],
    [{ usedQuestionCount: 0 }, 'usedQuestionCountInvalid'],
    [{ usedQuestionCount: 21 }, 'usedQuestionCountInvalid'],
    [{ usedQuestionCount: 1.5 }, 'usedQuestionCountInvalid'],
    [{ pointPerQuestion: 0 }, 'pointInvalid'],
    [{ pointPerQuestion: NaN }, 'pointInvalid'],
    [{ pointPerQuestion: 1001 }, 'pointInvalid'],
  ])('refuses %j with %s', (overrides, code) => {
    expect(() => createAndGetTest(overrides)).toThrow(errorWithCode(code));
  });

  test('refuses a class of another school', () => {
    const otherClassId = createClass(storage, createSchool(storage, 'Other'), '9-B');

    expect(() => createAndGetTest({ classIds: [sample.classId, otherClassId] })).toThrow(
      errorWithCode('recordMissing'),
    );
  });
});

describe('rescoring', () => {
  test.each([
    ['a key entry', { keys: { A: editSampleKey({ 3: 'B' }) } }, 4875],
    ['a cancelled blank question', { keys: { A: editSampleKey({ 20: 'X' }) } }, 6000],
    ['a second accepted option', { keys: { A: editSampleKey({ 13: 'AB' }) } }, 6125],
    ['penaltyRule', { penaltyRule: 'none' }, 6000],
    ['usedQuestionCount', { usedQuestionCount: 12 }, 10000],
  ])('follows %s', (_title, changes, expected) => {
    const result = scanSheet();

    changeSampleTest(changes);

    expect(getScore(result)).toBe(expected);
  });

  test('changedScoreCount counts only the active results whose score changed', () => {
    scanSheet();
    scanSheet();
    scanSheet({ studentNumber: '00124', answers: SAMPLE_KEY });

    expect(changeSampleTest({ penaltyRule: 'none' })).toEqual({ changedScoreCount: 1 });
  });

  test('also updates a replaced result', () => {
    const replacedResult = scanSheet();
    scanSheet();

    changeSampleTest({ penaltyRule: 'none' });

    expect(getScore(replacedResult)).toBe(6000);
  });

  test('scores a sheet once its marked group is added', () => {
    const result = scanSheet({ group: 'B' });

    changeSampleTest({ groups: ['A', 'B'], keys: { A: editSampleKey({}), B: editSampleKey({}) } });

    expect(getScore(result)).toBe(5500);
  });

  test('flags an uncertain row once the test is long enough to use it', () => {
    changeSampleTest({ usedQuestionCount: 17 });
    const result = scanSheet({ uncertainQuestions: [19] });

    changeSampleTest({ usedQuestionCount: 20 });

    expect(getResult(storage.database, result.id)).toMatchObject({ isProvisional: true, flagCount: 1 });
  });

  test('commits the edit and the scores once', () => {
    scanSheet();
    const listener = jest.fn();
    storage.database.subscribe(listener);

    changeSampleTest({ penaltyRule: 'none' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the old key when the scores cannot be stored', () => {
    scanSheet();
    storage.connection.execute(
      "CREATE TRIGGER fail BEFORE UPDATE ON results BEGIN SELECT RAISE(ABORT, 'write failed'); END",
    );

    expect(() => changeSampleTest({ keys: { A: editSampleKey({ 3: 'B' }) } })).toThrow('write failed');
    expect(getTest(storage.database, sample.testId).keys.A.join('')).toBe(SAMPLE_KEY);
  });

  test('the default penaltyRule does not change an existing test', () => {
    updateSettings(storage.database, { penaltyRule: 'third' });

    expect(getTest(storage.database, sample.testId).penaltyRule).toBe('quarter');
  });
});

describe('locks', () => {
  test.each([
    [{ questionCount: 25 }, 'formTypeLocked'],
    [{ optionCount: 4 }, 'formTypeLocked'],
    [{ groups: ['B'], keys: { B: editSampleKey({}) } }, 'groupLocked'],
    [{ groups: ['A', 'B'] }, 'keyIncomplete'],
  ])('a test with results refuses %j with %s', (changes, code) => {
    scanSheet();

    expect(() => changeSampleTest(changes)).toThrow(errorWithCode(code));
  });

  test('a class with results cannot be removed', () => {
    scanSheet();
    const otherClassId = createClass(storage, sample.schoolId, '9-C');

    expect(() => changeSampleTest({ classIds: [otherClassId] })).toThrow(errorWithCode('classLocked'));
  });

  test('a test whose only result is unassigned cannot move to another school', () => {
    scanSheet({ studentNumber: '?????' });
    const schoolId = createSchool(storage, 'Other');
    const classIds = [createClass(storage, schoolId, '9-B')];

    expect(() => changeSampleTest({ schoolId, classIds })).toThrow(errorWithCode('classLocked'));
  });

  test('a group without results can be removed', () => {
    changeSampleTest({ groups: ['A', 'B'], keys: { A: editSampleKey({}), B: editSampleKey({}) } });
    scanSheet();

    changeSampleTest({ groups: ['A'] });

    expect(getTest(storage.database, sample.testId).groups).toEqual(['A']);
  });

  test('a test without results can change its form and return to draft', () => {
    changeSampleTest({ questionCount: 25, usedQuestionCount: 25 });

    expect(getTest(storage.database, sample.testId)).toMatchObject({ questionCount: 25, state: 'draft' });
  });
});

describe('deleteTest', () => {
  test('countActiveResults leaves out replaced results', () => {
    scanSheet();
    scanSheet();
    scanSheet({ studentNumber: '?????' });

    expect(countActiveResults(storage.database, sample.testId)).toBe(2);
  });

  test.each(['tests', 'answer_keys', 'test_classes', 'results', 'stored_participants'])(
    'empties %s',
    (tableName) => {
      scanSheet();

      deleteTest(storage.database, sample.testId);

      expect(storage.database.getAll(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );
});
