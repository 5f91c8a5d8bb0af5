import { createDepthTracker } from "./depthTracker";
import { classifyDip } from "./dipClassifier";
import { findCompletedDip, hasRecentAscent } from "./dipFinder";
import { createFrameAggregator, type Frame } from "./frameAggregator";
import {
  type MotionSample,
  type ProjectedSample,
  projectOntoGravity,
} from "./gravityProjection";
import { createResampler } from "./resampler";
import {
  getSensitivityThresholds,
  type SensitivityThresholds,
} from "./sensitivity";
import {
  createThresholdPairDetector,
  MIN_REP_INTERVAL_MS,
} from "./thresholdPair";
import { createVelocityHistory } from "./velocityHistory";

export interface RepDetectorResult {
  repCount: number;
  /** The number of dips that would have counted if they had been deeper. */
  shallowDipCount: number;
  /** The live depth below standing: positive down, and 0 at rest. */
  depthM: number;
}

interface RepDetector {
  /** Accepts any rate, unit, sign and orientation. An invalid sample is ignored. */
  processSample(sample: MotionSample): RepDetectorResult;
}

/** `sensitivity` is 1 (strict) to 5 (easy). docs/detection.md describes the stages. */
export function createRepDetector(sensitivity: number): RepDetector {
  const thresholds = getSensitivityThresholds(sensitivity);
  const result = { repCount: 0, shallowDipCount: 0, depthM: 0 };
  let runPipeline = createPipeline(thresholds, result);
  const resampleSignal = createResampler({
    onSample: (sample) => runPipeline(sample),
    onDiscontinuity() {
      runPipeline = createPipeline(thresholds, result);
    },
  });

  return {
    processSample(sample) {
      const projectedSample = projectOntoGravity(sample);
      if (projectedSample) {
        resampleSignal(projectedSample);
      }
      return { ...result };
    },
  };
}

/** Returns a function that processes one uninterrupted 50 Hz signal and updates `result`. */
function createPipeline(
  thresholds: SensitivityThresholds,
  result: RepDetectorResult,
): (sample: ProjectedSample) => void {
  const detectThresholdPair = createThresholdPairDetector(
    thresholds.thresholdG,
  );
  const aggregateFrame = createFrameAggregator();
  const velocityHistory = createVelocityHistory();
  const depthTracker = createDepthTracker();
  let lastRepMs = -Infinity;
  let lastShallowDipMs = -Infinity;
  let hasPendingShallowDip = false;

  function processFrame(frame: Frame): void {
    const frames = velocityHistory.addFrame(frame);
    const dip = findCompletedDip(frames);
    // A shallow dip stays in the history, because it can be a bounce at the bottom of a squat.
    const isNewDip = dip && dip.bottomFrame.timestampMs > lastShallowDipMs;
    const dipClass = isNewDip ? classifyDip(dip, thresholds) : null;
    depthTracker.setTarget(frames);

    if (
      dipClass === "squat" &&
      frame.timestampMs - lastRepMs >= MIN_REP_INTERVAL_MS
    ) {
      result.repCount += 1;
      lastRepMs = frame.timestampMs;
      hasPendingShallowDip = false;
      velocityHistory.clear();
    } else if (dipClass === "shallow") {
      // The dip can still become deep enough until its ascent is over.
      hasPendingShallowDip = true;
    } else if (hasPendingShallowDip && !hasRecentAscent(frames)) {
      result.shallowDipCount += 1;
      lastShallowDipMs = frame.timestampMs;
      hasPendingShallowDip = false;
    }
  }

  return (sample) => {
    const frame = aggregateFrame(sample, detectThresholdPair(sample));
    if (frame) {
      processFrame(frame);
    }
    result.depthM = depthTracker.advanceDepth();
  };
}
