import { startRepCounting } from "../../../src/core/motion/repCounting";
import type {
  MotionReading,
  MotionSensor,
} from "../../../src/core/platform/motion";
import {
  createRestMotion,
  createSquatMotion,
} from "../../fakes/syntheticMotion";

const NAN_VECTOR = { x: NaN, y: NaN, z: NaN };
const REST = createRestMotion({ durationSec: 1 });

function startCounting() {
  const unsubscribe = jest.fn();
  const subscribe = jest.fn<() => void, Parameters<MotionSensor["subscribe"]>>(
    () => unsubscribe,
  );
  const listener = {
    onDepth: jest.fn(),
    onRep: jest.fn(),
    onShallowDip: jest.fn(),
    onAvailabilityChange: jest.fn(),
  };
  const stopCounting = startRepCounting({ subscribe }, 3, listener);
  const [onReading, onUnavailable] = subscribe.mock.calls[0] ?? [];

  return {
    listener,
    unsubscribe,
    stopCounting,
    emitReadings: (readings: MotionReading[]) =>
      readings.forEach((reading) => onReading?.(reading)),
    emitUnavailable: () => onUnavailable?.(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe("readings", () => {
  test("reports nothing at rest", () => {
    const { listener, emitReadings } = startCounting();

    emitReadings(REST);

    expect(listener.onDepth).not.toHaveBeenCalled();
    expect(listener.onAvailabilityChange).not.toHaveBeenCalled();
  });

  test("counts a squat during which the gravity sensor starts", () => {
    const { listener, emitReadings } = startCounting();

    emitReadings(
      createSquatMotion({ repCount: 2 }).map((reading, index) =>
        index < 40 ? { ...reading, gravity: null } : reading,
      ),
    );

    expect(listener.onRep).toHaveBeenCalledTimes(2);
  });

  test("estimates gravity when the gravity sensor reports NaN", () => {
    const { listener, emitReadings } = startCounting();

    emitReadings(
      createSquatMotion({ repCount: 2 }).map((reading) => ({
        ...reading,
        gravity: NAN_VECTOR,
      })),
    );

    expect(listener.onRep).toHaveBeenCalledTimes(2);
  });

  test("keeps the gravity estimate valid after NaN acceleration", () => {
    const { listener, emitReadings } = startCounting();

    emitReadings([
      { timestampMs: -20, acceleration: NAN_VECTOR, gravity: null },
    ]);
    emitReadings(createSquatMotion({ repCount: 2, hasGravitySensor: false }));

    expect(listener.onRep).toHaveBeenCalledTimes(2);
  });
});

describe("availability", () => {
  test("reports a missing sensor once", () => {
    const { listener, emitUnavailable } = startCounting();

    emitUnavailable();
    emitUnavailable();

    expect(listener.onAvailabilityChange.mock.calls).toEqual([[false]]);
  });

  test("becomes unavailable after 3 s without a reading", () => {
    const { listener } = startCounting();

    jest.advanceTimersByTime(3000);

    expect(listener.onAvailabilityChange.mock.calls).toEqual([[false]]);
  });

  test("restarts the timeout on a reading", () => {
    const { listener, emitReadings } = startCounting();

    jest.advanceTimersByTime(2500);
    emitReadings(REST);
    jest.advanceTimersByTime(2500);

    expect(listener.onAvailabilityChange).not.toHaveBeenCalled();
  });

  test("does not restart the timeout on an invalid reading", () => {
    const { listener, emitReadings } = startCounting();

    jest.advanceTimersByTime(2500);
    emitReadings([{ timestampMs: 0, acceleration: NAN_VECTOR, gravity: null }]);
    jest.advanceTimersByTime(500);

    expect(listener.onAvailabilityChange.mock.calls).toEqual([[false]]);
  });

  test("becomes available when readings resume", () => {
    const { listener, emitReadings } = startCounting();
    jest.advanceTimersByTime(10_000);

    emitReadings(REST);

    expect(listener.onAvailabilityChange.mock.calls).toEqual([[false], [true]]);
  });
});

describe("stopping", () => {
  test("unsubscribes once", () => {
    const { unsubscribe, stopCounting } = startCounting();

    stopCounting();
    stopCounting();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  test("leaves no timer running", () => {
    const { stopCounting } = startCounting();

    stopCounting();

    expect(jest.getTimerCount()).toBe(0);
  });

  test("ignores the remaining readings when the listener stops counting", () => {
    const { listener, emitReadings, stopCounting } = startCounting();
    listener.onRep.mockImplementation(stopCounting);

    emitReadings(createSquatMotion({ repCount: 3 }));

    expect(listener.onRep).toHaveBeenCalledTimes(1);
  });

  test("ignores a sensor failure that arrives later", () => {
    const { listener, emitUnavailable, stopCounting } = startCounting();
    stopCounting();

    emitUnavailable();

    expect(listener.onAvailabilityChange).not.toHaveBeenCalled();
  });
});
