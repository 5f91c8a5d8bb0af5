import { type Signal, toFrameCount } from "./signal";

/** The largest gain ratios between adjacent frames: 6 dB in 4 ms and in 80 ms. */
const ATTACK_RATIO = 2 ** (1 / toFrameCount(0.004));
const RELEASE_RATIO = 2 ** (1 / toFrameCount(0.08));

/** A look-ahead limiter: ramps the gain around each sample above `ceiling`. */
export function limitPeaks(signal: Signal, ceiling: number): Signal {
  const gains = signal.map((sample) => Math.min(1, ceiling / Math.abs(sample)));
  for (let index = gains.length - 2; index >= 0; index--) {
    gains[index] = Math.min(
      gains[index] ?? 1,
      (gains[index + 1] ?? 1) * ATTACK_RATIO,
    );
  }
  let gain = 1;
  return signal.map((sample, index) => {
    gain = Math.min(gains[index] ?? 1, gain * RELEASE_RATIO);
    return sample * gain;
  });
}
