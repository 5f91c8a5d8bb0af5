/** Mono samples at SAMPLE_RATE_HZ. Full scale is -1 to 1. */
export type Signal = Float32Array;

/** A multiple of 64, so that whole seconds fill whole IMA4 packets. */
export const SAMPLE_RATE_HZ = 24_000;

export function toFrameCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function toDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function toAmplitude(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Calls `getSample` once for each frame, in order. */
export function createSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Signal {
  const signal = new Float32Array(toFrameCount(durationSec));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = getSample(index / SAMPLE_RATE_HZ);
  }
  return signal;
}

/** Truncates `signal` or pads it with silence. */
export function resizeSignal(signal: Signal, frameCount: number): Signal {
  const output = new Float32Array(frameCount);
  output.set(signal.subarray(0, frameCount));
  return output;
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map((sample) => sample * gain);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function getMeanSquare(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length;
}
