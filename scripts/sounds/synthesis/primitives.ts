import { createBandPass } from "../filters";

/** Higher partials add IMA4 quantization noise and little loudness. */
export const MAX_PARTIAL_HZ = 8000;

export function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** In cycles. Partials that start in phase would sum to a high crest factor. */
export function getInitialPhase(partialIndex: number): number {
  return partialIndex ** 2 / 9;
}

/** A raised cosine from 0 at `timeSec` 0 to 1 at `rampSec`, constant outside. */
export function getRamp(timeSec: number, rampSec: number): number {
  if (timeSec >= rampSec) {
    return 1;
  }
  return timeSec <= 0 ? 0 : (1 - Math.cos((Math.PI * timeSec) / rampSec)) / 2;
}

/** An exponential decay from 0 dB at `timeSec` 0 to -60 dB at `decaySec`. */
export function getDecay(timeSec: number, decaySec: number): number {
  return Math.exp((-3 * Math.LN10 * timeSec) / decaySec);
}

/** Band-pass noise from a Park-Miller generator with a constant seed. */
export function createNoiseSource(centerHz: number, q: number): () => number {
  const modulus = 2 ** 31 - 1;
  const filterSample = createBandPass(centerHz, q);
  let state = 1_234_567;
  return () => {
    state = (state * 48_271) % modulus;
    return filterSample((2 * state) / modulus - 1);
  };
}
