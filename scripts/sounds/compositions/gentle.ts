import { electricPiano, warmPad } from "../instruments/electronic";
import {
  birdChirp,
  birdTrill,
  birdWhistle,
  waterDrop,
} from "../instruments/nature";
import {
  celesta,
  kalimba,
  singingBowl,
  windChime,
  woodblock,
} from "../instruments/percussion";
import { harp, koto } from "../instruments/strings";
import { bambooFlute } from "../instruments/winds";
import type { Composition } from "../types";

export const GENTLE_COMPOSITIONS = {
  first_light: {
    barCount: 8,
    reverbGain: 0.6,
    tracks: [
      {
        instrument: warmPad,
        gain: 0.4,
        bars: [
          "D5+F#5+A5",
          "D5+G5+B5",
          "D5+F#5+B5",
          "C#5+E5+A5",
          "F#5+A5+D6",
          "G5+B5+D6",
          "E5+A5+C#6",
          "F#5+A5+D6 - - .",
        ],
      },
      {
        instrument: celesta,
        gain: 0.9,
        bars: [
          "A5 . D6 E6",
          "B5 . . D6",
          "F#6 . E6 D6",
          "E6 . . .",
          "D6 . F#6 A6",
          "B6 . . G6",
          "A6 . E6 F#6",
          "D6 . . .",
        ],
      },
    ],
  },
  dewdrops: {
    barCount: 17,
    reverbGain: 0.5,
    tracks: [
      {
        instrument: kalimba,
        gain: 1,
        bars: [
          "G5 . D6 B5 .",
          "A5 (D5) E5 . .",
          "G5 . E6 D6 (B5)",
          "A5 . (D5) . .",
          "E5 . B5 G5 .",
          "C6 (E5) A5 . .",
          "D5 . A5 B5 (A5)",
          "G5 . (B5) . .",
          "E6 . G6 D6 .",
          "B5 (G5) C6 . .",
          "A5 . E6 C6 (A5)",
          "D6 . (F#5) . .",
          "G5 . D6 B5 .",
          "E6 (G5) C6 . .",
          "A5 . D6 F#5 (A5)",
          "G5 . (D5) . .",
          "(G6)",
        ],
      },
      {
        instrument: waterDrop,
        gain: 0.7,
        bars: [
          ".",
          ". . . D6 (G6)",
          ".",
          ". . . G6 A6",
          ". (B6) . . .",
          ". . . E6 .",
          ".",
          ". . . D6 G6",
          ".",
          ". . . (A6) E6",
          ".",
          ". . . A6 (D6)",
          ". (B6) . . .",
          ". . . G6 .",
          ".",
          ". . . D6 (G6)",
          ". B6 (G6) D6 .",
        ],
      },
    ],
  },
  birdsong: {
    barCount: 12,
    reverbGain: 0.35,
    tracks: [
      {
        instrument: birdWhistle,
        gain: 1,
        bars: [
          "C7 - E7 D7 - - . . . . . . . . . .",
          "A6 - - . D7 D7 F7 - . . . . . . . .",
          ". . E7 C7 G6 - - . . . . . . . . .",
          "B6 D7 B6 E7 - - . . . . . . . . . .",
        ],
      },
      {
        instrument: birdChirp,
        gain: 0.6,
        bars: [
          ". . . . . . . . . . . . G7 G7 G7 G7 . . . . F7 . . .",
          ". . . . . . . . . . . . . . . . . G7 . G7 . . . .",
          ". . . . . . . . . . . . . . (E7) (E7) F7 F7 G7 G7 G7 . . .",
        ],
      },
      {
        instrument: birdTrill,
        gain: 0.55,
        bars: [
          ".",
          ". . . . F6 - - .",
          ".",
          ". . . A6 - - . .",
          ". . . . . E6 - .",
          ".",
        ],
      },
    ],
  },
  // Bars of 11, 13, 17 and 19 steps remove any regular pulse.
  wind_chimes: {
    barCount: 7,
    reverbGain: 0.5,
    tracks: [
      {
        instrument: windChime,
        gain: 1,
        bars: [
          "Db6 . Ab6 . . (F6) . . Eb6 . .",
          "Bb5 . . F6 (Db6) . . . . Ab6 . . .",
          ". Eb6 . . Bb6 . (Ab5) . . . .",
          "F6 (Ab6) . Db6 . . . . Bb5 . . (Eb6) .",
          ". . Ab6 . . Eb6 . . (Db6) . .",
          "Ab5 . Bb6 . (F6) . . Db6 . . . . Eb6",
          ". . F6 . . Db6 . . . . .",
        ],
      },
      {
        instrument: windChime,
        gain: 0.45,
        bars: [
          ". Bb6 (Db7) . Eb7 . . . . . . . . . . . .",
          ". . . . . . . . . . . Db7 Bb6 . Eb7 (Db7) . . .",
          ". . Ab6 Db7 (F7) . . . . . . . . . Bb6 . .",
          ". . . Eb7 . Bb6 Db7 (Ab6) (Bb6) . . . . . . . . . .",
          ". . . . . . . . . F7 Db7 (Eb7) . Bb6 . . .",
          ". Db7 . . Eb7 (Ab6) . . . . . . . . Bb6 (Db7) . . .",
          ". Ab6 . . Bb6 (Eb7) . . . . . . . . . . .",
        ],
      },
    ],
  },
  flowing_harp: {
    barCount: 8,
    reverbGain: 0.55,
    tracks: [
      {
        instrument: harp,
        gain: 1,
        bars: [
          "Eb5 (G5) (Bb5) (Eb6) F6 (G6) Bb6 . (G6) F6 (Eb6) (Bb5) G5 . . Bb5 . .",
          "C5 (Eb5) (G5) (C6) D6 (Eb6) G6 . (Eb6) D6 (C6) (G5) Eb5 . . G5 . .",
          "C5 (Eb5) (Ab5) (C6) Eb6 (Ab6) C7 . (Ab6) G6 (Eb6) (C6) Ab5 . . C6 . .",
          "D5 (F5) (Bb5) (C6) D6 (F6) Bb6 . . F6 . . D6 . . . . .",
          "D7 (Bb6) (G6) (D6) Bb5 (G5) D5 . (G5) Bb5 (D6) (F6) G6 . . D6 . .",
          "C7 (Ab6) (Eb6) (C6) Ab5 (Eb5) C5 . (Eb5) Ab5 (C6) (Eb6) F6 . . C6 . .",
          "F5 (Ab5) (C6) (F6) Ab6 . D5 (F5) (Bb5) (D6) F6 . Bb5 (D6) (F6) Ab6 . .",
          "Eb5 (G5) (Bb5) (Eb6) G6 (Bb6) Eb7 . . (Bb6) . . G5+Eb6 . . . . .",
        ],
      },
    ],
  },
  bamboo_flute: {
    barCount: 8,
    reverbGain: 0.5,
    tracks: [
      {
        instrument: bambooFlute,
        gain: 1,
        bars: [
          "A5 - - - C6 D6 - -",
          "E6 - - D6 C6 - . .",
          "D6 - G6 - E6 - D6 C6",
          "A5 - - - - . . .",
          "G5 - A5 E6 - - D6 -",
          "G6 - - A6 E6 - . .",
          "D6 - C6 - G5 - - C6",
          "A5 - - - - - . .",
        ],
      },
      {
        instrument: koto,
        gain: 0.4,
        bars: [
          "A4+E5",
          "C5 . . . . . E5 G5",
          "D5+A5",
          "A4 . . . . E5 D5 C5",
          "C5+G5",
          "E5 . . . . . A5 G5",
          "D5 G4",
          "A4+E5",
        ],
      },
    ],
  },
  singing_bowls: {
    barCount: 4,
    reverbGain: 0.3,
    tracks: [
      {
        instrument: singingBowl,
        gain: 1,
        bars: ["D5 A5 E5", "B5 F#5 D6", "E5 A5 F#5", "B5 . A5 . . ."],
      },
    ],
  },
  mellow_keys: {
    barCount: 10,
    reverbGain: 0.25,
    tracks: [
      {
        instrument: electricPiano,
        gain: 1,
        bars: [
          ". . A5 C6 - E6 - -",
          "D6 - - B5 - . . .",
          ". . F6 E6 - C6 - A5",
          "D6 - - - - . . .",
          ". . Bb5 D6 - F6 - -",
          "G6 - - E6 - C6 - .",
          ". F6 - D6 - A5 Bb5 -",
          "C6 - - G5 - . E6 -",
          "F6 - C6 - A5 G5 - A5",
          "- - - - - - . .",
        ],
      },
      {
        instrument: electricPiano,
        gain: 0.4,
        bars: [
          "C5+E5+A5 - . C5+E5 - - . .",
          "B4+D5+G5 - . B4+D5+G5 - - . .",
          "C5+F5+A5 - . C5+F5+A5 - - . .",
          "C5+Eb5+G5 - . C5+Eb5+A5 - - . .",
          "D5+F5+A5 - . D5+F5+A5 - - . .",
          "C5+E5+G5 - . C5+E5+G5 - - . .",
          "Bb4+D5+F5 - . Bb4+D5+F5 - - . .",
          "Bb4+D5+G5 - . Bb4+E5 - - . .",
          "C5+F5+A5 - . C5+F5 - - . .",
          "C5+E5+G5 - - .",
        ],
      },
      { instrument: woodblock, gain: 0.4, bars: [". A6 . A6"] },
    ],
  },
} satisfies Record<string, Composition>;
