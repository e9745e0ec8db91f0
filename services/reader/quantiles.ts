/** Returns the value below which fraction of values lie, or 0 when values is empty. */
export function computeQuantile(values: ArrayLike<number>, fraction: number): number {
  if (values.length === 0) return 0;
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)];
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}
