import { summarizeScores } from '../summarizeScores';

test('returns the mean, median, extremes and population standard deviation', () => {
  expect(summarizeScores([9000, 7000, 5000, 5000, 4000, 4000, 4000, 2000])).toMatchObject({
    meanHundredths: 5000,
    medianHundredths: 4500,
    highestHundredths: 9000,
    lowestHundredths: 2000,
    standardDeviationHundredths: 2000,
  });
});

test('one score is its own median, with standard deviation 0', () => {
  expect(summarizeScores([5500])).toMatchObject({ medianHundredths: 5500, standardDeviationHundredths: 0 });
});

test('returns null without scores', () => {
  expect(summarizeScores([])).toBeNull();
});

test.each([
  [0, 0, 9],
  [4999, 40, 49],
  [5000, 50, 59],
  [10000, 90, 100],
])('scoreHundredths %i is in the bin from %i to %i', (scoreHundredths, minScore, maxScore) => {
  const { histogram } = summarizeScores([scoreHundredths]);

  expect(histogram.filter(({ count }) => count > 0)).toEqual([{ minScore, maxScore, count: 1 }]);
});
