import { createHighPass, createLowPass } from "./filters";
import { getMeanSquare, getPeak, type Signal } from "./signal";

const SPEAKER_BAND_LOW_HZ = 500;
const SPEAKER_BAND_HIGH_HZ = 4000;
/** The sections of an eighth-order Butterworth filter. */
const BUTTERWORTH_Q_FACTORS = [0.5098, 0.6013, 0.9, 2.5629];
const BOUNDARY_FRAMES = 4;

/** The fraction of the energy of `signal` between 500 and 4,000 Hz. */
export function measureBandEnergyRatio(signal: Signal): number {
  let bandSignal = signal;
  for (const q of BUTTERWORTH_Q_FACTORS) {
    bandSignal = bandSignal
      .map(createHighPass(SPEAKER_BAND_LOW_HZ, q))
      .map(createLowPass(SPEAKER_BAND_HIGH_HZ, q));
  }
  return getMeanSquare(bandSignal) / getMeanSquare(signal);
}

/**
 * The peak of the first and last frames. If it is near zero, there is no
 * discontinuity in a gapless loop, nor against silence.
 */
export function measureBoundaryPeak(signal: Signal): number {
  return Math.max(
    getPeak(signal.subarray(0, BOUNDARY_FRAMES)),
    getPeak(signal.subarray(-BOUNDARY_FRAMES)),
  );
}
