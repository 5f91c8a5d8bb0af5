import type { MotionReading } from "../../src/core/platform/motion";
import {
  createRestMotion,
  shiftTimestamps,
} from "../../test/fakes/syntheticMotion";

export const SAMPLE_INTERVAL_MS = 20;

/** An endless 50 Hz signal: the queued motions in order, and rest when there is none. */
interface MotionQueue {
  /** `motion` may have any sampling rate and any first timestamp. */
  enqueue(motion: MotionReading[]): void;
  readNextSample(): MotionReading;
  getRemainingMs(): number;
}

export function createMotionQueue(): MotionQueue {
  let [current] = createRestMotion({ durationSec: 1 }) as [MotionReading];
  let queued: MotionReading[] = [];
  let nextSampleMs = 0;

  function getEndMs(): number {
    const last = queued.at(-1);
    return last ? last.timestampMs + SAMPLE_INTERVAL_MS : nextSampleMs;
  }

  return {
    enqueue(motion) {
      const offsetMs = getEndMs() - (motion[0]?.timestampMs ?? 0);
      queued = queued.concat(shiftTimestamps(motion, offsetMs));
    },
    readNextSample() {
      const timestampMs = nextSampleMs;
      nextSampleMs += SAMPLE_INTERVAL_MS;
      if (queued.length === 0 && current.gravity) {
        // The phone rests in the orientation in which the last motion ended.
        current = { ...current, acceleration: current.gravity };
      }
      while (queued[0] && queued[0].timestampMs <= timestampMs) {
        current = queued[0];
        queued.shift();
      }
      return { ...current, timestampMs };
    },
    getRemainingMs: () => getEndMs() - nextSampleMs,
  };
}
