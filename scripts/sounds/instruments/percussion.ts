import { createModalInstrument } from "../synthesis/modal";
import {
  createNoiseInstrument,
  createRollInstrument,
} from "../synthesis/percussion";

// A mode is [frequencyRatio, gain, decaySec].

export const celesta = createModalInstrument({
  attackSec: 0.006,
  modes: [
    [1, 1, 2.6],
    [2, 0.12, 1],
    [4, 0.05, 0.3],
  ],
});

export const kalimba = createModalInstrument({
  modes: [
    [1, 1, 1.7],
    [2, 0.06, 0.5],
    [5.9, 0.2, 0.12],
  ],
});

export const marimba = createModalInstrument({
  modes: [
    [1, 1, 0.85],
    [3.98, 0.4, 0.2],
    [9.2, 0.1, 0.05],
  ],
});

export const musicBox = createModalInstrument({
  attackSec: 0.001,
  modes: [
    [1, 1, 1.8],
    [1.003, 0.25, 2],
    [3.01, 0.1, 0.4],
    [6.27, 0.2, 0.15],
  ],
});

export const steelDrum = createModalInstrument({
  attackSec: 0.007,
  modes: [
    [1, 1, 0.9],
    [2, 0.7, 0.8],
    [2.012, 0.35, 0.9],
    [3.01, 0.35, 0.5],
    [4.03, 0.18, 0.3],
    [5.1, 0.06, 0.15],
  ],
});

export const windChime = createModalInstrument({
  attackSec: 0.001,
  modes: [
    [1, 1, 4.5],
    [1.002, 0.3, 4],
    [2.756, 0.4, 1.8],
    [5.404, 0.15, 0.5],
  ],
});

/** Each pair of close modes produces a slow beat. */
export const singingBowl = createModalInstrument({
  attackSec: 0.012,
  modes: [
    [1, 1, 11],
    [1.005, 0.45, 11],
    [2.71, 0.5, 8],
    [2.719, 0.25, 8],
    [5.03, 0.16, 3],
    [5.043, 0.1, 3],
  ],
});

export const handbell = createModalInstrument({
  modes: [
    [1, 1, 2.4],
    [1.002, 0.2, 2.4],
    [2, 0.22, 1.4],
    [3, 0.42, 1.2],
    [4.17, 0.12, 0.4],
    [5.43, 0.07, 0.2],
  ],
});

/** Hum, prime, minor third, fifth, nominal and upper partials. */
export const towerBell = createModalInstrument({
  modes: [
    [0.5, 0.2, 5],
    [1, 0.8, 4],
    [1.003, 0.25, 4],
    [1.19, 0.55, 3],
    [1.5, 0.2, 2],
    [2, 1, 3],
    [2.51, 0.25, 1.2],
    [2.67, 0.2, 1],
    [3.01, 0.45, 1.5],
    [4.14, 0.3, 0.9],
    [5.42, 0.15, 0.5],
  ],
});

export const clockGong = createModalInstrument({
  modes: [
    [1, 1, 2.5],
    [1.47, 0.5, 2],
    [2.09, 0.5, 1.6],
    [2.92, 0.3, 1],
    [3.8, 0.2, 0.6],
  ],
});

export const woodblock = createModalInstrument({
  attackSec: 0.0005,
  modes: [
    [1, 1, 0.09],
    [1.58, 0.5, 0.05],
    [2.42, 0.25, 0.03],
  ],
});

export const cowbell = createModalInstrument({
  modes: [
    [1, 1, 0.3],
    [1.48, 0.8, 0.25],
    [3, 0.35, 0.15],
    [4.44, 0.25, 0.1],
  ],
});

export const alarmBells = createRollInstrument({
  instrument: createModalInstrument({
    attackSec: 0.0005,
    modes: [
      [1, 1, 0.5],
      [1.34, 0.35, 0.3],
      [1.73, 0.5, 0.3],
      [2.61, 0.2, 0.12],
    ],
  }),
  strikeRateHz: 19,
  alternateRatio: 1.13,
});

export const phoneBells = createRollInstrument({
  instrument: createModalInstrument({
    attackSec: 0.001,
    modes: [
      [1, 1, 0.9],
      [2.32, 0.7, 0.5],
      [3.9, 0.2, 0.2],
    ],
  }),
  strikeRateHz: 40,
  alternateRatio: 1.26,
});

export const shaker = createNoiseInstrument({
  q: 2.5,
  attackSec: 0.01,
  decaySec: 0.12,
});

export const snare = createNoiseInstrument({
  q: 1.2,
  attackSec: 0.001,
  decaySec: 0.22,
});
