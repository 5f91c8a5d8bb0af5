import { createSignal } from "../signal";
import type { Instrument } from "../types";
import {
  getDecay,
  getInitialPhase,
  getRamp,
  getSine,
  MAX_PARTIAL_HZ,
} from "./primitives";

type Mode = readonly [frequencyRatio: number, gain: number, decaySec: number];

interface ModalOptions {
  modes: readonly Mode[];
  attackSec?: number;
  /** Damps the note at its end. If omitted, the modes decay freely. */
  releaseSec?: number;
}

/** A struck or plucked resonator, as a sum of decaying sinusoids. */
export function createModalInstrument({
  modes,
  attackSec = 0.002,
  releaseSec,
}: ModalOptions): Instrument {
  const maxDecaySec = Math.max(...modes.map(([, , decaySec]) => decaySec));
  return (frequencyHz, durationSec) => {
    const partials = modes
      .map(([ratio, gain, decaySec], index) => ({
        partialHz: ratio * frequencyHz,
        phase: getInitialPhase(index),
        gain,
        decaySec,
      }))
      .filter(({ partialHz }) => partialHz < MAX_PARTIAL_HZ);
    const endSec =
      releaseSec === undefined ? maxDecaySec : durationSec + releaseSec;
    return createSignal(endSec, (timeSec) => {
      let sample = 0;
      for (const { partialHz, phase, gain, decaySec } of partials) {
        sample +=
          gain *
          getDecay(timeSec, decaySec) *
          getSine(partialHz * timeSec + phase);
      }
      return (
        sample *
        getRamp(timeSec, attackSec) *
        getRamp(endSec - timeSec, releaseSec ?? attackSec)
      );
    });
  };
}

interface StringOptions {
  /** The excitation point, as a fraction of the string length. */
  pluckPosition: number;
  /** The gain of harmonic n is proportional to 1 / n ** rolloff. */
  rolloff: number;
  decaySec: number;
  inharmonicity?: number;
}

const STRING_MODE_COUNT = 10;

export function getStringModes({
  pluckPosition,
  rolloff,
  decaySec,
  inharmonicity = 0,
}: StringOptions): Mode[] {
  return Array.from({ length: STRING_MODE_COUNT }, (_, index) => {
    const harmonic = index + 1;
    return [
      harmonic * Math.sqrt(1 + inharmonicity * harmonic ** 2),
      Math.sin(Math.PI * harmonic * pluckPosition) /
        Math.sin(Math.PI * pluckPosition) /
        harmonic ** rolloff,
      decaySec / harmonic ** 0.7,
    ];
  });
}
