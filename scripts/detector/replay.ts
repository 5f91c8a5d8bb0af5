import {
  type MotionSample,
  projectOntoGravity,
} from "../../src/core/motion/gravityProjection";
import { createRepDetector } from "../../src/core/motion/repDetector";
import { getSensitivityThresholds } from "../../src/core/motion/sensitivity";
import { createThresholdPairDetector } from "../../src/core/motion/thresholdPair";

/** Returns the timestamp of each rep that a new detector counts. */
export function replayDetector(
  samples: MotionSample[],
  sensitivity: number,
): number[] {
  const detector = createRepDetector(sensitivity);
  const repTimestampsMs: number[] = [];
  for (const sample of samples) {
    if (detector.processSample(sample).repCount > repTimestampsMs.length) {
      repTimestampsMs.push(sample.timestampMs);
    }
  }
  return repTimestampsMs;
}

/** The baseline: every threshold pair is a rep, with no depth check. */
export function replayThresholdRule(
  samples: MotionSample[],
  sensitivity: number,
): number[] {
  const detectThresholdPair = createThresholdPairDetector(
    getSensitivityThresholds(sensitivity).thresholdG,
  );
  return samples
    .flatMap((sample) => projectOntoGravity(sample) ?? [])
    .filter(detectThresholdPair)
    .map(({ timestampMs }) => timestampMs);
}
