import fc from 'fast-check';

import { gradeSheet } from '@/services/grading/gradeSheet';
import { listReviewItems } from '@/services/review/reviewQueue';
import { getTest } from '@/services/tests/getTest';
import { getTestSummary } from '@/services/tests/testSummaries';
import { applyOperation, checkSequences, editOperation, reading } from '@/test/support/editSequences';

import { haveSameMarks } from '../duplicateResults';
import { listTestResults } from '../resultQueries';
import { undoEdit } from '../undoableEdits';
import { undoResult } from '../undoResult';

function listResults({ database, testId }) {
  return listTestResults(database, testId).sort((first, second) => first.id.localeCompare(second.id));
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

test('every superseded result has the marks of an active or a disputed result of its student', () =>
  checkSequences({
    afterEach(fixture) {
      const storedTest = getTest(fixture.database, fixture.testId);
      const results = listResults(fixture);
      const originals = results.filter(({ status }) => status !== 'superseded');
      const hasOriginal = (result) =>
        originals.some(
          (original) =>
            original.studentId === result.studentId && haveSameMarks(storedTest, original, result),
        );
      expect(results.filter((result) => !hasOriginal(result))).toEqual([]);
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
