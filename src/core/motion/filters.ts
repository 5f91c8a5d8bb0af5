/** Returns `from` at fraction 0 and `to` at fraction 1. */
export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

/** The fraction by which a first-order low-pass filter approaches its input in `intervalMs`. */
export function getLowPassGain(
  intervalMs: number,
  timeConstantMs: number,
): number {
  return 1 - Math.exp(-intervalMs / timeConstantMs);
}

/** Returns a function that adds a value and returns the mean of the last `windowSize` values. */
export function createMovingAverage(
  windowSize: number,
): (value: number) => number {
  const values: number[] = [];

  return (value) => {
    values.push(value);
    if (values.length > windowSize) {
      values.shift();
    }
    return values.reduce((sum, item) => sum + item) / values.length;
  };
}
