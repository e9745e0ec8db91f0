import { createSampleReading, SAMPLE_KEY, SAMPLE_READING, SAMPLE_STUDENTS } from '@/dev/sample/sampleData';
import type { SheetReading } from '@/types/reader';

/** A sheet to draw. Each uncertain question of reading gets a tick in place of a filled bubble. */
export interface SampleSheet {
  reading: SheetReading;
  /** Handwritten in the name box. */
  name: string;
}

export function createStudentSheet(studentIndex: number, changes: Partial<SheetReading> = {}): SampleSheet {
  return {
    reading: { ...createSampleReading(studentIndex), ...changes },
    name: SAMPLE_STUDENTS[studentIndex].name,
  };
}

/** By the label of the panel's button. */
export const SAMPLE_SHEETS: Record<string, SampleSheet> = {
  'Sample sheet': createStudentSheet(0),
  'Doubtful sheet': createStudentSheet(23, { answers: 'BDACEBADCEACBEDDAAAA', uncertainQuestions: [7] }),
  "Unknown student's sheet": createStudentSheet(22, { studentNumber: '00999' }),
  'Sheet without a number': createStudentSheet(18, { studentNumber: '?????' }),
  'Same number, other answers': createStudentSheet(21, {
    studentNumber: SAMPLE_READING.studentNumber,
    answers: 'BDACEBADCEACBEDDCCAA',
  }),
  'Sheet without a valid group': createStudentSheet(20, { group: 'C' }),
  'Key sheet': { reading: { ...SAMPLE_READING, studentNumber: '?????', answers: SAMPLE_KEY }, name: 'Key' },
  '40-question sheet': createStudentSheet(0, { templateId: 'q40-o5', answers: SAMPLE_KEY.repeat(2) }),
  'Empty sheet': createStudentSheet(19, { answers: '-'.repeat(SAMPLE_KEY.length) }),
};
