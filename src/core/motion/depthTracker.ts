import { getRiseM } from "./dipFinder";
import { getLowPassGain, interpolate } from "./filters";
import { FRAME_INTERVAL_SEC, SAMPLE_INTERVAL_MS } from "./units";
import type { VelocityFrame } from "./velocityHistory";

/** Returns the depth to 0 at rest, slowly enough to show a pause at the bottom. */
const DECAY_MPS = 0.07;
/** Hides the steps between frames. */
const SMOOTHING_TIME_CONSTANT_MS = 110;
const SMOOTHING_GAIN = getLowPassGain(
  SAMPLE_INTERVAL_MS,
  SMOOTHING_TIME_CONSTANT_MS,
);
/** The drift filter attributes over a third of a descent that is still in progress to drift. */
const DEPTH_CORRECTION_FACTOR = 1.6;
/** A smaller depth is reported as exactly 0. */
const RESOLUTION_M = 0.001;

interface DepthTracker {
  setTarget(frames: readonly VelocityFrame[]): void;
  /** Moves one sample interval toward the target and returns the depth in metres. */
  advanceDepth(): number;
}

/** Tracks the depth below standing for display. The count does not depend on it. */
export function createDepthTracker(): DepthTracker {
  let targetM = 0;
  let depthM = 0;

  return {
    setTarget(frames) {
      const measuredM = frames.reduce(
        (sumM, frame) =>
          Math.max(0, sumM - getRiseM(frame) - DECAY_MPS * FRAME_INTERVAL_SEC),
        0,
      );
      targetM = DEPTH_CORRECTION_FACTOR * measuredM;
    },
    advanceDepth() {
      depthM = interpolate(depthM, targetM, SMOOTHING_GAIN);
      return depthM < RESOLUTION_M ? 0 : depthM;
    },
  };
}
