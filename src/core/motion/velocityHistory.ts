import {
  correctDrift,
  type Drift,
  type DriftEstimate,
  INITIAL_DRIFT_ESTIMATE,
  predictDrift,
  smoothDrift,
} from "./driftFilter";
import { appendToWindow } from "./filters";
import type { Frame } from "./frameAggregator";
import { getStandardDeviation } from "./statistics";
import { FRAME_INTERVAL_SEC, STANDARD_GRAVITY_MPS2 } from "./units";

/** 14 s: a slow squat with a pause of about 10 s at the bottom. This bounds memory and cost. */
const MAX_FRAME_COUNT = 140;
/** 0.6 s: longer than the steady acceleration at the turning point of a squat. */
const ACTIVITY_FRAME_COUNT = 6;

export interface VelocityFrame extends Frame {
  /** Positive upward. Each later frame revises it. */
  velocityMps: number;
}

interface FilteredFrame extends VelocityFrame {
  integratedVelocityMps: number;
  predicted: DriftEstimate;
  corrected: DriftEstimate;
}

interface VelocityHistory {
  /** Returns the recent frames, oldest first. The result is valid until the next call. */
  addFrame(frame: Frame): readonly VelocityFrame[];
  /** Discards the frames and keeps the drift estimate. */
  clear(): void;
}

export function createVelocityHistory(): VelocityHistory {
  const frames: FilteredFrame[] = [];
  const recentValuesG: number[] = [];
  let integratedVelocityMps = 0;
  let corrected = INITIAL_DRIFT_ESTIMATE;

  /** Visits each frame with its successor, from the newest pair to the oldest. */
  function reviseVelocities(): void {
    let smoothed: Drift = corrected;
    frames.reduceRight((nextFrame, frame) => {
      smoothed = smoothDrift(frame.corrected, nextFrame.predicted, smoothed);
      frame.velocityMps = frame.integratedVelocityMps - smoothed.offsetMps;
      return frame;
    });
  }

  return {
    addFrame(frame) {
      appendToWindow(recentValuesG, frame.verticalG, ACTIVITY_FRAME_COUNT);
      const activityG = getStandardDeviation(recentValuesG);
      integratedVelocityMps +=
        frame.verticalG * STANDARD_GRAVITY_MPS2 * FRAME_INTERVAL_SEC;

      const predicted = predictDrift(corrected, activityG);
      corrected = correctDrift(predicted, integratedVelocityMps, activityG);
      const velocityMps = integratedVelocityMps - corrected.offsetMps;
      appendToWindow(
        frames,
        { velocityMps, integratedVelocityMps, predicted, corrected, ...frame },
        MAX_FRAME_COUNT,
      );
      reviseVelocities();
      return frames;
    },
    clear() {
      frames.length = 0;
    },
  };
}
