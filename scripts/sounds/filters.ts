import { SAMPLE_RATE_HZ, toAmplitude } from "./signal";

/** Stateful: pass the samples of one signal, in order. */
export type Filter = (sample: number) => number;

/** The coefficients of s², s and 1. */
type Polynomial = readonly [number, number, number];

/** The bilinear transform of `numerator` / (s² + s / q + 1). */
function createBiquad(
  frequencyHz: number,
  q: number,
  numerator: Polynomial,
): Filter {
  const k = Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const transformPolynomial = ([c2, c1, c0]: Polynomial): Polynomial => [
    c2 + c1 * k + c0 * k * k,
    2 * (c0 * k * k - c2),
    c2 - c1 * k + c0 * k * k,
  ];
  const [b0, b1, b2] = transformPolynomial(numerator);
  const [a0, a1, a2] = transformPolynomial([1, 1 / q, 1]);
  let state1 = 0;
  let state2 = 0;
  return (input) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  };
}

export function createHighPass(cutoffHz: number, q: number): Filter {
  return createBiquad(cutoffHz, q, [1, 0, 0]);
}

export function createLowPass(cutoffHz: number, q: number): Filter {
  return createBiquad(cutoffHz, q, [0, 0, 1]);
}

export function createBandPass(centerHz: number, q: number): Filter {
  return createBiquad(centerHz, q, [0, 1 / q, 0]);
}

export function createHighShelf(
  cutoffHz: number,
  q: number,
  gainDb: number,
): Filter {
  const gain = toAmplitude(gainDb);
  return createBiquad(cutoffHz, q, [gain, Math.sqrt(gain) / q, 1]);
}
