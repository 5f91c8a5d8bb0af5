import { piezoBeep, sineBeep } from "../instruments/electronic";
import {
  alarmBells,
  clockGong,
  phoneBells,
  towerBell,
  woodblock,
} from "../instruments/percussion";
import { bugle, cuckooPipe } from "../instruments/winds";
import type { Composition } from "../types";

/** "WAKE UP" in Morse code, one letter a bar. */
const MORSE_BARS = [
  "G5 . G5 - - . G5 - - . . . . .",
  "G5 . G5 - - . . . . . . . . .",
  "G5 - - . G5 . G5 - - . . . . .",
  "G5 . . . . . . . . . . . . .",
  "C6 . C6 . C6 - - . . . . . . .",
  "C6 . C6 - - . C6 - - . C6 . . .",
];

export const CLASSIC_COMPOSITIONS = {
  wind_up_alarm: {
    barCount: 6,
    reverbGain: 0.15,
    tracks: [
      { instrument: alarmBells, gain: 1, bars: ["A6 - - ."] },
      {
        instrument: woodblock,
        gain: 1.2,
        bars: [". . . . . . . . . . . . . E6 C6 E6"],
      },
    ],
  },
  rotary_phone: {
    barCount: 10,
    reverbGain: 0.15,
    tracks: [
      {
        instrument: phoneBells,
        gain: 1,
        bars: ["B5 - - . . B5 - - . . . . . ."],
      },
    ],
  },
  digital_clock: {
    barCount: 30,
    reverbGain: 0,
    tracks: [{ instrument: piezoBeep, gain: 1, bars: ["C7 C7 C7 C7 . . . ."] }],
  },
  cuckoo_clock: {
    barCount: 21,
    reverbGain: 0.25,
    tracks: [
      {
        instrument: cuckooPipe,
        gain: 1,
        bars: [
          "A5 - F5 - - . . .",
          "A5 - F5 - - . . .",
          "A5 - F5 - - . . .",
          "C6 A5 . C6 A5 . . .",
          "A5 - F5 - - - . .",
          ".",
          ".",
        ],
      },
      {
        instrument: clockGong,
        gain: 0.5,
        bars: [".", ".", ".", ".", ".", "C6", "F5"],
      },
      { instrument: woodblock, gain: 0.4, bars: ["A6 E6 A6 E6"] },
    ],
  },
  clock_tower: {
    barCount: 7,
    reverbGain: 0.6,
    tracks: [
      {
        instrument: towerBell,
        gain: 1,
        bars: [
          "D5 A5 G5 B5 A5 . . .",
          "D6 B5 G5 E5 A5 . . .",
          "D6 B5 A5 G5 E5 D5 B5 D6 G5 A5 D5 E5",
          "B5 G5 D6 D5 A5 E5 G5 B5 D5 D6 E5 A5",
          "B5 E5 A5 D5 G5 . . .",
          "D5 D5 D5",
          "D5 D5 D5",
        ],
      },
    ],
  },
  // A bugle has only the harmonics of one fundamental, here of Bb3.
  bugle_call: {
    barCount: 14,
    reverbGain: 0.3,
    tracks: [
      {
        instrument: bugle,
        gain: 1,
        bars: [
          "Bb4 - - F5 F5 F5 D5 - F5 Bb5 - -",
          "F5 - D5 F5 - - - - - . . .",
          "D5 D5 D5 Bb5 - - F5 F5 F5 D5 - -",
          "Bb4 - D5 Bb4 - - - - - . . .",
          "F5 - F5 Bb5 - F5 D5 F5 Bb5 D6 - -",
          "Bb5 F5 D5 F5 - - D5 - Bb4 F5 - F5",
          "Bb5 - - - - - - - . . . .",
        ],
      },
    ],
  },
  telegraph: {
    barCount: 30,
    reverbGain: 0,
    tracks: [
      { instrument: sineBeep, gain: 1, bars: MORSE_BARS },
      { instrument: woodblock, gain: 0.4, bars: MORSE_BARS },
    ],
  },
} satisfies Record<string, Composition>;
