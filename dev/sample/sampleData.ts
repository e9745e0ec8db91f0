import { BLANK_ANSWER, OPTION_LETTERS } from '@/constants/answers';
import { toCalendarDate } from '@/services/calendarDate';
import { saveReading } from '@/services/results/saveReading';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { createStudent } from '@/services/roster/students';
import { createTest } from '@/services/tests/saveTest';
import type { StorageContext } from '@/types/dependencies';
import type { SheetReading } from '@/types/reader';

import { createRandom } from './createRandom';

// All names are invented.
const GIVEN_NAMES = [
  'Işıl',
  'Mert',
  'Zeynep',
  'Çağan',
  'Elif',
  'Emre',
  'Defne',
  'Umut',
  'İpek',
  'Kerem',
  'Öykü',
  'Baran',
];
const FAMILY_NAMES = ['Deneme', 'Akarsu', 'Güneşli', 'Yalçın', 'Örnekçi', 'Karataş', 'Şenel'];
const FIRST_STUDENT_NUMBER = 123;
const ABSENT_STUDENT_COUNT = 3;

export const SAMPLE_STUDENTS = Array.from({ length: 24 }, (_, index) => ({
  number: String(FIRST_STUDENT_NUMBER + index).padStart(5, '0'),
  name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
}));

export const SAMPLE_KEY = 'BDACEBADCEACBEDDABCE';

/** Student 00123: 12 correct, 4 wrong and 4 blank, so net 11 and score 55.00. */
export const SAMPLE_READING: SheetReading = {
  templateId: 'q20-o5',
  studentNumber: '00123',
  group: 'A',
  answers: 'BDACEBADCEACAAAA----',
  uncertainQuestions: [],
};

export interface SampleIds {
  schoolId: string;
  classId: string;
  testId: string;
  /** In the order of SAMPLE_STUDENTS. */
  studentIds: string[];
}

/** Adds a school with class 9-B and a ready test: 20 questions, 5 options, group A, quarter penalty. */
export function loadSampleClass(storage: StorageContext): SampleIds {
  const schoolId = createSchool(storage, 'Çamlıtepe High School');
  const classId = createClass(storage, schoolId, '9-B');
  const studentIds = SAMPLE_STUDENTS.map((student) => createStudent(storage, { ...student, classId }));
  const testId = createTest(storage, {
    schoolId,
    classIds: [classId],
    name: 'Biology midterm',
    date: toCalendarDate(new Date(storage.clock.now())),
    questionCount: 20,
    optionCount: 5,
    usedQuestionCount: 20,
    groups: ['A'],
    pointPerQuestion: 1,
    penaltyRule: 'quarter',
    keys: { A: Array.from(SAMPLE_KEY) },
  });
  return { schoolId, classId, testId, studentIds };
}

/** Returns the same plausible sheet for each studentIndex. Index 0 is SAMPLE_READING. */
export function createSampleReading(studentIndex: number): SheetReading {
  if (studentIndex === 0) return SAMPLE_READING;
  const random = createRandom(studentIndex * 7919);
  const ability = 0.35 + 0.65 * random();
  const answers = Array.from(SAMPLE_KEY, (keyEntry, questionIndex) => {
    if (random() < ability + 0.2 - (questionIndex % 5) * 0.1) return keyEntry;
    return random() < 0.2 ? BLANK_ANSWER : OPTION_LETTERS[Math.floor(random() * OPTION_LETTERS.length)];
  });
  return {
    ...SAMPLE_READING,
    studentNumber: SAMPLE_STUDENTS[studentIndex].number,
    answers: answers.join(''),
  };
}

/** Scans all but three of the sample students. One sheet has an uncertain question, and one more an unreadable number. */
export function addSampleResults(storage: StorageContext, testId: string): void {
  const scannedCount = SAMPLE_STUDENTS.length - ABSENT_STUDENT_COUNT;
  for (let studentIndex = 0; studentIndex < scannedCount; studentIndex++) {
    const uncertainQuestions = studentIndex === 4 ? [7] : [];
    saveReading(storage, testId, { ...createSampleReading(studentIndex), uncertainQuestions });
  }
  saveReading(storage, testId, { ...createSampleReading(scannedCount), studentNumber: '0014?' });
}
