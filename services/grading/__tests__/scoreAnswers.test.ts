import fc from 'fast-check';

import { PENALTY_RULES } from '@/types/tests';

import { getOutcome, scoreAnswers } from '../scoreAnswers';

function scoreCounts(correctCount, wrongCount, blankCount, penaltyRule) {
  const answers = 'A'.repeat(correctCount) + 'B'.repeat(wrongCount) + '-'.repeat(blankCount);
  return scoreAnswers(answers, Array(answers.length).fill('A'), {
    usedQuestionCount: answers.length,
    penaltyRule,
  });
}

test.each([
  ['B', 'B', 'correct'],
  ['C', 'B', 'wrong'],
  ['-', 'B', 'blank'],
  ['*', 'B', 'wrong'],
  ['A', 'AC', 'correct'],
  ['C', 'AC', 'correct'],
  ['B', 'AC', 'wrong'],
  ['-', 'AC', 'blank'],
  ['*', 'AC', 'wrong'],
  ['D', 'X', 'correct'],
  ['-', 'X', 'correct'],
  ['*', 'X', 'correct'],
])('answer %s with keyEntry %s is %s', (answer, keyEntry, expected) => {
  expect(getOutcome(answer, keyEntry)).toBe(expected);
});

test.each([
  ['none', 12000, 6000],
  ['quarter', 11000, 5500],
  ['third', 10668, 5334],
])('12 correct, 4 wrong and 4 blank with penaltyRule %s', (penaltyRule, netThousandths, scoreHundredths) => {
  expect(scoreCounts(12, 4, 4, penaltyRule)).toEqual({
    correctCount: 12,
    wrongCount: 4,
    blankCount: 4,
    netThousandths,
    scoreHundredths,
  });
});

test.each([
  ['1.875 up', [1, 1, 38, 'quarter'], 188],
  ['3.335 up', [1, 1, 18, 'third'], 334],
  ['33.333 down', [1, 0, 2, 'none'], 3333],
  ['66.667 up', [2, 0, 1, 'none'], 6667],
])('rounds %s', (_title, counts, expected) => {
  expect(scoreCounts(...counts).scoreHundredths).toBe(expected);
});

test('a negative net is kept, and its score is clamped to 0', () => {
  expect(scoreCounts(1, 19, 0, 'quarter')).toMatchObject({ netThousandths: -3750, scoreHundredths: 0 });
});

test('ignores the rows after usedQuestionCount', () => {
  const key = [...Array(17).fill('A'), '', '', ''];

  const score = scoreAnswers(`${'A'.repeat(17)}B*-`, key, { usedQuestionCount: 17, penaltyRule: 'quarter' });

  expect(score).toMatchObject({ correctCount: 17, wrongCount: 0, blankCount: 0, scoreHundredths: 10000 });
});

describe('for any sheet and key', () => {
  const keyEntry = fc.oneof(
    fc.constant('X'),
    fc.subarray([...'ABCDE'], { minLength: 1, maxLength: 2 }).map((letters) => letters.join('')),
  );
  const sheet = fc.record({
    answers: fc.string({ unit: fc.constantFrom(...'ABCDE-*'), minLength: 40, maxLength: 40 }),
    key: fc.array(keyEntry, { minLength: 40, maxLength: 40 }),
    usedQuestionCount: fc.integer({ min: 1, max: 40 }),
    penaltyRule: fc.constantFrom(...PENALTY_RULES),
  });

  function checkScores(assertScore) {
    fc.assert(
      fc.property(sheet, (input) => assertScore(scoreAnswers(input.answers, input.key, input), input)),
      { seed: 5, numRuns: 500 },
    );
  }

  test('correct, wrong and blank add up to usedQuestionCount', () => {
    checkScores(({ correctCount, wrongCount, blankCount }, { usedQuestionCount }) => {
      expect(correctCount + wrongCount + blankCount).toBe(usedQuestionCount);
    });
  });

  test('each count equals the number of questions with that outcome', () => {
    checkScores(({ correctCount, wrongCount, blankCount }, { answers, key, usedQuestionCount }) => {
      const expectedCounts = { correct: 0, wrong: 0, blank: 0 };
      key
        .slice(0, usedQuestionCount)
        .forEach((entry, index) => expectedCounts[getOutcome(answers[index], entry)]++);
      expect({ correct: correctCount, wrong: wrongCount, blank: blankCount }).toEqual(expectedCounts);
    });
  });

  test('the score is within 0 to 100', () => {
    checkScores(({ scoreHundredths }) => {
      expect(scoreHundredths).toBeGreaterThanOrEqual(0);
      expect(scoreHundredths).toBeLessThanOrEqual(10000);
    });
  });

  test('the score is within half a hundredth of the unrounded formula', () => {
    checkScores(({ correctCount, wrongCount, scoreHundredths }, { usedQuestionCount, penaltyRule }) => {
      const net = correctCount - wrongCount * { none: 0, quarter: 0.25, third: 0.333 }[penaltyRule];
      const expectedScore = Math.max(0, (net * 100) / usedQuestionCount);
      expect(Math.abs(scoreHundredths / 100 - expectedScore)).toBeLessThan(0.005001);
    });
  });
});
