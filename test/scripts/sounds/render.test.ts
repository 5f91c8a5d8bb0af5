import { celesta, snare } from "../../../scripts/sounds/instruments/percussion";
import { renderCue, renderLoop } from "../../../scripts/sounds/render";
import { getPeak } from "../../../scripts/sounds/signal";
import type { Composition, Instrument } from "../../../scripts/sounds/types";

function createComposition(instrument: Instrument): Composition {
  return {
    barCount: 1,
    reverbGain: 0,
    tracks: [{ instrument, gain: 1, bars: [". A5"] }],
  };
}

test("wraps the tail of the last note to the start of a loop", () => {
  const signal = renderLoop(createComposition(celesta), 0.5);

  expect(getPeak(signal.subarray(0, 2400))).toBeGreaterThan(0.1);
});

test("starts and ends a loop at zero while a note is sounding", () => {
  const signal = renderLoop(createComposition(celesta), 0.5);

  expect(signal[0]).toBeCloseTo(0, 5);
  expect(signal[11_999]).toBeCloseTo(0, 5);
});

test("normalizes a cue to peakDb", () => {
  const cue = { ...createComposition(snare), durationSec: 0.2, peakDb: -20 };

  expect(getPeak(renderCue(cue))).toBeCloseTo(0.1, 5);
});

test("renders noise deterministically", () => {
  expect(snare(2000, 0.1)).toEqual(snare(2000, 0.1));
});
