import { createAdditiveInstrument } from "../synthesis/additive";

export const waterDrop = createAdditiveInstrument({
  harmonicGains: [1],
  attackSec: 0.003,
  releaseSec: 0.04,
  decaySec: 0.25,
  gateRatio: 0.3,
  pitchCurve: [-7, 0, 5],
});

export const birdWhistle = createAdditiveInstrument({
  harmonicGains: [1, 0.04],
  attackSec: 0.025,
  releaseSec: 0.04,
  gateRatio: 0.7,
  pitchCurve: [-4, 1, 2, 0, -2],
  vibrato: { rateHz: 24, semitones: 0.2 },
});

export const birdChirp = createAdditiveInstrument({
  harmonicGains: [1],
  attackSec: 0.01,
  releaseSec: 0.02,
  gateRatio: 0.5,
  pitchCurve: [3, 0, -5],
});

export const birdTrill = createAdditiveInstrument({
  harmonicGains: [1, 0.06],
  attackSec: 0.12,
  releaseSec: 0.12,
  pitchCurve: [0, 2, -1],
  vibrato: { rateHz: 15, semitones: 1.6 },
  tremolo: { rateHz: 15, depth: 0.9 },
});
