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

/** Appends `item` to a sliding window, and drops the oldest item beyond `maxLength`. */
export function appendToWindow<Item>(
  items: Item[],
  item: Item,
  maxLength: number,
): void {
  items.push(item);
  if (items.length > maxLength) {
    items.shift();
  }
}
