import fc from 'fast-check';

import { scoreAnswers } from '@/services/grading/scoreAnswers';
import lsat6 from '@/test/fixtures/lsat6.json';

import { analyzeGroup } from '../analyzeGroup';
import { createGradedTest } from '@/test/support/createGradedTest';

function analyzeSheets(key, sheets) {
  const definition = {
    keys: { A: key },
    usedQuestionCount: key.length,
    optionCount: 4,
    penaltyRule: 'quarter',
  };
  const results = sheets.map((answers) => ({
    group: 'A',
    answers,
    score: scoreAnswers(answers, key, definition),
  }));
  return analyzeGroup(definition, 'A', results);
}

function repeatSheets(countsByAnswers) {
  return Object.entries(countsByAnswers).flatMap(([answers, count]) => Array(count).fill(answers));
}

function computeCorrelation(first, second) {
  const center = (values) => values.map((value) => value - values.reduce((a, b) => a + b) / values.length);
  const sumProducts = (left, right) => left.reduce((sum, value, index) => sum + value * right[index], 0);
  const [x, y] = [center(first), center(second)];
  return sumProducts(x, y) / Math.sqrt(sumProducts(x, x) * sumProducts(y, y));
}

describe('frequency', () => {
  test('counts each option, blank and multiple', () => {
    const [question] = analyzeSheets(['B'], ['B', 'B', 'A', '-', '*']).questions;

    expect(question.frequencies.map(({ answer, count, ratio }) => [answer, count, ratio])).toEqual([
      ['A', 1, 0.2],
      ['B', 2, 0.4],
      ['C', 0, 0],
      ['D', 0, 0],
      ['-', 1, 0.2],
      ['*', 1, 0.2],
    ]);
  });

  test.each([
    ['B', ['B'], 0.25],
    ['AB', ['A', 'B'], 0.5],
    ['X', [], 1],
  ])('keyEntry %s accepts %j, with difficulty %d', (keyEntry, expectedAnswers, expectedDifficulty) => {
    const [{ frequencies, difficulty }] = analyzeSheets([keyEntry], ['A', 'B', '-', '*']).questions;

    expect(frequencies.filter(({ isAccepted }) => isAccepted).map(({ answer }) => answer)).toEqual(
      expectedAnswers,
    );
    expect(difficulty).toBe(expectedDifficulty);
  });

  test('each group is analysed with its own key and sheets', async () => {
    const { getStatistics, saveSheet } = await createGradedTest({
      keys: { A: ['A'], B: ['B'], C: ['C'] },
      sheets: ['A', 'B'],
      studentCount: 3,
    });

    saveSheet(3, 'B', { group: 'B' });

    expect(getStatistics().groups).toMatchObject([
      { group: 'A', sheetCount: 2, questions: [{ difficulty: 0.5 }] },
      { group: 'B', sheetCount: 1, questions: [{ difficulty: 1 }] },
      { group: 'C', sheetCount: 0, questions: [{ difficulty: null }] },
    ]);
  });
});

describe(`reference data: ${lsat6.source}`, () => {
  const sheets = repeatSheets(lsat6.examineeCountByPattern).map((pattern) =>
    pattern.replaceAll('1', 'A').replaceAll('0', 'B'),
  );
  const { questions, reliability } = analyzeSheets(Array.from('AAAAA'), sheets);

  test('reproduces the difficulty of each question', () => {
    expect(questions.map(({ difficulty }) => difficulty)).toEqual(lsat6.expected.difficulty);
  });

  test('reproduces the discrimination of each question', () => {
    expect(questions.map(({ discrimination }) => discrimination.value)).toEqual(
      lsat6.expected.discrimination.map((expected) => expect.closeTo(expected, 4)),
    );
  });

  test('reproduces KR-20', () => {
    expect(reliability.value).toBeCloseTo(lsat6.expected.kr20, 3);
  });

  test('a cancelled question does not change KR-20', () => {
    const extendedSheets = sheets.map((answers) => `${answers}C`);

    expect(analyzeSheets(Array.from('AAAAAX'), extendedSheets).reliability).toEqual(reliability);
  });
});

describe('verdicts', () => {
  test.each([
    ['good', 'AAA', { AAA: 5, BBB: 5 }],
    ['negative', 'BAA', { AAA: 5, BBB: 5 }],
    ['negative', 'AA', { AA: 2, AB: 3, BA: 5, BB: 5 }],
    ['majorityDistractor', 'AAA', { AAA: 1, BAB: 8, CBB: 1 }],
    ['weak', 'AA', { AA: 8, AB: 9, BA: 2, BB: 1 }],
    ['weak', 'AA', { AA: 3, AB: 3, BA: 3, BB: 3 }],
    ['tooFewSheets', 'AAA', { AAA: 5, BBB: 4 }],
    ['allCorrect', 'AA', { AA: 5, AB: 5 }],
    ['noneCorrect', 'CA', { AA: 5, AB: 5 }],
    ['noVariance', 'AA', { AA: 5, BA: 5 }],
    ['cancelled', 'XA', { AA: 5, BB: 5 }],
  ])('discrimination of question 1 is %s for key %s and sheets %j', (verdict, key, countsByAnswers) => {
    const [question] = analyzeSheets(Array.from(key), repeatSheets(countsByAnswers)).questions;

    expect(question.discrimination.verdict).toBe(verdict);
  });

  test.each([
    ['high', 1, 'AAA', { AAA: 5, BBB: 5 }],
    ['low', 0, 'AA', { AA: 3, AB: 3, BA: 3, BB: 3 }],
    ['tooFewSheets', null, 'AAA', { AAA: 5, BBB: 4 }],
    ['tooFewQuestions', null, 'AX', { AA: 5, BB: 5 }],
    ['noVariance', null, 'AA', { AB: 5, BA: 5 }],
  ])('reliability is %s with value %p for key %s and sheets %j', (verdict, value, key, countsByAnswers) => {
    const { reliability } = analyzeSheets(Array.from(key), repeatSheets(countsByAnswers));

    expect(reliability).toEqual({ verdict, value: value === null ? null : expect.closeTo(value) });
  });
});

describe('properties', () => {
  const keyArbitrary = fc.array(fc.constantFrom('A', 'B', 'AB', 'X'), { minLength: 4, maxLength: 4 });
  const sheetArbitrary = fc.string({
    unit: fc.constantFrom('A', 'B', 'C', '-', '*'),
    minLength: 4,
    maxLength: 4,
  });

  test('every figure is finite or null', () => {
    const property = fc.property(keyArbitrary, fc.array(sheetArbitrary, { maxLength: 14 }), (key, sheets) => {
      const { questions, reliability } = analyzeSheets(key, sheets);
      const figures = questions.flatMap(({ difficulty, discrimination }) => [
        difficulty,
        discrimination.value,
      ]);
      return [...figures, reliability.value].every((figure) => figure === null || Number.isFinite(figure));
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("discrimination equals Pearson's correlation of the outcome with the rest score", () => {
    const property = fc.property(fc.array(sheetArbitrary, { minLength: 10 }), (sheets) => {
      const outcomes = sheets.map((answers) => Number(answers[0] === 'A'));
      const restScores = sheets.map((answers) => answers.slice(1).split('A').length - 1);
      const expected = computeCorrelation(outcomes, restScores);

      const { value } = analyzeSheets(Array.from('AAAA'), sheets).questions[0].discrimination;

      expect(value).toEqual(Number.isNaN(expected) ? null : expect.closeTo(expected, 9));
    });

    fc.assert(property, { seed: 1 });
  });
});
