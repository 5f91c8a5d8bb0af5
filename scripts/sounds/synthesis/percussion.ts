import { mixClips } from "../mixer";
import { createSignal } from "../signal";
import type { Instrument } from "../types";
import { createNoiseSource, getDecay, getRamp } from "./primitives";

interface NoiseOptions {
  q: number;
  attackSec: number;
  decaySec: number;
}

/** A noise burst. The pitch of the note is the center of its band. */
export function createNoiseInstrument({
  q,
  attackSec,
  decaySec,
}: NoiseOptions): Instrument {
  return (frequencyHz) => {
    const getNoise = createNoiseSource(frequencyHz, q);
    return createSignal(
      decaySec,
      (timeSec) =>
        getNoise() * getRamp(timeSec, attackSec) * getDecay(timeSec, decaySec),
    );
  };
}

interface RollOptions {
  instrument: Instrument;
  strikeRateHz: number;
  /** The frequency ratio of every second strike. */
  alternateRatio: number;
}

/** Strikes two resonators alternately for the duration of the note. */
export function createRollInstrument({
  instrument,
  strikeRateHz,
  alternateRatio,
}: RollOptions): Instrument {
  const intervalSec = 1 / strikeRateHz;
  return (frequencyHz, durationSec) => {
    const evenStrike = instrument(frequencyHz, intervalSec);
    const oddStrike = instrument(frequencyHz * alternateRatio, intervalSec);
    // Exactly periodic strikes would cancel some modes and reinforce others.
    const getJitter = createNoiseSource(6000, 0.1);
    const strikeCount = Math.ceil(durationSec * strikeRateHz);
    return mixClips(
      Array.from({ length: strikeCount }, (_, index) => ({
        signal: index % 2 === 0 ? evenStrike : oddStrike,
        startSec: (index + 0.05 * Math.abs(getJitter())) * intervalSec,
        gain: 1,
      })),
    );
  };
}
