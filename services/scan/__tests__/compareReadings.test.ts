import { SAMPLE_READING } from '@/dev/sample/sampleData';

import { mergeReadings } from '../compareReadings';

function createReading(answer, isUncertain) {
  return { ...SAMPLE_READING, answers: answer, uncertainQuestions: isUncertain ? [1] : [] };
}

test.each([
  ['the certain read', createReading('A', false), createReading('B', true), 'A'],
  ['a certain blank over an uncertain mark', createReading('A', true), createReading('-', false), '-'],
  ['a mark over a blank', createReading('A', false), createReading('-', false), 'A'],
  ['the later of two marks', createReading('A', false), createReading('B', false), 'B'],
  ['an answer that one read doubts', createReading('A', true), createReading('A', false), 'A'],
])('mergeReadings keeps %s, as uncertain', (_description, earlier, later, expectedAnswer) => {
  expect(mergeReadings(earlier, later)).toMatchObject({ answers: expectedAnswer, uncertainQuestions: [1] });
});
