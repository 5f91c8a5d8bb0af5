import { createMovingAverage } from "./filters";
import { type MotionSample, projectOntoGravity } from "./gravityProjection";
import { SAMPLE_INTERVAL_MS, STANDARD_GRAVITY_MPS2 } from "./units";

const MIN_DEPTHS_M = [0.3, 0.25, 0.2, 0.16, 0.11];
const MIN_SHALLOW_DEPTH_M = 0.08;
const MAX_GAP_MS = 250;
const REST_G = 0.01;
const REST_DURATION_MS = 140;

export interface RepDetectorResult {
  repCount: number;
  shallowDipCount: number;
  /** The live depth below standing, positive down. */
  depthM: number;
}

export interface RepDetector {
  processSample(sample: MotionSample): RepDetectorResult;
}

export function createRepDetector(sensitivity: number): RepDetector {
  const minDepthM = MIN_DEPTHS_M[sensitivity - 1] ?? Infinity;
  const smoothSignal = createMovingAverage(5);
  const result = { repCount: 0, shallowDipCount: 0, depthM: 0 };
  let previousMs = -SAMPLE_INTERVAL_MS;
  let velocityMps = 0;
  let maxDepthM = 0;
  let restMs = 0;

  return {
    processSample(sample) {
      const projected = projectOntoGravity(sample);
      const intervalMs = sample.timestampMs - previousMs;
      previousMs = sample.timestampMs;
      if (projected && intervalMs > 0 && intervalMs < MAX_GAP_MS) {
        const verticalG = smoothSignal(projected.verticalG);
        restMs = Math.abs(verticalG) < REST_G ? restMs + intervalMs : 0;
        velocityMps += (verticalG * STANDARD_GRAVITY_MPS2 * intervalMs) / 1000;
        if (restMs > REST_DURATION_MS) {
          velocityMps = 0;
          result.depthM *= 0.95;
        }
        result.depthM = Math.max(
          0,
          result.depthM - (velocityMps * intervalMs) / 1000,
        );
        maxDepthM =
          Math.abs(verticalG) > 0.8 ? 0 : Math.max(maxDepthM, result.depthM);
        if (maxDepthM > MIN_SHALLOW_DEPTH_M && result.depthM < 0.06) {
          result[maxDepthM >= minDepthM ? "repCount" : "shallowDipCount"] += 1;
          maxDepthM = 0;
        }
      }
      return { ...result };
    },
  };
}
