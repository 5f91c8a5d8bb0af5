import { appendToWindow } from "./filters";
import type { ProjectedSample } from "./gravityProjection";
import { getMean } from "./statistics";

const SMOOTHING_SAMPLE_COUNT = 5;
const MIN_PAIR_DURATION_MS = 500;
const MAX_PAIR_DURATION_MS = 4000;
export const MIN_REP_INTERVAL_MS = 600;

/**
 * The plain threshold rule. Returns a function that is true for the sample that completes a pair:
 * the smoothed vertical acceleration falls below `-thresholdG`, then rises above `thresholdG`.
 */
export function createThresholdPairDetector(
  thresholdG: number,
): (sample: ProjectedSample) => boolean {
  const recentValuesG: number[] = [];
  let pairStartMs = -Infinity;
  let previousPairEndMs = -Infinity;

  return ({ timestampMs, verticalG }) => {
    appendToWindow(recentValuesG, verticalG, SMOOTHING_SAMPLE_COUNT);
    const smoothedG = getMean(recentValuesG);
    const durationMs = timestampMs - pairStartMs;
    const isPairOpen = durationMs <= MAX_PAIR_DURATION_MS;

    if (smoothedG < -thresholdG && !isPairOpen) {
      pairStartMs = timestampMs;
    }
    if (smoothedG <= thresholdG || !isPairOpen) {
      return false;
    }

    pairStartMs = -Infinity;
    if (
      durationMs < MIN_PAIR_DURATION_MS ||
      timestampMs - previousPairEndMs < MIN_REP_INTERVAL_MS
    ) {
      return false;
    }
    previousPairEndMs = timestampMs;
    return true;
  };
}
