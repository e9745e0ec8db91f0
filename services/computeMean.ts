export function computeMean(values: ArrayLike<number>): number {
  const valueCount = values.length;
  let sum = 0;
  for (let index = 0; index < valueCount; index++) sum += values[index];
  return sum / valueCount;
}
