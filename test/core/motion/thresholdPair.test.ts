import { getSensitivityThresholds } from "../../../src/core/motion/sensitivity";
import { createThresholdPairDetector } from "../../../src/core/motion/thresholdPair";

type Phase = [verticalG: number, durationMs: number];

function countPairs(...phases: Phase[]): number {
  return phases
    .flatMap(([verticalG, durationMs]) =>
      new Array<number>(durationMs / 20).fill(verticalG),
    )
    .map((verticalG, index) => ({
      timestampMs: index * 20,
      verticalG,
      horizontalG: 0,
      gravityDirection: { x: 0, y: 0, z: 1 },
    }))
    .filter(createThresholdPairDetector(0.22)).length;
}

test("lowers the threshold as the sensitivity rises", () => {
  const thresholdsG = [1, 2, 3, 4, 5].map(
    (sensitivity) => getSensitivityThresholds(sensitivity).thresholdG,
  );

  expect(thresholdsG).toEqual([0.35, 0.28, 0.22, 0.17, 0.12]);
});

test("detects a downward phase followed by an upward phase", () => {
  expect(countPairs([-0.3, 600], [0.3, 1000])).toBe(1);
});

test("ignores the phases in the opposite order", () => {
  expect(countPairs([0.3, 600], [-0.3, 600])).toBe(0);
});

test("ignores a single-sample spike", () => {
  expect(countPairs([0, 200], [-1, 20], [0, 600], [0.3, 600])).toBe(0);
});

test("ignores a pair shorter than 0.5 s", () => {
  expect(countPairs([-0.3, 300], [0.3, 600])).toBe(0);
});

test("ignores a pair longer than 4 s", () => {
  expect(countPairs([-0.3, 600], [0, 3500], [0.3, 600])).toBe(0);
});

test("ignores a pair that ends less than 0.6 s after the previous one", () => {
  expect(countPairs([-2, 500], [2, 60], [-2, 500], [2, 60])).toBe(1);
});
