import { convertReadingToKey } from '../convertReadingToKey';

const DETAILS = { usedQuestionCount: 5, groups: ['A', 'B'] };
const READING = { group: 'A', answers: 'A-*DEB-', uncertainQuestions: [3, 4, 7] };

test('takes only the used rows with one clear mark', () => {
  expect(convertReadingToKey(READING, DETAILS).key).toEqual(['A', '', '', '', 'E', '', '']);
});

test('lists each skipped used row under one reason', () => {
  expect(convertReadingToKey(READING, DETAILS).skippedQuestions).toEqual({
    blank: [2],
    multiple: [3],
    uncertain: [4],
  });
});

test.each([
  ['B', 'B'],
  ['C', null],
  ['-', null],
  ['?', null],
])('reading.group %s gives group %s', (group, expected) => {
  expect(convertReadingToKey({ ...READING, group }, DETAILS).group).toBe(expected);
});
