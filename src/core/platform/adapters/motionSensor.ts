import {
  accelerometer,
  gravity,
  type SensorData,
  setUpdateIntervalForType,
} from "react-native-sensors";

import { STANDARD_GRAVITY_MPS2 } from "../../motion/units";
import type { MotionSensor, Vector3 } from "../motion";

const PLATFORM_OPTIONS = {
  // The library drops a sample that arrives early, so 20 ms would yield less than 50 Hz.
  android: { intervalMs: 10, unitsPerG: STANDARD_GRAVITY_MPS2 },
  ios: { intervalMs: 20, unitsPerG: 1 },
};

export function createMotionSensor(platform: "android" | "ios"): MotionSensor {
  const { intervalMs, unitsPerG } = PLATFORM_OPTIONS[platform];

  function convertToG({ x, y, z }: SensorData): Vector3 {
    return { x: x / unitsPerG, y: y / unitsPerG, z: z / unitsPerG };
  }

  return {
    subscribe(onReading, onUnavailable) {
      let latestGravity: Vector3 | null = null;
      setUpdateIntervalForType("accelerometer", intervalMs);
      setUpdateIntervalForType("gravity", intervalMs);

      const gravitySubscription = gravity.subscribe({
        next: (data) => {
          latestGravity = convertToG(data);
        },
        error: () => {
          latestGravity = null;
        },
      });
      const accelerometerSubscription = accelerometer.subscribe({
        next: (data) =>
          onReading({
            timestampMs: data.timestamp,
            acceleration: convertToG(data),
            gravity: latestGravity,
          }),
        error: () => onUnavailable(),
      });

      return () => {
        accelerometerSubscription.unsubscribe();
        gravitySubscription.unsubscribe();
      };
    },
  };
}
