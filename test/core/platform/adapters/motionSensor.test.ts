import type { MotionSensor } from "../../../../src/core/platform/motion";

// These tests run the library's own JavaScript, which is patched, over mocked native modules.

function createNativeSensor(isAvailable: boolean) {
  return {
    isAvailable: () =>
      isAvailable ? Promise.resolve() : Promise.reject(new Error("No sensor")),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

/** Reloads the modules, because the library caches each sensor's availability. */
function subscribeToSensor({
  platform = "ios",
  hasAccelerometer = true,
  hasGravity = true,
} = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require("react-native");
  const accelerometer = createNativeSensor(hasAccelerometer);
  const gravity = createNativeSensor(hasGravity);
  NativeModules.RNSensorsAccelerometer = accelerometer;
  NativeModules.RNSensorsGravity = gravity;
  const sensor: MotionSensor =
    require("../../../../src/core/platform/adapters/motionSensor").createMotionSensor(
      platform,
    );
  const onReading = jest.fn();
  const onUnavailable = jest.fn();
  return {
    accelerometer,
    gravity,
    onReading,
    onUnavailable,
    unsubscribe: sensor.subscribe(onReading, onUnavailable),
    emitSample: (
      name: "Accelerometer" | "Gravity",
      x: number,
      y: number,
      z: number,
    ) =>
      DeviceEventEmitter.emit(`RNSensors${name}`, { x, y, z, timestamp: 1000 }),
  };
}

function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

test.each([
  ["android", 10],
  ["ios", 20],
])("requests on %s a sample every %i ms", (platform, intervalMs) => {
  const { accelerometer, gravity } = subscribeToSensor({ platform });

  expect(accelerometer.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
  expect(gravity.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
});

test("converts Android samples from m/s² to g", async () => {
  const { emitSample, onReading } = subscribeToSensor({ platform: "android" });
  await flushPromises();

  emitSample("Gravity", 0, 0, 9.80665);
  emitSample("Accelerometer", -9.80665, 4.903325, 19.6133);

  expect(onReading.mock.calls).toEqual([
    [
      {
        timestampMs: 1000,
        acceleration: { x: -1, y: 0.5, z: 2 },
        gravity: { x: 0, y: 0, z: 1 },
      },
    ],
  ]);
});

test("keeps the unit and the sign of iOS samples", async () => {
  const { emitSample, onReading } = subscribeToSensor({ platform: "ios" });
  await flushPromises();

  emitSample("Gravity", 0, 0, -1);
  emitSample("Accelerometer", 0.1, 0, -1.2);

  expect(onReading.mock.calls).toEqual([
    [
      {
        timestampMs: 1000,
        acceleration: { x: 0.1, y: 0, z: -1.2 },
        gravity: { x: 0, y: 0, z: -1 },
      },
    ],
  ]);
});

test("reports null gravity on a phone without a gravity sensor", async () => {
  const { emitSample, onReading, onUnavailable } = subscribeToSensor({
    hasGravity: false,
  });
  await flushPromises();

  emitSample("Accelerometer", 0, 0, -1);

  expect(onReading).toHaveBeenCalledWith(
    expect.objectContaining({ gravity: null }),
  );
  expect(onUnavailable).not.toHaveBeenCalled();
});

test("calls onUnavailable on a phone without an accelerometer", async () => {
  const { onUnavailable } = subscribeToSensor({ hasAccelerometer: false });

  await flushPromises();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test("stops both sensors on unsubscription", async () => {
  const { accelerometer, gravity, unsubscribe } = subscribeToSensor();
  await flushPromises();

  unsubscribe();

  expect(accelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  expect(gravity.stopUpdates).toHaveBeenCalledTimes(1);
});

test("starts no sensor after an immediate unsubscription", async () => {
  const { accelerometer, gravity, unsubscribe } = subscribeToSensor();

  unsubscribe();
  await flushPromises();

  expect(accelerometer.startUpdates).not.toHaveBeenCalled();
  expect(gravity.startUpdates).not.toHaveBeenCalled();
});
