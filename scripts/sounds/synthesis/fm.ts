import { createSignal } from "../signal";
import type { Instrument } from "../types";
import { getDecay, getRamp, getSine } from "./primitives";

interface FmOptions {
  modulatorRatio: number;
  /** The peak phase deviation at the onset, in radians. */
  modulationIndex: number;
  modulationDecaySec: number;
  decaySec: number;
  releaseSec: number;
}

const ATTACK_SEC = 0.004;

/** Two-operator frequency modulation with a decaying index. */
export function createFmInstrument({
  modulatorRatio,
  modulationIndex,
  modulationDecaySec,
  decaySec,
  releaseSec,
}: FmOptions): Instrument {
  return (frequencyHz, durationSec) => {
    const endSec = durationSec + releaseSec;
    return createSignal(endSec, (timeSec) => {
      const cycleCount = frequencyHz * timeSec;
      const phaseOffset =
        modulationIndex *
        getDecay(timeSec, modulationDecaySec) *
        getSine(modulatorRatio * cycleCount);
      const envelope =
        getRamp(timeSec, ATTACK_SEC) *
        getDecay(timeSec, decaySec) *
        getRamp(endSec - timeSec, releaseSec);
      return envelope * Math.sin(2 * Math.PI * cycleCount + phaseOffset);
    });
  };
}
