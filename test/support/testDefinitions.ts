import { SAMPLE_KEY } from '@/dev/sample/sampleData';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';

/** A ready test of 20 questions and 5 options, with group A and no penalty, unless overrides says otherwise. */
export function createDefinition(overrides = {}) {
  return {
    schoolId: 'school',
    classIds: ['class'],
    name: 'Quiz',
    date: '2027-03-05',
    questionCount: 20,
    optionCount: 5,
    usedQuestionCount: 20,
    groups: ['A'],
    pointPerQuestion: 1,
    penaltyRule: 'none',
    keys: { A: Array.from(SAMPLE_KEY) },
    ...overrides,
  };
}

export function changeTest(storage, testId, changes) {
  return updateTest(storage, testId, { ...getTest(storage.database, testId), ...changes });
}

/** Returns SAMPLE_KEY with the entries of entryByQuestionNumber. */
export function editSampleKey(entryByQuestionNumber) {
  return Array.from(SAMPLE_KEY, (entry, index) => entryByQuestionNumber[index + 1] ?? entry);
}
