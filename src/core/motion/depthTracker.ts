import { getRiseM } from "./dipFinder";
import { getLowPassGain, interpolate } from "./filters";
import { FRAME_INTERVAL_SEC, SAMPLE_INTERVAL_MS } from "./units";
import type { VelocityFrame } from "./velocityHistory";

/** Returns the depth to 0 at rest, slowly enough to show a pause at the bottom. */
const DECAY_MPS = 0.05;
/** Hides the steps between frames. */
const SMOOTHING_GAIN = getLowPassGain(SAMPLE_INTERVAL_MS, 120);
/** Extrapolates the movement to cancel the delay of framing and smoothing. */
const LEAD_SEC = 0.2;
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
      const currentM = frames.reduce(
        (sumM, frame) =>
          Math.max(0, sumM - getRiseM(frame) - DECAY_MPS * FRAME_INTERVAL_SEC),
        0,
      );
      const velocityMps = frames.at(-1)?.velocityMps ?? 0;
      targetM =
        currentM > 0 ? Math.max(0, currentM - velocityMps * LEAD_SEC) : 0;
    },
    advanceDepth() {
      depthM = interpolate(depthM, targetM, SMOOTHING_GAIN);
      return depthM < RESOLUTION_M ? 0 : depthM;
    },
  };
}
