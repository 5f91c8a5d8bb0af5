export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** One sensor reading, in g, at the platform's own rate and with its own sign. */
export interface MotionReading {
  timestampMs: number;
  /** Includes gravity. */
  acceleration: Vector3;
  /** Null on a phone that has no gravity sensor, and until that sensor's first value. */
  gravity: Vector3 | null;
}

export interface MotionSensor {
  /**
   * Runs the sensors until the returned function is called.
   * Calls `onUnavailable` if the accelerometer is missing or denied.
   */
  subscribe(
    onReading: (reading: MotionReading) => void,
    onUnavailable: () => void,
  ): () => void;
}
