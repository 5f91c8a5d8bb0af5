import { createAdditiveInstrument } from "../synthesis/additive";

export const bambooFlute = createAdditiveInstrument({
  harmonicGains: [1, 0.22, 0.2, 0.04],
  attackSec: 0.09,
  releaseSec: 0.14,
  decaySec: 12,
  gateRatio: 0.92,
  pitchCurve: [-0.5, 0, 0, 0, 0, 0, 0, 0],
  vibrato: { rateHz: 4.8, semitones: 0.14 },
  tremolo: { rateHz: 4.8, depth: 0.15 },
  noiseGain: 0.22,
});

export const cuckooPipe = createAdditiveInstrument({
  harmonicGains: [1, 0.04, 0.14],
  attackSec: 0.025,
  releaseSec: 0.07,
  decaySec: 2.5,
  gateRatio: 0.75,
  pitchCurve: [-0.3, 0, 0, -0.3],
  noiseGain: 0.15,
});

export const bugle = createAdditiveInstrument({
  harmonicGains: [0.8, 1, 0.8, 0.5, 0.3, 0.17, 0.09, 0.05],
  attackSec: 0.014,
  releaseSec: 0.04,
  gateRatio: 0.76,
  harmonicDelaySec: 0.007,
  pitchCurve: [-0.3, 0, 0, 0, 0, 0, 0],
  vibrato: { rateHz: 5.5, semitones: 0.05 },
  noiseGain: 0.06,
});

export const airHorn = createAdditiveInstrument({
  harmonicGains: [0.5, 1, 0.9, 0.75, 0.6, 0.45, 0.3, 0.2, 0.12],
  attackSec: 0.015,
  releaseSec: 0.05,
  gateRatio: 0.8,
  harmonicDelaySec: 0.003,
  pitchCurve: [-1.2, 0, 0, 0, 0, 0, 0, 0, 0, -0.4],
});

export const peaWhistle = createAdditiveInstrument({
  harmonicGains: [1, 0.06],
  attackSec: 0.012,
  releaseSec: 0.025,
  gateRatio: 0.75,
  pitchCurve: [-0.8, 0, 0.1, 0, -0.3],
  vibrato: { rateHz: 36, semitones: 0.6 },
  tremolo: { rateHz: 36, depth: 0.6 },
  noiseGain: 0.12,
});
