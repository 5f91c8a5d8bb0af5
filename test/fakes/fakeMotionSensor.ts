import type { MotionReading } from "../../src/core/platform/motion";

interface Subscriber {
  onReading: (reading: MotionReading) => void;
  onUnavailable: () => void;
}

const SAMPLE_INTERVAL_MS = 20;

export function createFakeMotionSensor() {
  const subscribers = new Set<Subscriber>();
  let isAvailable = true;
  let nextTimestampMs = 0;

  return {
    isRunning: (): boolean => subscribers.size > 0,

    subscribe(
      onReading: Subscriber["onReading"],
      onUnavailable: () => void,
    ): () => void {
      const subscriber = { onReading, onUnavailable };
      subscribers.add(subscriber);
      if (!isAvailable) {
        onUnavailable();
      }
      return () => {
        subscribers.delete(subscriber);
      };
    },

    setAvailable(value: boolean): void {
      isAvailable = value;
      if (!isAvailable) {
        subscribers.forEach(({ onUnavailable }) => onUnavailable());
      }
    },

    /** Delivers `readings` at once, with timestamps that continue from the previous call. */
    emitReadings(readings: MotionReading[]): void {
      const offsetMs = nextTimestampMs - (readings[0]?.timestampMs ?? 0);
      for (const reading of isAvailable ? readings : []) {
        const timestampMs = reading.timestampMs + offsetMs;
        subscribers.forEach(({ onReading }) =>
          onReading({ ...reading, timestampMs }),
        );
        nextTimestampMs = timestampMs + SAMPLE_INTERVAL_MS;
      }
    },
  };
}
