import { createAdditiveInstrument } from "../synthesis/additive";
import { createFmInstrument } from "../synthesis/fm";

const SQUARE_HARMONIC_GAINS = [1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7];
const SAWTOOTH_HARMONIC_GAINS = [1, 1 / 2, 1 / 3, 1 / 4, 1 / 5, 1 / 6, 1 / 7];

export const warmPad = createAdditiveInstrument({
  harmonicGains: [1, 0.35, 0.16, 0.06],
  attackSec: 0.8,
  releaseSec: 1,
  gateRatio: 0.9,
  harmonicDelaySec: 0.6,
  unisonRatios: [1, 1.004, 0.997],
});

export const electricPiano = createFmInstrument({
  modulatorRatio: 1,
  modulationIndex: 1.4,
  modulationDecaySec: 3,
  decaySec: 4.5,
  releaseSec: 0.12,
});

export const synthPluck = createFmInstrument({
  modulatorRatio: 2,
  modulationIndex: 2.4,
  modulationDecaySec: 0.9,
  decaySec: 0.7,
  releaseSec: 0.03,
});

export const drawbarOrgan = createAdditiveInstrument({
  harmonicGains: [1, 0.7, 0.75, 0.25, 0, 0.15],
  attackSec: 0.006,
  releaseSec: 0.025,
  gateRatio: 0.82,
  vibrato: { rateHz: 6.6, semitones: 0.1 },
  tremolo: { rateHz: 6.6, depth: 0.3 },
});

export const squareLead = createAdditiveInstrument({
  harmonicGains: SQUARE_HARMONIC_GAINS,
  attackSec: 0.003,
  releaseSec: 0.015,
  decaySec: 2.2,
  gateRatio: 0.8,
});

export const sawtoothStab = createAdditiveInstrument({
  harmonicGains: SAWTOOTH_HARMONIC_GAINS,
  attackSec: 0.004,
  releaseSec: 0.04,
  decaySec: 3,
  gateRatio: 0.9,
  unisonRatios: [1, 1.008, 0.993],
});

export const piezoBeep = createAdditiveInstrument({
  harmonicGains: [1, 0.1, 0.16],
  attackSec: 0.003,
  releaseSec: 0.005,
  gateRatio: 0.55,
});

export const sineBeep = createAdditiveInstrument({
  harmonicGains: [1, 0.08, 0.04],
  attackSec: 0.005,
  releaseSec: 0.008,
});

export const timerPip = createAdditiveInstrument({
  harmonicGains: [1, 0.45, 0.12],
  attackSec: 0.003,
  releaseSec: 0.012,
  decaySec: 1,
  gateRatio: 0.5,
});

export const siren = createAdditiveInstrument({
  harmonicGains: [1, 0.25, 0.35, 0.08, 0.1],
  attackSec: 0.02,
  releaseSec: 0.02,
  pitchCurve: [0, 6, 10, 12, 13, 12, 8, 4, 0],
});

export const risingAlert = createAdditiveInstrument({
  harmonicGains: SAWTOOTH_HARMONIC_GAINS,
  attackSec: 0.02,
  releaseSec: 0.03,
  gateRatio: 0.8,
  pitchCurve: [0, 5, 8, 10],
  tremolo: { rateHz: 55, depth: 0.45 },
});

export const laser = createAdditiveInstrument({
  harmonicGains: [1, 0.15, 0.2],
  attackSec: 0.003,
  releaseSec: 0.015,
  decaySec: 3,
  gateRatio: 0.85,
  pitchCurve: [12, 2, -5, -10],
});

export const electronicTom = createAdditiveInstrument({
  harmonicGains: [1, 0.3],
  attackSec: 0.002,
  releaseSec: 0.05,
  decaySec: 0.25,
  gateRatio: 0.2,
  pitchCurve: [10, 0, -5],
});
