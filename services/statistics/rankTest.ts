import type { ScanResult } from '@/types/results';
import type { AbsentEntry, PendingEntry, RankedEntry, ScoredResult, TestRanking } from '@/types/statistics';

import { computeRanks } from './computeRanks';
import type { TestRecords } from './loadTestRecords';

type ScoredEntry = Pick<RankedEntry, 'student' | 'result'>;

function isScored(result: ScanResult): result is ScoredResult {
  return result.score !== null;
}

function compareEntries(first: ScoredEntry, second: ScoredEntry): number {
  return (
    second.result.score.scoreHundredths - first.result.score.scoreHundredths ||
    second.result.score.correctCount - first.result.score.correctCount ||
    (first.student.number < second.student.number ? -1 : 1)
  );
}

/** classId null ranks all of the test's classes. A result without a student is pending in every class. */
export function rankTest(records: TestRecords, classId: string | null): TestRanking {
  const classNamesById = new Map<string | null, string>(records.classes.map(({ id, name }) => [id, name]));
  const resultsByStudentId = new Map(records.activeResults.map((result) => [result.studentId, result]));
  const participants = records.participants.filter(
    (participant) => classId === null || participant.classId === classId,
  );

  const scored: ScoredEntry[] = [];
  const pending: PendingEntry[] = [];
  const absent: AbsentEntry[] = [];
  for (const participant of participants) {
    const { studentId, number, name } = participant;
    const student = { studentId, number, name, className: classNamesById.get(participant.classId) ?? null };
    const result = resultsByStudentId.get(studentId);
    if (!result) absent.push({ kind: 'absent', student });
    else if (isScored(result)) scored.push({ student, result });
    else pending.push({ kind: 'pending', student, result });
  }
  for (const result of records.activeResults) {
    if (result.studentId === null) pending.push({ kind: 'pending', student: null, result });
  }

  scored.sort(compareEntries);
  const ranks = computeRanks(scored.map(({ result }) => result.score.scoreHundredths));
  return {
    ranked: scored.map(({ student, result }, index) => ({
      kind: 'ranked',
      rank: ranks[index],
      student,
      result,
    })),
    pending,
    absent,
    enrolledCount: participants.length,
    scannedCount: participants.length - absent.length,
  };
}
