import fc from 'fast-check';

import { SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { gradeSheet } from '@/services/grading/gradeSheet';
import { listReviewItems } from '@/services/review/reviewQueue';
import { getTest } from '@/services/tests/getTest';
import { getTestSummary } from '@/services/tests/testSummaries';
import { createResultFixture, GROUP_B_KEY, TWO_GROUPS } from '@/test/support/createResultFixture';
import { PENALTY_RULES } from '@/types/tests';

import { listTestResults } from '../resultQueries';
import { saveManualEntry } from '../saveManualEntry';
import { applyUndoableEdit, undoEdit } from '../undoableEdits';
import { undoResult } from '../undoResult';

// Few students and few distinct sheets, so that duplicates and disputes are frequent.
const studentIndex = fc.nat(2);
const answers = fc.constantFrom(SAMPLE_KEY, GROUP_B_KEY, SAMPLE_READING.answers, `*${SAMPLE_KEY.slice(1)}`);
const group = fc.constantFrom('A', 'B');
const resultIndex = fc.nat();

const reading = fc.record({
  studentNumber: fc.constantFrom('00123', '00124', '00125', '0012?'),
  group: fc.constantFrom('A', 'A', 'A', 'B', '-', '?'),
  answers,
  uncertainQuestions: fc.subarray([1, 9, 20]),
});

function createOperation(kind, fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields });
}

const editOperation = fc.oneof(
  createOperation('answer', {
    resultIndex,
    questionIndex: fc.constantFrom(0, 8, 19),
    answer: fc.constantFrom(...'ABE-*'),
  }),
  createOperation('group', { resultIndex, group }),
  createOperation('student', { resultIndex, studentIndex, replacesExisting: fc.boolean() }),
  createOperation('keep', { resultIndex }),
  createOperation('delete', { resultIndex }),
);
const testOperation = createOperation('changeTest', {
  changes: fc.oneof(
    fc.record({ penaltyRule: fc.constantFrom(...PENALTY_RULES) }),
    fc.record({ usedQuestionCount: fc.integer({ min: 1, max: 20 }) }),
    fc.record({
      keys: fc.record({
        A: fc.array(fc.constantFrom('A', 'B', 'D', 'AC', 'X'), { minLength: 20, maxLength: 20 }),
        B: fc.constantFrom([...SAMPLE_KEY], [...GROUP_B_KEY]),
      }),
    }),
  ),
});
const operations = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: createOperation('scan', { reading }) },
    { weight: 6, arbitrary: editOperation },
    { weight: 2, arbitrary: testOperation },
    { weight: 1, arbitrary: createOperation('undoScan', { resultIndex }) },
    { weight: 1, arbitrary: createOperation('undoEdit') },
    { weight: 1, arbitrary: createOperation('manualEntry', { studentIndex, group, answers }) },
  ),
  { minLength: 10, maxLength: 30 },
);

function listResults({ database, testId }) {
  return listTestResults(database, testId).sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns null when the stored results offer no target for operation. */
function createEdit({ database, testId, studentIds }, operation) {
  const results = listTestResults(database, testId);
  const result = results[operation.resultIndex % results.length];
  if (!result) return null;
  const rival = results.find(
    ({ id, studentId }) => studentId && studentId === result.studentId && id !== result.id,
  );
  if (operation.kind === 'keep' && (result.status === 'superseded' || !rival)) return null;
  return {
    ...operation,
    resultId: result.id,
    discardedResultId: rival?.id,
    studentId: studentIds[operation.studentIndex],
    questionNumber: (operation.questionIndex % getTest(database, testId).usedQuestionCount) + 1,
  };
}

async function applyOperation(fixture, operation, undoRecords) {
  const { storage, database, testId, studentIds } = fixture;
  if (operation.kind === 'scan') {
    fixture.scan(operation.reading);
  } else if (operation.kind === 'changeTest') {
    fixture.changeTest(operation.changes);
  } else if (operation.kind === 'manualEntry') {
    saveManualEntry(storage, testId, { ...operation, studentId: studentIds[operation.studentIndex] });
  } else if (operation.kind === 'undoEdit') {
    if (undoRecords.length > 0) await undoEdit(storage, undoRecords.pop());
  } else {
    const edit = createEdit(fixture, operation);
    if (edit && operation.kind === 'undoScan') undoResult(database, edit.resultId);
    else if (edit) undoRecords.push(await applyUndoableEdit(storage, edit));
  }
}

/** Runs seeded sequences of operations, and calls afterEach after every operation and afterAll after the last. */
function checkSequences({ afterEach, afterAll }, finalInput = fc.constant(null)) {
  const property = fc.asyncProperty(operations, finalInput, async (sequence, input) => {
    const fixture = await createResultFixture();
    fixture.changeTest(TWO_GROUPS);
    const undoRecords = [];
    for (const operation of sequence) {
      await applyOperation(fixture, operation, undoRecords);
      afterEach?.(fixture);
    }
    await afterAll?.(fixture, input);
    fixture.storage.sqlite.close();
  });
  return fc.assert(property, { seed: 20270110, numRuns: 25 });
}

test('stored grades equal a fresh grading after any sequence of edits', () =>
  checkSequences({
    afterEach(fixture) {
      const storedTest = getTest(fixture.database, fixture.testId);
      const results = listResults(fixture);
      expect(results).toEqual(results.map((result) => ({ ...result, ...gradeSheet(storedTest, result) })));
    },
  }));

test('a student with results has exactly one active result', () =>
  checkSequences({
    afterEach(fixture) {
      const assignedResults = listResults(fixture).filter(({ studentId }) => studentId !== null);
      const activeStudentIds = assignedResults
        .filter(({ status }) => status === 'active')
        .map(({ studentId }) => studentId);
      expect(activeStudentIds.sort()).toEqual(
        [...new Set(assignedResults.map(({ studentId }) => studentId))].sort(),
      );
    },
  }));

test('the stored review count equals the length of the queue', () =>
  checkSequences({
    afterEach({ database, testId }) {
      expect(listReviewItems(database, testId)).toHaveLength(
        getTestSummary(database, testId).reviewItemCount,
      );
    },
  }));

test('undoing edits in reverse order restores every result', () =>
  checkSequences(
    {
      async afterAll(fixture, finalEdits) {
        const expectedResults = listResults(fixture);
        const undoRecords = [];
        for (const operation of finalEdits) await applyOperation(fixture, operation, undoRecords);
        for (const record of undoRecords.reverse()) await undoEdit(fixture.storage, record);
        expect(listResults(fixture)).toEqual(expectedResults);
      },
    },
    fc.array(editOperation, { minLength: 1, maxLength: 6 }),
  ));

test('undoing a scan restores the active results', () =>
  checkSequences(
    {
      afterAll(fixture, finalReading) {
        const listActiveResults = () => listResults(fixture).filter(({ status }) => status === 'active');
        const expectedResults = listActiveResults();
        undoResult(fixture.database, fixture.scan(finalReading));
        expect(listActiveResults()).toEqual(expectedResults);
      },
    },
    reading,
  ));
