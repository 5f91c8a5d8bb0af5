import {
  electronicTom,
  laser,
  risingAlert,
  sawtoothStab,
  sineBeep,
  siren,
  squareLead,
  synthPluck,
  timerPip,
} from "../instruments/electronic";
import { cowbell, snare } from "../instruments/percussion";
import { airHorn, peaWhistle } from "../instruments/winds";
import type { Composition } from "../types";

export const URGENT_COMPOSITIONS = {
  siren: {
    barCount: 9,
    reverbGain: 0.1,
    tracks: [
      {
        instrument: siren,
        gain: 1,
        bars: ["E5", "E5", "F5 F5 F5 F5 F5 F5 F5 F5 F5 ."],
      },
    ],
  },
  red_alert: {
    barCount: 15,
    reverbGain: 0.25,
    tracks: [
      { instrument: risingAlert, gain: 1, bars: ["D5 D5", "D5 D5", "."] },
      {
        instrument: squareLead,
        gain: 1.1,
        bars: [".", ".", "A6 Eb6 A6 Eb6 A6 Eb6 A6 Eb6 A6 Eb6 A6 ."],
      },
    ],
  },
  air_horn: {
    barCount: 12,
    reverbGain: 0.2,
    tracks: [
      {
        instrument: airHorn,
        gain: 1,
        bars: [
          "A4+C5 - - - - - - .",
          "A4+C5 A4+C5 . A4+C5 A4+C5 . B4+D5 - - - - .",
          "A4+C5 - . B4+D5 - . C5+Eb5 - - - - .",
        ],
      },
    ],
  },
  countdown: {
    barCount: 20,
    reverbGain: 0.08,
    tracks: [
      {
        instrument: timerPip,
        gain: 1,
        bars: [
          "C6 C6",
          "D6 D6 D6 D6",
          "E6 E6 E6 E6 F#6 F#6 F#6 F#6",
          "G6 G6 G6 G6 G#6 G#6 G#6 G#6 A6 A6 A6 A6 B6 B6 B6 B6",
          ".",
        ],
      },
      {
        instrument: sineBeep,
        gain: 0.4,
        bars: [".", ".", ".", ".", "C6+G6+C7 - - ."],
      },
    ],
  },
  laser_blast: {
    barCount: 16,
    reverbGain: 0.15,
    tracks: [
      {
        instrument: laser,
        gain: 1,
        bars: [
          "A6 - A6 - A6 - . . E6 E6 E6 E6 . . . .",
          "A6 - - - - - . . F6 - . F6 - . . .",
          "E6 E6 F6 F6 G6 G6 A6 A6 . . G6 - G6 - . .",
          "A6 - - - - - - .",
        ],
      },
    ],
  },
  coach_whistle: {
    barCount: 16,
    reverbGain: 0.15,
    tracks: [
      {
        instrument: peaWhistle,
        gain: 1,
        bars: [
          "F7 - - - - - . .",
          "F7 . F7 . F7 F7 F7 .",
          "D7 F7 - . D7 F7 - .",
          ".",
        ],
      },
      {
        instrument: cowbell,
        gain: 0.6,
        bars: [
          "E5 E5 E5 E5",
          "E5 E5 E5 E5",
          "E5 E5 E5 E5",
          "A5 . A5 E5 . E5 A5 . A5 A5 . E5 E5 . E5 .",
        ],
      },
      {
        instrument: snare,
        gain: 1.8,
        bars: [". . . . . . . . . . . . G6 (G6) G6 (G6)", "."],
      },
    ],
  },
  power_workout: {
    barCount: 21,
    reverbGain: 0.15,
    tracks: [
      {
        instrument: sawtoothStab,
        gain: 0.6,
        bars: [
          "F5+C6 - . F5+C6 - . Ab5+Eb6 - . . F5+C6 . C6+F6 - . .",
          "F5+Db6 - . F5+Db6 - . Ab5+F6 - . . F5+Db6 . Ab5+Eb6 - . .",
          "G5+Eb6 - . G5+Eb6 - . Bb5+G6 - . . G5+Eb6 . Bb5+F6 - . .",
          "C6+Ab6 - . C6+G6 - . C6+F6 - . . Ab5+Eb6 . C6+F6 - . .",
          "Db6+Ab6 - . Db6+F6 - . Ab5+Db6 - . . Bb5+Eb6 . Eb6+Bb6 - . .",
          "C6+G6 - . C6+G6 - . C6+G6 - . C6+G6 - . C6+F6 - C6+E6 -",
          "C5 C5 E5 E5 G5 G5 C6 C6 E6 E6 G6 G6 C6+C7 - . .",
        ],
      },
      {
        instrument: synthPluck,
        gain: 0.55,
        bars: [
          ". F4 . F4 . F4 . F4",
          ". Db4 . Db4 . Db4 . Db4",
          ". Eb4 . Eb4 . Eb4 . Eb4",
          ". F4 . F4 . F4 . F4",
          ". Db4 . Db4 . Eb4 . Eb4",
          ". C4 . C4 . C4 . C4",
          ". C4 . C4 . C4 . .",
        ],
      },
      { instrument: electronicTom, gain: 1.2, bars: ["A4 A4 A4 A4"] },
      { instrument: snare, gain: 2.4, bars: [". A6 . A6"] },
    ],
  },
} satisfies Record<string, Composition>;
