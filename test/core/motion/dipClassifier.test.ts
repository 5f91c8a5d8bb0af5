import { classifyDip } from "../../../src/core/motion/dipClassifier";
import type { Dip } from "../../../src/core/motion/dipFinder";
import type { VelocityFrame } from "../../../src/core/motion/velocityHistory";

const THRESHOLDS = { thresholdG: 0.22, minDepthM: 0.2, minSlowDepthM: 0.3 };
const ROTATED_DIRECTION = { x: 0, y: 1, z: 0 };

/** A sinusoidal dip of 20 frames. `getOverrides` changes every frame except the bottom one. */
function createDip(
  depthM: number,
  getOverrides: (index: number) => Partial<VelocityFrame> = () => ({}),
): Dip {
  function createFrame(index: number): VelocityFrame {
    const phaseRad = (Math.PI * index) / 10;
    return {
      timestampMs: index * 100,
      verticalG: -0.5 * depthM * Math.cos(phaseRad),
      velocityMps: -1.5 * depthM * Math.sin(phaseRad),
      horizontalG: 0,
      gravityDirection: { x: 0, y: 0, z: 1 },
      completesThresholdPair: false,
    };
  }

  return {
    frames: Array.from({ length: 20 }, (_, index) => ({
      ...createFrame(index),
      ...(index === 10 ? {} : getOverrides(index)),
    })),
    bottomFrame: createFrame(10),
    descentM: depthM,
    ascentM: depthM,
    peakDescentMps: 1.5 * depthM,
    peakAscentMps: 1.5 * depthM,
  };
}

test.each([
  ["a deep dip without a threshold pair", "squat", createDip(0.35)],
  [
    "a medium dip with a threshold pair",
    "squat",
    createDip(0.25, (index) => ({ completesThresholdPair: index === 8 })),
  ],
  ["a medium dip without a threshold pair", "shallow", createDip(0.25)],
  [
    "a small dip with a threshold pair",
    "shallow",
    createDip(0.15, (index) => ({ completesThresholdPair: index === 8 })),
  ],
  ["a 5 cm sway", "other", createDip(0.05)],
  ["a dip deeper than any squat", "other", createDip(1.5)],
  [
    "a dip with rotation only",
    "squat",
    createDip(0.5, () => ({ gravityDirection: ROTATED_DIRECTION })),
  ],
  [
    "a dip with moderate horizontal acceleration only",
    "squat",
    createDip(0.5, () => ({ horizontalG: 0.3 })),
  ],
  [
    "a dip with both rotation and horizontal acceleration",
    "other",
    createDip(0.5, () => ({
      gravityDirection: ROTATED_DIRECTION,
      horizontalG: 0.3,
    })),
  ],
  [
    "a dip with strong horizontal acceleration",
    "other",
    createDip(0.8, () => ({ horizontalG: 0.5 })),
  ],
  [
    "a dip with strong horizontal acceleration in the descent only",
    "other",
    createDip(0.8, (index) => ({ horizontalG: index < 10 ? 0.5 : 0 })),
  ],
  [
    "a dip with strong horizontal acceleration in the ascent only",
    "squat",
    createDip(0.8, (index) => ({ horizontalG: index > 10 ? 0.7 : 0 })),
  ],
  [
    "a dip that accelerates downward at twice the rate of free fall",
    "other",
    createDip(0.8, (index) => ({
      verticalG: -2 * Math.cos((Math.PI * index) / 10),
    })),
  ],
  [
    "a dip that is too intense for its depth",
    "other",
    createDip(0.2, () => ({ horizontalG: 0.3 })),
  ],
  [
    "a dip with impacts",
    "other",
    createDip(0.5, (index) => (index % 5 === 2 ? { verticalG: 1 } : {})),
  ],
  [
    "a dip that stops repeatedly",
    "other",
    createDip(0.35, (index) => (index % 2 === 0 ? { velocityMps: 0 } : {})),
  ],
])("classifies %s as %s", (_description, expectedClass, dip) => {
  expect(classifyDip(dip, THRESHOLDS)).toBe(expectedClass);
});
