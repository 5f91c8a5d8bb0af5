export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

export function getRootMeanSquare(values: readonly number[]): number {
  return Math.sqrt(getMean(values.map((value) => value * value)));
}

export function getStandardDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return getRootMeanSquare(values.map((value) => value - mean));
}

/** The change from each value to the next. */
export function getDifferences(values: readonly number[]): number[] {
  return values
    .slice(1)
    .map((value, index) => value - (values[index] ?? value));
}
