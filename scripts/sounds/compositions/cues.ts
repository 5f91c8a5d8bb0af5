import type { CueId } from "../../../src/models/sound";
import { electricPiano, squareLead } from "../instruments/electronic";
import { celesta, marimba, woodblock } from "../instruments/percussion";
import type { Cue } from "../types";

/** Each durationSec is a multiple of 0.008, which is three IMA4 packets. */
export const CUES: Record<CueId, Cue> = {
  rep: {
    durationSec: 0.2,
    peakDb: -3,
    barCount: 1,
    reverbGain: 0,
    tracks: [
      { instrument: woodblock, gain: 1, bars: ["E6"] },
      { instrument: marimba, gain: 0.3, bars: ["E6"] },
    ],
  },
  finish: {
    durationSec: 1.8,
    peakDb: -3,
    barCount: 4,
    reverbGain: 0.2,
    tracks: [
      {
        instrument: electricPiano,
        gain: 1,
        bars: ["D5+A5 E5+B5 F#5+C#6", "F#5+A5+D6", "-", "."],
      },
      { instrument: celesta, gain: 0.6, bars: [".", ". F#6 A6 D7", ".", "."] },
    ],
  },
  warning: {
    durationSec: 1,
    peakDb: -6,
    barCount: 2,
    reverbGain: 0,
    tracks: [{ instrument: squareLead, gain: 1, bars: ["B5 B5 G#5 - ."] }],
  },
};
