import type { Vector3 } from "../platform/motion";
import {
  getDotProduct,
  getMagnitude,
  hasDirection,
  scaleVector,
} from "./vector";

/** Phone accelerometers saturate at 16 g an axis or less, so a larger magnitude is corrupt. */
const MAX_ACCELERATION_G = 32;

/** `acceleration` includes gravity. Both vectors have the same unit and sign. */
export interface MotionSample {
  timestampMs: number;
  acceleration: Vector3;
  gravity: Vector3;
}

/** The user's acceleration, independent of the phone's orientation, unit and sign. */
export interface ProjectedSample {
  timestampMs: number;
  /** Positive upward. */
  verticalG: number;
  /** The magnitude in the horizontal plane. */
  horizontalG: number;
  /** A unit vector in the phone's axes. */
  gravityDirection: Vector3;
}

/** Returns null if a vector is invalid, or if `timestampMs` is not exact to the millisecond. */
export function projectOntoGravity({
  timestampMs,
  acceleration,
  gravity,
}: MotionSample): ProjectedSample | null {
  if (
    !Number.isSafeInteger(Math.round(timestampMs)) ||
    !hasDirection(acceleration) ||
    !hasDirection(gravity)
  ) {
    return null;
  }
  const gravityMagnitude = getMagnitude(gravity);
  const totalG = getMagnitude(acceleration) / gravityMagnitude;
  if (totalG > MAX_ACCELERATION_G) {
    return null;
  }

  const gravityDirection = scaleVector(gravity, 1 / gravityMagnitude);
  const parallelG =
    getDotProduct(acceleration, gravityDirection) / gravityMagnitude;
  return {
    timestampMs,
    verticalG: parallelG - 1,
    horizontalG: Math.sqrt(
      Math.max(0, totalG * totalG - parallelG * parallelG),
    ),
    gravityDirection,
  };
}
