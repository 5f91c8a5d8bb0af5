import { findCompletedDip } from "../../../src/core/motion/dipFinder";
import type { VelocityFrame } from "../../../src/core/motion/velocityHistory";

/** 0.4 m in 0.8 s. */
const DESCENT_MPS = [-0.2, -0.4, -0.6, -0.8, -0.8, -0.6, -0.4, -0.2];
/** 0.18 m in 0.6 s. */
const ASCENT_MPS = [0.2, 0.3, 0.4, 0.4, 0.3, 0.2];

function createFrames(velocitiesMps: number[]): VelocityFrame[] {
  return velocitiesMps.map((velocityMps, index) => ({
    timestampMs: index * 100,
    velocityMps,
    verticalG: 0,
    horizontalG: 0,
    gravityDirection: { x: 0, y: 0, z: 1 },
    completesThresholdPair: false,
  }));
}

test("measures the descent and the ascent", () => {
  const frames = createFrames([...DESCENT_MPS, ...ASCENT_MPS, 0]);

  const dip = findCompletedDip(frames);

  expect(dip?.descentM).toBeCloseTo(0.4);
  expect(dip?.ascentM).toBeCloseTo(0.18);
});

test.each([
  ["the next descent has just started", [...ASCENT_MPS, -0.2, -0.4]],
  ["a brief ascent covers most of the descent", [0.5, 1, 1, 0.5, 0]],
])("finds a dip when %s", (_description, velocitiesMps) => {
  const frames = createFrames([...DESCENT_MPS, ...velocitiesMps]);

  expect(findCompletedDip(frames)).not.toBeNull();
});

test.each([
  ["there is no ascent", [0, 0, 0]],
  ["the ascent is in progress", ASCENT_MPS],
  ["the ascent is a brief bounce", [0.3, 0.6, 0.6, 0.3, 0]],
  [
    "the ascent is a slowly decaying velocity error",
    [0.35, 0.32, 0.29, 0.26, 0.23, 0.2, 0.17, 0.14, 0.11, 0.08],
  ],
])("finds no dip when %s", (_description, velocitiesMps) => {
  const frames = createFrames([...DESCENT_MPS, ...velocitiesMps]);

  expect(findCompletedDip(frames)).toBeNull();
});
