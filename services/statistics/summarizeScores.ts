import { computeMean } from '@/services/computeMean';
import type { HistogramBin, ScoreSummary } from '@/types/statistics';

const BIN_COUNT = 10;
const BIN_WIDTH = 10;
const MAX_SCORE = 100;

function computeHistogram(scoresHundredths: number[]): HistogramBin[] {
  const bins = Array.from({ length: BIN_COUNT }, (_, index) => ({
    minScore: index * BIN_WIDTH,
    maxScore: index === BIN_COUNT - 1 ? MAX_SCORE : (index + 1) * BIN_WIDTH - 1,
    count: 0,
  }));
  for (const scoreHundredths of scoresHundredths) {
    bins[Math.min(BIN_COUNT - 1, Math.floor(scoreHundredths / 100 / BIN_WIDTH))].count += 1;
  }
  return bins;
}

/** sortedScores is in hundredths and in descending order. Returns null when it is empty. */
export function summarizeScores(sortedScores: number[]): ScoreSummary | null {
  if (sortedScores.length === 0) return null;
  const lastIndex = sortedScores.length - 1;
  const mean = computeMean(sortedScores);
  return {
    meanHundredths: mean,
    medianHundredths: (sortedScores[Math.floor(lastIndex / 2)] + sortedScores[Math.ceil(lastIndex / 2)]) / 2,
    highestHundredths: sortedScores[0],
    lowestHundredths: sortedScores[lastIndex],
    standardDeviationHundredths: Math.sqrt(computeMean(sortedScores.map((score) => (score - mean) ** 2))),
    histogram: computeHistogram(sortedScores),
  };
}
