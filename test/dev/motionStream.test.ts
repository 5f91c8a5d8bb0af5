import { createMotionStream } from "../../dev/phone/motionStream";
import { startRepCounting } from "../../src/core/motion/repCounting";
import { createFakeMotionSensor } from "../fakes/fakeMotionSensor";
import { createSquatMotion, shiftTimestamps } from "../fakes/syntheticMotion";

function startCounting({ isSilent = false } = {}) {
  jest.useFakeTimers();
  const stream = createMotionStream(createFakeMotionSensor(), () => isSilent);
  const listener = {
    onDepth: jest.fn(),
    onRep: jest.fn(),
    onShallowDip: jest.fn(),
    onAvailabilityChange: jest.fn(),
  };
  const stopCounting = startRepCounting(stream, 3, listener);
  return { stream, listener, stopCounting };
}

afterEach(() => jest.clearAllTimers());

test("keeps the sensor available at rest, and counts nothing", () => {
  const { listener } = startCounting();

  jest.advanceTimersByTime(30_000);

  expect(listener.onAvailabilityChange).not.toHaveBeenCalled();
  expect(listener.onRep).not.toHaveBeenCalled();
});

test("makes a silent sensor unavailable", () => {
  const { listener } = startCounting({ isSilent: true });

  jest.advanceTimersByTime(3000);

  expect(listener.onAvailabilityChange).toHaveBeenCalledWith(false);
});

test("plays a motion in real time", () => {
  const { stream, listener } = startCounting();

  stream.play(createSquatMotion({ repCount: 5 }));
  jest.advanceTimersByTime(5500);

  expect(listener.onRep).toHaveBeenCalledTimes(2);
  expect(stream.getRemainingMs()).toBe(7500);
});

test("queues a motion behind the one that is playing", () => {
  const { stream, listener } = startCounting();
  stream.play(createSquatMotion({ repCount: 1 }));
  jest.advanceTimersByTime(1000);

  stream.play(createSquatMotion({ repCount: 1 }));
  jest.advanceTimersByTime(6000);

  expect(listener.onRep).toHaveBeenCalledTimes(2);
});

test.each([30, 200])(
  "keeps the speed of a %i Hz recording with epoch timestamps",
  (rateHz) => {
    const { stream, listener } = startCounting();

    stream.play(
      shiftTimestamps(createSquatMotion({ repCount: 5, rateHz }), 1.8e12),
    );
    jest.advanceTimersByTime(8000);

    expect(listener.onRep).toHaveBeenCalledTimes(3);
  },
);

test("discards the remaining motion and its timer when the sensor stops", () => {
  const { stream, stopCounting } = startCounting();
  stream.play(createSquatMotion({ repCount: 5 }));

  stopCounting();

  expect(stream.getRemainingMs()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
