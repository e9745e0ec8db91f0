import { createDefinition } from '@/test/support/testDefinitions';

import { gradeSheet } from '../gradeSheet';

function createTestWithGroups(groups, overrides = {}) {
  const keys = Object.fromEntries(groups.map((group) => [group, Array(20).fill(group)]));
  return createDefinition({ groups, keys, ...overrides });
}

function createMarks(overrides = {}) {
  return {
    studentId: 'student',
    markedGroup: 'A',
    group: null,
    isGroupConfirmed: false,
    answers: 'A'.repeat(20),
    uncertainQuestions: [],
    ...overrides,
  };
}

describe('group', () => {
  test('scores with the key of markedGroup', () => {
    const grade = gradeSheet(
      createTestWithGroups(['A', 'B']),
      createMarks({ markedGroup: 'B', answers: 'B'.repeat(20) }),
    );

    expect(grade).toMatchObject({ group: 'B', score: { scoreHundredths: 10000 }, flagCount: 0 });
  });

  test('a blank group is the only group of the test', () => {
    expect(gradeSheet(createTestWithGroups(['C']), createMarks({ markedGroup: '-' })).group).toBe('C');
  });

  test.each([
    ['-', ['A', 'B']],
    ['?', ['A']],
    ['B', ['A']],
  ])('markedGroup %s with groups %j is missing and unscored', (markedGroup, groups) => {
    const grade = gradeSheet(createTestWithGroups(groups), createMarks({ markedGroup }));

    expect(grade).toMatchObject({ group: null, score: null, flagCount: 1 });
  });

  test('a stored group overrides markedGroup', () => {
    expect(gradeSheet(createTestWithGroups(['A', 'B']), createMarks({ group: 'B' })).group).toBe('B');
  });
});

describe('suggestedGroup', () => {
  const fourGroupTest = createTestWithGroups(['A', 'B', 'C', 'D']);

  test('is flagged, and the sheet keeps its own group and score', () => {
    const grade = gradeSheet(fourGroupTest, createMarks({ answers: 'B'.repeat(20) }));

    expect(grade).toMatchObject({
      group: 'A',
      score: { scoreHundredths: 0 },
      suggestedGroup: 'B',
      flagCount: 1,
    });
  });

  test.each([
    ['AAAABBBBBBBBBEEEEEEE', null],
    ['AAAABBBBBBBBBBEEEEEE', 'B'],
    ['BBBBBB--------------', 'B'],
  ])('needs 6 more correct answers of 20: %s gives %s', (answers, expected) => {
    expect(gradeSheet(fourGroupTest, createMarks({ answers })).suggestedGroup).toBe(expected);
  });

  test('is the best of several better groups', () => {
    expect(gradeSheet(fourGroupTest, createMarks({ answers: 'BBBBBBCCCCCCCCDDDDDD' })).suggestedGroup).toBe(
      'C',
    );
  });

  test('is null once the teacher has confirmed the group', () => {
    const marks = createMarks({ answers: 'B'.repeat(20), group: 'A', isGroupConfirmed: true });

    expect(gradeSheet(fourGroupTest, marks).suggestedGroup).toBeNull();
  });
});

describe('flags', () => {
  test('an uncertain question makes the score provisional', () => {
    const grade = gradeSheet(createTestWithGroups(['A']), createMarks({ uncertainQuestions: [3, 20] }));

    expect(grade).toMatchObject({ isProvisional: true, flagCount: 2 });
  });

  test('an uncertain row after usedQuestionCount is not flagged', () => {
    const shorterTest = createTestWithGroups(['A'], { usedQuestionCount: 17 });

    expect(gradeSheet(shorterTest, createMarks({ uncertainQuestions: [18] }))).toMatchObject({
      isProvisional: false,
      flagCount: 0,
    });
  });

  test('an unknown student is scored and flagged', () => {
    const grade = gradeSheet(createTestWithGroups(['A']), createMarks({ studentId: null }));

    expect(grade).toMatchObject({ score: { scoreHundredths: 10000 }, flagCount: 1 });
  });
});

test('pointPerQuestion does not change the score', () => {
  const weightedTest = createTestWithGroups(['A'], { pointPerQuestion: 2.5 });

  expect(gradeSheet(weightedTest, createMarks({ answers: 'AB'.repeat(10) })).score.scoreHundredths).toBe(
    5000,
  );
});
