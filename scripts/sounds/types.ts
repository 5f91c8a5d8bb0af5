import type { Signal } from "./signal";

/** Renders one note. Its release or decay can extend past `durationSec`. */
export type Instrument = (frequencyHz: number, durationSec: number) => Signal;

interface Track {
  instrument: Instrument;
  gain: number;
  /** In the notation of parsePattern. */
  bars: readonly string[];
}

export interface Composition {
  /** The bars fill the duration of the file, so this sets the tempo. */
  barCount: number;
  reverbGain: number;
  tracks: readonly Track[];
}

export interface Cue extends Composition {
  durationSec: number;
  peakDb: number;
}
