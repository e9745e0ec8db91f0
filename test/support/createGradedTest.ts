import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { seedRoster, seedTest } from '@/scripts/support/seedSimulatedTest';
import { saveReading } from '@/services/results/saveReading';

import { computeTestStatistics } from '@/services/statistics/computeTestStatistics';
import { loadTestRecords } from '@/services/statistics/loadTestRecords';

const QUESTION_COUNT = 20;

/**
 * Creates a test without a penalty that uses as many questions as keys.A has entries. sheets[index] is the answers
 * of student index + 1, who is in classNames[index % classNames.length].
 */
export async function createGradedTest({
  keys = { A: ['A', 'B', 'C', 'D'] },
  sheets = [],
  studentCount = sheets.length,
  classNames = ['9-A'],
  ...details
}) {
  const storage = await createNodeStorage();
  const roster = seedRoster(storage, classNames, studentCount);

  function addTest(overrides = {}) {
    return seedTest(storage, {
      ...roster,
      questionCount: QUESTION_COUNT,
      usedQuestionCount: keys.A.length,
      groups: Object.keys(keys),
      penaltyRule: 'none',
      keys,
      ...details,
      ...overrides,
    });
  }
  const firstTestId = addTest();

  function saveSheet(studentNumber, answers, { testId = firstTestId, ...overrides } = {}) {
    return saveReading(storage, testId, {
      templateId: 'q20-o5',
      studentNumber: String(studentNumber).padStart(5, '0'),
      group: 'A',
      answers: answers.padEnd(QUESTION_COUNT, '-'),
      uncertainQuestions: [],
      ...overrides,
    });
  }
  sheets.forEach((answers, index) => saveSheet(index + 1, answers));

  function getStatistics(classId = null) {
    return computeTestStatistics(loadTestRecords(storage.database, firstTestId), classId);
  }
  return { ...storage, ...roster, testId: firstTestId, addTest, saveSheet, getStatistics };
}
