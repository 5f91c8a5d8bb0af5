import type {
  MotionReading,
  MotionSensor,
} from "../../src/core/platform/motion";
import { MINUTE_MS } from "../../src/core/time/units";
import type { FakePhone } from "../../test/fakes/fakePhone";
import { createMotionQueue, SAMPLE_INTERVAL_MS } from "./motionQueue";

/** Limits the samples that one late timer delivers, as after the computer sleeps. */
const MAX_BACKLOG_MS = MINUTE_MS;

export interface MotionStream extends MotionSensor {
  /** Plays `motion` after the motions before it. Motion is discarded while the sensor is off. */
  play(motion: MotionReading[]): void;
  getRemainingMs(): number;
}

/** Feeds `sensor` in real time while it has a subscriber. */
export function createMotionStream(
  sensor: FakePhone["motion"],
  isSilent: () => boolean,
): MotionStream {
  let queue = createMotionQueue();
  let emittedUntilMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function emitDueSamples(): void {
    const nowMs = performance.now();
    const samples: MotionReading[] = [];
    emittedUntilMs = Math.max(emittedUntilMs, nowMs - MAX_BACKLOG_MS);
    while (emittedUntilMs < nowMs) {
      samples.push(queue.readNextSample());
      emittedUntilMs += SAMPLE_INTERVAL_MS;
    }
    if (!isSilent()) {
      sensor.emitReadings(samples);
    }
  }

  return {
    subscribe(onReading, onUnavailable) {
      if (!sensor.isRunning()) {
        emittedUntilMs = performance.now();
        timer = setInterval(emitDueSamples, SAMPLE_INTERVAL_MS);
      }
      const unsubscribe = sensor.subscribe(onReading, onUnavailable);
      return () => {
        unsubscribe();
        if (!sensor.isRunning()) {
          clearInterval(timer);
          queue = createMotionQueue();
        }
      };
    },
    play(motion) {
      if (sensor.isRunning()) {
        queue.enqueue(motion);
      }
    },
    getRemainingMs: () => queue.getRemainingMs(),
  };
}
