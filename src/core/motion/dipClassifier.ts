import type { Dip } from "./dipFinder";
import type { SensitivityThresholds } from "./sensitivity";
import {
  getDifferences,
  getMean,
  getRootMeanSquare,
  getStandardDeviation,
  getSum,
} from "./statistics";
import { getAngleDeg } from "./vector";

/** A smaller dip is a step or a sway, and gets no hint to go lower. */
const MIN_SHALLOW_DEPTH_M = 0.08;
/** Deeper than a tall person's full squat. */
const MAX_DEPTH_M = 1.3;
/**
 * The mean over the descent: up to 0.33 g in a squat. The ascent is excluded, because rocking the
 * torso out of a chair is as strong as gentle shaking.
 */
const MAX_DESCENT_HORIZONTAL_G = 0.4;
/** A body falls at 1 g at most. The margin allows for the movement of the arms. */
const MAX_DOWNWARD_G = 1.5;
/** RMS acceleration for each metre of depth. A hand accelerates far more sharply than a body. */
const MAX_INTENSITY_G_PER_M = 1.2;
/** Vertical acceleration is what a quick squat consists of, so it weighs less in the intensity. */
const VERTICAL_INTENSITY_WEIGHT = 0.5;
/** Rotation times horizontal RMS. A squat can have either; an arm swing or a bow has both. */
const MAX_SWING_DEG_G = 23;
/** The RMS change between frames over the standard deviation: that of walking at 1.8 Hz. */
const MAX_ROUGHNESS = 1.08;
/** Velocity change beyond that of one clean dip, as a fraction of it, for each metre of depth. */
const MAX_OSCILLATION_PER_M = 3;

type DipClass = "squat" | "shallow" | "other";

export function classifyDip(
  dip: Dip,
  thresholds: SensitivityThresholds,
): DipClass {
  const depthM = getDepthM(dip);
  if (
    depthM < MIN_SHALLOW_DEPTH_M ||
    depthM > MAX_DEPTH_M ||
    isShaking(dip) ||
    isTooIntense(dip) ||
    isSwing(dip) ||
    isRough(dip) ||
    isOscillating(dip)
  ) {
    return "other";
  }
  const hasThresholdPair = dip.frames.some(
    (frame) => frame.completesThresholdPair,
  );
  const minDepthM = hasThresholdPair
    ? thresholds.minDepthM
    : thresholds.minSlowDepthM;
  return depthM >= minDepthM ? "squat" : "shallow";
}

/** Rejects acceleration that only an arm produces, at any depth. */
function isShaking({ frames, bottomFrame }: Dip): boolean {
  const descentFrames = frames.filter(
    (frame) => frame.timestampMs < bottomFrame.timestampMs,
  );
  const horizontalG = getMean(descentFrames.map((frame) => frame.horizontalG));
  return (
    horizontalG > MAX_DESCENT_HORIZONTAL_G ||
    frames.some((frame) => frame.verticalG < -MAX_DOWNWARD_G)
  );
}

/** Rejects acceleration that is too strong for the depth: waving and bouncing. */
function isTooIntense(dip: Dip): boolean {
  const verticalG = getStandardDeviation(
    dip.frames.map((frame) => frame.verticalG),
  );
  const intensityG = Math.hypot(
    getHorizontalRmsG(dip),
    VERTICAL_INTENSITY_WEIGHT * verticalG,
  );
  return intensityG > MAX_INTENSITY_G_PER_M * getDepthM(dip);
}

/** Rejects movement along an arc: raising an arm, or bending at the waist. */
function isSwing(dip: Dip): boolean {
  const bottomDirection = dip.bottomFrame.gravityDirection;
  const rotationDeg = Math.max(
    ...dip.frames.map((frame) =>
      getAngleDeg(frame.gravityDirection, bottomDirection),
    ),
  );
  return rotationDeg * getHorizontalRmsG(dip) > MAX_SWING_DEG_G;
}

/** Rejects impacts, such as footsteps and jumps. */
function isRough({ frames }: Dip): boolean {
  const valuesG = frames.map((frame) => frame.verticalG);
  return (
    getRootMeanSquare(getDifferences(valuesG)) >
    MAX_ROUGHNESS * getStandardDeviation(valuesG)
  );
}

/** Rejects a dip that consists of many small movements, such as steps on stairs. */
function isOscillating(dip: Dip): boolean {
  const velocitiesMps = [0, ...dip.frames.map((frame) => frame.velocityMps), 0];
  const totalChangeMps = getSum(getDifferences(velocitiesMps).map(Math.abs));
  const cleanChangeMps = 2 * (dip.peakDescentMps + dip.peakAscentMps);
  return (
    totalChangeMps / cleanChangeMps - 1 > MAX_OSCILLATION_PER_M * getDepthM(dip)
  );
}

/** A velocity error lengthens one of the two distances and shortens the other, so the mean cancels it. */
function getDepthM({ descentM, ascentM }: Dip): number {
  return (descentM + ascentM) / 2;
}

function getHorizontalRmsG({ frames }: Dip): number {
  return getRootMeanSquare(frames.map((frame) => frame.horizontalG));
}
