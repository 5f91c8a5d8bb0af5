import { startRepCounting } from "../../../src/core/motion/repCounting";
import type { MotionReading } from "../../../src/core/platform/motion";

interface ReplayResult {
  repCount: number;
  shallowDipCount: number;
  repTimestampsMs: number[];
  /** The depth after each reading. */
  depthsM: number[];
}

/** Delivers `readings` to rep counting in one burst and records what it reports. */
export function replayMotion(
  readings: MotionReading[],
  sensitivity = 3,
): ReplayResult {
  const repTimestampsMs: number[] = [];
  const depthsM: number[] = [];
  let shallowDipCount = 0;
  let timestampMs = 0;
  let depthM = 0;

  function subscribe(onReading: (reading: MotionReading) => void): () => void {
    for (const reading of readings) {
      timestampMs = reading.timestampMs;
      onReading(reading);
      depthsM.push(depthM);
    }
    return () => {};
  }

  const stopCounting = startRepCounting({ subscribe }, sensitivity, {
    onDepth(nextDepthM) {
      depthM = nextDepthM;
    },
    onRep() {
      repTimestampsMs.push(timestampMs);
    },
    onShallowDip() {
      shallowDipCount += 1;
    },
    onAvailabilityChange() {},
  });
  stopCounting();

  return {
    repCount: repTimestampsMs.length,
    shallowDipCount,
    repTimestampsMs,
    depthsM,
  };
}
