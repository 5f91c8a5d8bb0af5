import { getDifferences, getStandardDeviation } from "./statistics";
import { FRAME_INTERVAL_SEC } from "./units";
import type { VelocityFrame } from "./velocityHistory";

/** A lower speed is residual drift, which would add up to a false distance over a pause. */
const MIN_SPEED_MPS = 0.045;
/** Smoothing keeps lengthening an ascent just after it ends, so it is examined for 0.8 s. */
const RECENT_FRAME_COUNT = 8;
/**
 * The descent must be this fraction of the ascent. A smaller one is the lean that precedes standing
 * up, and the search continues past it.
 */
const MIN_DESCENT_RATIO = 0.55;
/** The user is nearly upright once the velocity has fallen to this fraction of its peak. */
const MAX_FINAL_SPEED_RATIO = 0.3;
/**
 * The ascent's peak deceleration over the standard deviation of the dip's acceleration. It is about
 * 1.4 in a squat, and under 0.3 for a velocity error that the drift filter is removing.
 */
const MIN_DECELERATION_RATIO = 0.4;

// A return is measured short while it is still in progress, so these limits are well below 1.
/** The chest rebounds by less than this after sitting down. */
const MAX_REBOUND_M = 0.16;
/** An ascent shorter than `MAX_REBOUND_M` is a return if it is this fraction of the descent. */
const MIN_RETURN_RATIO = 0.42;
/** A rebound is also much slower than the descent before it. */
const MIN_RETURN_SPEED_RATIO = 0.35;
/** A bounce off a seat or a mattress rises for at most 0.4 s. */
const MAX_BOUNCE_FRAME_COUNT = 4;
/** So brief an ascent loses little distance to the drift filter, and must be this much longer. */
const BOUNCE_DISTANCE_FACTOR = 1.25;

/** A descent, an optional pause and an ascent. Distances and speeds are positive. */
export interface Dip {
  frames: readonly VelocityFrame[];
  bottomFrame: VelocityFrame;
  descentM: number;
  ascentM: number;
  peakDescentMps: number;
  peakAscentMps: number;
}

/** Returns the dip from which the user is returning to standing at the last frame, if any. */
export function findCompletedDip(frames: readonly VelocityFrame[]): Dip | null {
  const dip = hasRecentAscent(frames) ? findLastDip(frames) : null;
  return dip && hasReturned(dip) && isAscentEnding(dip) ? dip : null;
}

export function hasRecentAscent(frames: readonly VelocityFrame[]): boolean {
  return frames.slice(-RECENT_FRAME_COUNT).some((frame) => getRiseM(frame) > 0);
}

/** The change of height during `frame`, positive upward. It is 0 outside the history. */
export function getRiseM(frame: VelocityFrame | undefined): number {
  const velocityMps = frame?.velocityMps ?? 0;
  return Math.abs(velocityMps) > MIN_SPEED_MPS
    ? velocityMps * FRAME_INTERVAL_SEC
    : 0;
}

/** Scans backward in time: down the ascent to the bottom, then up the descent to its start. */
function findLastDip(frames: readonly VelocityFrame[]): Dip | null {
  let depthM = 0;
  let ascentM = 0;
  let bottomFrame: VelocityFrame | undefined;

  for (let index = frames.length - 1; index >= 0; index -= 1) {
    const frame = frames[index];
    // Until the scan reaches the ascent, a descent belongs to the next rep.
    depthM += bottomFrame ? getRiseM(frame) : Math.max(0, getRiseM(frame));
    if (depthM > ascentM) {
      ascentM = depthM;
      bottomFrame = frame;
    }

    const descentM = ascentM - depthM;
    const isDescentStart = getRiseM(frames[index - 1]) >= 0;
    if (
      bottomFrame &&
      isDescentStart &&
      descentM > MIN_DESCENT_RATIO * ascentM
    ) {
      const dipFrames = frames.slice(index);
      const velocitiesMps = dipFrames.map(({ velocityMps }) => velocityMps);
      return {
        frames: dipFrames,
        bottomFrame,
        descentM,
        ascentM,
        peakDescentMps: -Math.min(...velocitiesMps),
        peakAscentMps: Math.max(...velocitiesMps),
      };
    }
  }
  return null;
}

function isAscentEnding({ frames, peakAscentMps }: Dip): boolean {
  const velocitiesMps = frames.map((frame) => frame.velocityMps);
  const changesMps = getDifferences(velocitiesMps);
  const peakIndex = velocitiesMps.indexOf(peakAscentMps);
  const maxDecreaseMps = -Math.min(...changesMps.slice(peakIndex));
  return (
    (velocitiesMps.at(-1) ?? 0) <= MAX_FINAL_SPEED_RATIO * peakAscentMps &&
    maxDecreaseMps >= MIN_DECELERATION_RATIO * getStandardDeviation(changesMps)
  );
}

function hasReturned(dip: Dip): boolean {
  const risingFrames = dip.frames.filter(
    (frame) => frame.velocityMps > MAX_FINAL_SPEED_RATIO * dip.peakAscentMps,
  );
  const distanceFactor =
    risingFrames.length > MAX_BOUNCE_FRAME_COUNT ? 1 : BOUNCE_DISTANCE_FACTOR;
  const minAscentM = Math.min(MAX_REBOUND_M, MIN_RETURN_RATIO * dip.descentM);
  return (
    dip.ascentM >= distanceFactor * minAscentM &&
    dip.peakAscentMps >= MIN_RETURN_SPEED_RATIO * dip.peakDescentMps
  );
}
