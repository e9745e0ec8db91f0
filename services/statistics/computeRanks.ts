/** Returns standard competition ranks (1, 2, 2, 4) for sortedScores, which is in descending order. */
export function computeRanks(sortedScores: number[]): number[] {
  let rank = 0;
  return sortedScores.map((score, index) => {
    if (score !== sortedScores[index - 1]) rank = index + 1;
    return rank;
  });
}
