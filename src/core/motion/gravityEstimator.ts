import type { Vector3 } from "../platform/motion";
import { getLowPassGain, interpolate } from "./filters";
import { STANDARD_GRAVITY_MPS2 } from "./units";
import { getMagnitude, scaleVector } from "./vector";

/** Short enough to follow the torso as it leans during a squat. */
const DIRECTION_TIME_CONSTANT_MS = 160;
/** Long enough that an impact cannot change the detected unit. */
const MAGNITUDE_TIME_CONSTANT_MS = 2000;
/** The mean magnitude is near 1 for readings in g and near 9.8 for readings in m/s². */
const MAX_MEAN_MAGNITUDE_G = 5;

/**
 * Returns a function that estimates gravity, in the unit of `acceleration`, for a phone without a
 * gravity sensor. Only the direction is low-pass filtered. The magnitude is fixed at 1 g, because a
 * filtered magnitude would follow the squat and cancel it.
 */
export function createGravityEstimator(): (
  timestampMs: number,
  acceleration: Vector3,
) => Vector3 {
  // The first interval is infinite, so the first reading initialises both filters.
  let previousTimestampMs = -Infinity;
  let direction: Vector3 = { x: 0, y: 0, z: 0 };
  let meanMagnitude = 0;

  return (timestampMs, acceleration) => {
    const intervalMs = Math.abs(timestampMs - previousTimestampMs);
    previousTimestampMs = timestampMs;

    const gain = getLowPassGain(intervalMs, DIRECTION_TIME_CONSTANT_MS);
    direction = {
      x: interpolate(direction.x, acceleration.x, gain),
      y: interpolate(direction.y, acceleration.y, gain),
      z: interpolate(direction.z, acceleration.z, gain),
    };
    meanMagnitude = interpolate(
      meanMagnitude,
      getMagnitude(acceleration),
      getLowPassGain(intervalMs, MAGNITUDE_TIME_CONSTANT_MS),
    );

    const gravityMagnitude =
      meanMagnitude > MAX_MEAN_MAGNITUDE_G ? STANDARD_GRAVITY_MPS2 : 1;
    return scaleVector(direction, gravityMagnitude / getMagnitude(direction));
  };
}
