import { createSignal, SAMPLE_RATE_HZ } from "../signal";
import type { Instrument } from "../types";
import {
  createNoiseSource,
  getDecay,
  getInitialPhase,
  getRamp,
  getSine,
  MAX_PARTIAL_HZ,
} from "./primitives";

interface AdditiveOptions {
  /** Starts at the fundamental. */
  harmonicGains: readonly number[];
  attackSec: number;
  releaseSec: number;
  decaySec?: number;
  /** The fraction of the note's duration before the release starts. */
  gateRatio?: number;
  /** The extra attack time of each successive harmonic, as in brass. */
  harmonicDelaySec?: number;
  /** Semitone offsets, spaced equally over the gate and interpolated linearly. */
  pitchCurve?: readonly number[];
  /** One oscillator for each frequency ratio. */
  unisonRatios?: readonly number[];
  vibrato?: { rateHz: number; semitones: number };
  tremolo?: { rateHz: number; depth: number };
  noiseGain?: number;
}

const PARTIAL_FADE_BANDWIDTH_HZ = 2000;

function interpolateCurve(curve: readonly number[], progress: number): number {
  const position = Math.min(progress, 1) * (curve.length - 1);
  const index = Math.floor(position);
  const start = curve[index] ?? 0;
  const end = curve[index + 1] ?? start;
  return start + (end - start) * (position - index);
}

/** A blown or electronic tone, as a sum of harmonics. */
export function createAdditiveInstrument({
  harmonicGains,
  attackSec,
  releaseSec,
  decaySec = Infinity,
  gateRatio = 1,
  harmonicDelaySec = 0,
  pitchCurve = [0],
  unisonRatios = [1],
  vibrato = { rateHz: 0, semitones: 0 },
  tremolo = { rateHz: 0, depth: 0 },
  noiseGain = 0,
}: AdditiveOptions): Instrument {
  function sumHarmonics(
    cycleCount: number,
    frequencyHz: number,
    timeSec: number,
  ): number {
    return harmonicGains.reduce((sum, gain, index) => {
      const harmonic = index + 1;
      // A hard cutoff would click when a sweep moves a harmonic across it.
      const bandGain = getRamp(
        MAX_PARTIAL_HZ - harmonic * frequencyHz,
        PARTIAL_FADE_BANDWIDTH_HZ,
      );
      const attackGain = getRamp(timeSec, attackSec + index * harmonicDelaySec);
      return (
        sum +
        gain *
          bandGain *
          attackGain *
          getSine(harmonic * cycleCount + getInitialPhase(index))
      );
    }, 0);
  }

  return (frequencyHz, durationSec) => {
    const gateSec = durationSec * gateRatio;
    const endSec = gateSec + releaseSec;
    const getNoise = createNoiseSource(frequencyHz * 1.5, 1.5);
    let cycleCount = 0;
    return createSignal(endSec, (timeSec) => {
      const semitones =
        interpolateCurve(pitchCurve, timeSec / gateSec) +
        vibrato.semitones * getSine(vibrato.rateHz * timeSec);
      const currentHz = frequencyHz * 2 ** (semitones / 12);
      cycleCount += currentHz / SAMPLE_RATE_HZ;
      // Unequal gains prevent detuned oscillators from cancelling completely.
      const tone = unisonRatios.reduce(
        (sum, ratio, index) =>
          sum +
          sumHarmonics(cycleCount * ratio, currentHz * ratio, timeSec) /
            (2 * index + 1),
        0,
      );
      const noise = noiseGain * getNoise() * getRamp(timeSec, attackSec);
      const tremoloGain =
        1 - tremolo.depth * getSine((tremolo.rateHz * timeSec) / 2) ** 2;
      return (
        (tone + noise) *
        tremoloGain *
        getDecay(timeSec, decaySec) *
        getRamp(endSec - timeSec, releaseSec)
      );
    });
  };
}
