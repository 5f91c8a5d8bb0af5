import {
  measureBandEnergyRatio,
  measureBoundaryPeak,
} from "../../../scripts/sounds/analysis";
import { createSine } from "./createSine";

test.each([
  [200, 0],
  [1500, 1],
  [8000, 0],
])(
  "a %d Hz tone has a band energy ratio of %d",
  (frequencyHz, expectedRatio) => {
    expect(measureBandEnergyRatio(createSine(frequencyHz))).toBeCloseTo(
      expectedRatio,
    );
  },
);

test.each([
  [0, 0.5],
  [50, 0],
  [99, 0.5],
])(
  "an impulse at index %d of 100 has a boundary peak of %d",
  (index, expectedPeak) => {
    const signal = new Float32Array(100);
    signal[index] = -0.5;

    expect(measureBoundaryPeak(signal)).toBe(expectedPeak);
  },
);
