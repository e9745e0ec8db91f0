import { BLANK_ANSWER, MULTIPLE_ANSWER, OPTION_LETTERS } from '@/constants/answers';
import { createRandom } from '@/dev/sample/createRandom';
import { SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import { getTemplateId } from '@/services/forms/templates';
import { saveReading } from '@/services/results/saveReading';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { createStudent } from '@/services/roster/students';
import { requireTest } from '@/services/tests/getTest';
import { listParticipants } from '@/services/tests/participants';
import { createTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';
import type { TestDetails } from '@/types/tests';

type Roster = Pick<TestDetails, 'schoolId' | 'classIds'>;

const BLANK_RATIO = 0.15;
const MULTIPLE_RATIO = 0.03;

function drawOption(random: () => number): string {
  return OPTION_LETTERS[Math.floor(random() * OPTION_LETTERS.length)];
}

function drawAnswers(random: () => number, key: string[]): string {
  const ability = 0.15 + 0.85 * random();
  const answers = key.map((keyEntry) => {
    if (random() < ability) return keyEntry;
    const draw = random();
    if (draw < MULTIPLE_RATIO) return MULTIPLE_ANSWER;
    return draw < MULTIPLE_RATIO + BLANK_RATIO ? BLANK_ANSWER : drawOption(random);
  });
  return answers.join('');
}

/** Adds a school whose students are numbered from 00001 and spread evenly over classNames. */
export function seedRoster(storage: StorageContext, classNames: string[], studentCount: number): Roster {
  const schoolId = createSchool(storage, 'Çamlıtepe High School');
  const classIds = classNames.map((name) => createClass(storage, schoolId, name));
  for (let index = 0; index < studentCount; index++) {
    const { name } = SAMPLE_STUDENTS[index % SAMPLE_STUDENTS.length];
    createStudent(storage, { classId: classIds[index % classIds.length], number: String(index + 1), name });
  }
  return { schoolId, classIds };
}

/** Adds a ready test with random keys, by default of 40 questions in group A. Returns its id. */
export function seedTest(storage: StorageContext, details: Roster & Partial<TestDetails>): string {
  const { questionCount = 40, groups = ['A'] } = details;
  const random = createRandom(questionCount);
  const drawKey = (): string[] => Array.from({ length: questionCount }, () => drawOption(random));
  return createTest(storage, {
    name: 'Physics final',
    date: '2027-01-08',
    questionCount,
    optionCount: 5,
    usedQuestionCount: questionCount,
    groups,
    pointPerQuestion: 1,
    penaltyRule: 'quarter',
    keys: Object.fromEntries(groups.map((group) => [group, drawKey()])),
    ...details,
  });
}

/** Saves a plausible sheet for each of the test's first sheetCount participants. */
export function seedSimulatedResults(
  storage: StorageContext,
  testId: string,
  sheetCount: number,
  seed = 1,
): void {
  const test = requireTest(storage.database, testId);
  const random = createRandom(seed * 7919);
  for (const { number } of listParticipants(storage.database, testId).slice(0, sheetCount)) {
    const group = test.groups[Math.floor(random() * test.groups.length)];
    saveReading(storage, testId, {
      templateId: getTemplateId(test.questionCount, test.optionCount),
      studentNumber: number,
      group,
      answers: drawAnswers(random, test.keys[group] ?? []),
      uncertainQuestions: [],
    });
  }
}
