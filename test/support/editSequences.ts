import fc from 'fast-check';

import { SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { listTestResults } from '@/services/results/resultQueries';
import { saveManualEntry } from '@/services/results/saveManualEntry';
import { applyUndoableEdit, undoEdit } from '@/services/results/undoableEdits';
import { undoResult } from '@/services/results/undoResult';
import { createClass } from '@/services/roster/classes';
import { deleteClass, deleteStudent } from '@/services/roster/deletion';
import { getStudent, updateStudent } from '@/services/roster/students';
import { getTest } from '@/services/tests/getTest';
import { ValidationError } from '@/services/validation';
import { PENALTY_RULES } from '@/types/tests';

import { createResultFixture, GROUP_B_KEY, TWO_GROUPS } from './createResultFixture';

const THREE_KEYS = { ...TWO_GROUPS.keys, C: [...'D'.repeat(20)] };

// Few students and few distinct sheets, so that duplicates and disputes are frequent.
const studentIndex = fc.nat(2);
const answers = fc.constantFrom(SAMPLE_KEY, GROUP_B_KEY, SAMPLE_READING.answers, `*${SAMPLE_KEY.slice(1)}`);
const group = fc.constantFrom('A', 'B');
const resultIndex = fc.nat();

export const reading = fc.record({
  studentNumber: fc.constantFrom('00123', '00124', '00125', '0012?'),
  group: fc.constantFrom('A', 'A', 'A', 'B', 'C', '-', '?'),
  answers,
  uncertainQuestions: fc.subarray([1, 9, 20]),
});

function createOperation(kind, fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields });
}

export const editOperation = fc.oneof(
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
    fc.record({ groups: fc.constantFrom(['A'], ['A', 'B'], ['A', 'B', 'C']), keys: fc.constant(THREE_KEYS) }),
    fc.record({
      keys: fc.record({
        A: fc.array(fc.constantFrom('A', 'B', 'D', 'AC', 'X'), { minLength: 20, maxLength: 20 }),
        B: fc.constantFrom([...SAMPLE_KEY], [...GROUP_B_KEY]),
        C: fc.constant(THREE_KEYS.C),
      }),
    }),
  ),
});
// The test starts with class 0, which has every student. Class 1 is empty.
const rosterOperation = fc.oneof(
  { weight: 3, arbitrary: createOperation('moveStudent', { studentIndex, classIndex: fc.nat(1) }) },
  { weight: 3, arbitrary: createOperation('setClasses', { hasSecondClass: fc.boolean() }) },
  { weight: 2, arbitrary: createOperation('deleteStudent', { studentIndex }) },
  { weight: 1, arbitrary: createOperation('deleteSecondClass') },
);
const operations = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: createOperation('scan', { reading }) },
    { weight: 6, arbitrary: editOperation },
    { weight: 2, arbitrary: testOperation },
    { weight: 2, arbitrary: rosterOperation },
    { weight: 1, arbitrary: createOperation('undoScan', { resultIndex }) },
    { weight: 1, arbitrary: createOperation('undoEdit') },
    { weight: 1, arbitrary: createOperation('manualEntry', { studentIndex, group, answers }) },
  ),
  { minLength: 10, maxLength: 30 },
);

/** Returns null when the stored results offer no target for operation. */
function createEdit({ database, testId, studentIds }, operation) {
  const results = listTestResults(database, testId);
  const result = results[operation.resultIndex % results.length];
  if (!result) return null;
  const rival = results.find(
    ({ id, studentId }) => studentId && studentId === result.studentId && id !== result.id,
  );
  if (operation.kind === 'keep' && (result.status === 'superseded' || !rival)) return null;
  const test = getTest(database, testId);
  if (operation.kind === 'group' && !test.groups.includes(operation.group)) return null;
  return {
    ...operation,
    resultId: result.id,
    discardedResultId: rival?.id,
    studentId: studentIds[operation.studentIndex],
    questionNumber: (operation.questionIndex % test.usedQuestionCount) + 1,
  };
}

async function runOperation(fixture, operation, undoRecords) {
  const { storage, database, testId, studentIds, classIds } = fixture;
  const studentId = studentIds[operation.studentIndex] ?? null;
  switch (operation.kind) {
    case 'scan':
      return fixture.scan(operation.reading);
    case 'manualEntry':
      return saveManualEntry(storage, testId, { ...operation, studentId });
    case 'changeTest':
      return fixture.changeTest(operation.changes);
    case 'setClasses':
      return fixture.changeTest({ classIds: operation.hasSecondClass ? classIds : [classIds[0]] });
    case 'moveStudent':
      return updateStudent(database, studentId, {
        ...getStudent(database, studentId),
        classId: classIds[operation.classIndex],
      });
    case 'deleteStudent':
      return deleteStudent(database, studentId);
    case 'deleteSecondClass':
      return deleteClass(database, classIds[1]);
    case 'undoEdit':
      return undoRecords.length > 0 && undoEdit(storage, undoRecords.pop());
    default: {
      const edit = createEdit(fixture, operation);
      if (edit && operation.kind === 'undoScan') return undoResult(database, edit.resultId);
      return edit && undoRecords.push(await applyUndoableEdit(storage, edit));
    }
  }
}

/** Ignores an operation that the app refuses, such as removing a locked group. */
export async function applyOperation(fixture, operation, undoRecords) {
  await runOperation(fixture, operation, undoRecords).catch((error) => {
    if (!(error instanceof ValidationError)) throw error;
  });
}

async function createSequenceFixture() {
  const fixture = await createResultFixture();
  fixture.changeTest(TWO_GROUPS);
  return { ...fixture, classIds: [fixture.classId, createClass(fixture.storage, fixture.schoolId, '9-C')] };
}

/** Runs seeded sequences of operations, and calls afterEach after every operation and afterAll after the last. */
export function checkSequences({ afterEach, afterAll }, finalInput = fc.constant(null)) {
  const property = fc.asyncProperty(operations, finalInput, async (sequence, input) => {
    const fixture = await createSequenceFixture();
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
