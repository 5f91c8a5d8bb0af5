import type { MotionSample } from "../../src/core/motion/gravityProjection";
import { getMean } from "../../src/core/motion/statistics";
import {
  SAMPLE_INTERVAL_MS,
  STANDARD_GRAVITY_MPS2,
} from "../../src/core/motion/units";
import { getDotProduct } from "../../src/core/motion/vector";

const SAMPLE_INTERVAL_SEC = SAMPLE_INTERVAL_MS / 1000;
/** 2.5 s on each side, so that the mean covers a whole rep. */
const DRIFT_RADIUS_SAMPLE_COUNT = 125;
const SMOOTHING_RADIUS_SAMPLE_COUNT = 2;
const MIN_SPEED_MPS = 0.1;
const MIN_DISTANCE_M = 0.15;

/** One uninterrupted descent or ascent. */
export interface Stroke {
  /** `startMs` to `endMs` is the time above `MIN_SPEED_MPS`. */
  startMs: number;
  endMs: number;
  /** The last sample before the velocity changes sign. */
  stopMs: number;
  /** Negative for a descent. */
  riseM: number;
}

/**
 * Locates the descents and ascents in a recording of squats, which labels only their count. It uses
 * zero-phase filters over the whole recording, so its timing is independent of the detector's.
 */
export function findReferenceStrokes(samples: MotionSample[]): Stroke[] {
  const velocitiesMps = estimateVelocities(samples);
  const strokes: Stroke[] = [];
  let previousDirection = 0;

  samples.forEach(({ timestampMs }, index) => {
    const velocityMps = velocitiesMps[index] ?? 0;
    const direction =
      Math.abs(velocityMps) < MIN_SPEED_MPS ? 0 : Math.sign(velocityMps);
    if (direction !== 0 && direction !== previousDirection) {
      strokes.push({
        startMs: timestampMs,
        endMs: timestampMs,
        stopMs: timestampMs,
        riseM: 0,
      });
    }
    const stroke = strokes.at(-1);
    if (direction !== 0 && stroke) {
      stroke.endMs = timestampMs;
      stroke.riseM += velocityMps * SAMPLE_INTERVAL_SEC;
    }
    if (
      stroke &&
      stroke.stopMs === samples[index - 1]?.timestampMs &&
      stroke.riseM * velocityMps > 0
    ) {
      stroke.stopMs = timestampMs;
    }
    previousDirection = direction;
  });
  return strokes.filter(({ riseM }) => Math.abs(riseM) > MIN_DISTANCE_M);
}

/** The acceleration along gravity, which is about 1 g at rest. */
export function getParallelG({ acceleration, gravity }: MotionSample): number {
  return getDotProduct(acceleration, gravity);
}

function estimateVelocities(samples: MotionSample[]): number[] {
  const valuesG = samples.map(getParallelG);
  const meanG = getMean(valuesG);
  let sumMps = 0;
  const integralsMps = valuesG.map((valueG) => {
    sumMps += (valueG - meanG) * STANDARD_GRAVITY_MPS2 * SAMPLE_INTERVAL_SEC;
    return sumMps;
  });
  const driftsMps = getCenteredMeans(
    getCenteredMeans(integralsMps, DRIFT_RADIUS_SAMPLE_COUNT),
    DRIFT_RADIUS_SAMPLE_COUNT,
  );
  return getCenteredMeans(
    integralsMps.map(
      (integralMps, index) => integralMps - (driftsMps[index] ?? 0),
    ),
    SMOOTHING_RADIUS_SAMPLE_COUNT,
  );
}

function getCenteredMeans(values: number[], radius: number): number[] {
  return values.map((_, index) =>
    getMean(values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}
