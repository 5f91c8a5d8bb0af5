import {
  getFileViolations,
  getLoopViolations,
  getPlatformViolations,
  type Measurements,
} from "../../../scripts/sounds/limits";

const VALID_MEASUREMENTS: Measurements = {
  frameCount: 696_000,
  loudnessLufs: -13,
  truePeakDb: -1.5,
  bandEnergyRatio: 0.95,
  boundaryPeakDb: -Infinity,
};

test("accepts measurements within every limit", () => {
  expect(getFileViolations(VALID_MEASUREMENTS)).toEqual([]);
  expect(getLoopViolations(VALID_MEASUREMENTS, 696_000)).toEqual([]);
});

test.each([
  ["frameCount", 720_000],
  ["truePeakDb", 0],
  ["truePeakDb", NaN],
  ["bandEnergyRatio", 0.7],
  ["boundaryPeakDb", -30],
])("rejects a file with %s %d", (name, value) => {
  const violations = getFileViolations({
    ...VALID_MEASUREMENTS,
    [name]: value,
  });

  expect(violations).toEqual([expect.stringContaining(name)]);
});

test.each([
  ["frameCount", 695_999],
  ["frameCount", 696_064],
  ["loudnessLufs", -14],
  ["loudnessLufs", -12],
])("rejects a loop with %s %d", (name, value) => {
  const violations = getLoopViolations(
    { ...VALID_MEASUREMENTS, [name]: value },
    696_000,
  );

  expect(violations).toEqual([expect.stringContaining(name)]);
});

test("rejects a platform total above 12 MB", () => {
  expect(getPlatformViolations(12_000_001)).toEqual([
    "totalBytes must be at most 12000000, received 12000001",
  ]);
});
