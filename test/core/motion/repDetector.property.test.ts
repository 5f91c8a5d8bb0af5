import fc from "fast-check";

import type { MotionReading } from "../../../src/core/platform/motion";
import {
  concatenateMotions,
  createRestMotion,
  createShakeMotion,
  createShallowBendMotion,
  createSitDownMotion,
  createSquatMotion,
  shiftTimestamps,
} from "../../fakes/syntheticMotion";
import { replayMotion } from "./replayMotion";

const RUN_OPTIONS = { seed: 1, numRuns: 200 };

/** Uniform, unlike `fc.double`, whose values cluster around 0. */
function createRangeArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: 0, max: 1000 })
    .map((step) => min + ((max - min) * step) / 1000);
}

const sensorArbitrary = fc.record({
  pitchDeg: fc.integer({ min: -180, max: 180 }),
  rollDeg: fc.integer({ min: -180, max: 180 }),
  rateHz: fc.integer({ min: 30, max: 200 }),
  jitterRatio: createRangeArbitrary(0, 0.4),
  noiseG: createRangeArbitrary(0, 0.02),
  biasG: createRangeArbitrary(-0.04, 0.04),
  unitScale: fc.constantFrom(1, -1, 9.81, -9.81),
  hasGravitySensor: fc.boolean(),
  seed: fc.nat(),
});

const squatArbitrary = fc.record({
  repCount: fc.integer({ min: 1, max: 6 }),
  depthM: createRangeArbitrary(0.3, 0.7),
  periodSec: createRangeArbitrary(1.4, 5),
  bottomPauseSec: createRangeArbitrary(0, 3),
  topPauseSec: createRangeArbitrary(0, 3),
  leanDeg: fc.integer({ min: 0, max: 30 }),
});

const FAULTS: Record<
  string,
  (readings: MotionReading[], index: number, length: number) => MotionReading[]
> = {
  "a gap": (readings, index, length) => [
    ...readings.slice(0, index),
    ...readings.slice(index + length),
  ],
  "a backward clock change": (readings, index, length) => [
    ...readings.slice(0, index),
    ...shiftTimestamps(readings.slice(index), -20 * length),
  ],
  "a repeated timestamp": (readings, index, length) =>
    overwriteReadings(readings, index, length, { timestampMs: 20 * index }),
  "NaN acceleration": (readings, index, length) =>
    overwriteReadings(readings, index, length, {
      acceleration: { x: NaN, y: NaN, z: NaN },
    }),
};

function overwriteReadings(
  readings: MotionReading[],
  startIndex: number,
  length: number,
  fields: Partial<MotionReading>,
): MotionReading[] {
  return readings.map((reading, index) =>
    index >= startIndex && index < startIndex + length
      ? { ...reading, ...fields }
      : reading,
  );
}

test("counts every squat with any orientation, unit, sign, rate and jitter", () => {
  fc.assert(
    fc.property(squatArbitrary, sensorArbitrary, (squat, sensor) => {
      const readings = concatenateMotions(
        createSquatMotion({ ...squat, ...sensor }),
        createRestMotion({ durationSec: 1, ...sensor }),
      );

      expect(replayMotion(readings).repCount).toBe(squat.repCount);
    }),
    RUN_OPTIONS,
  );
});

test("counts no rep for any shaking", () => {
  const shakeArbitrary = fc.record({
    durationSec: createRangeArbitrary(1, 15),
    frequencyHz: createRangeArbitrary(2, 8),
    verticalAmplitudeG: createRangeArbitrary(0.3, 3),
    horizontalAmplitudeG: createRangeArbitrary(0, 3),
  });

  fc.assert(
    fc.property(shakeArbitrary, sensorArbitrary, (shake, sensor) => {
      const rest = createRestMotion({ durationSec: 2, ...sensor });
      const readings = concatenateMotions(
        rest,
        createShakeMotion({ ...shake, ...sensor }),
        rest,
      );

      expect(replayMotion(readings).repCount).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test("counts no rep for any way of sitting down and staying down", () => {
  const sitDownArbitrary = fc.record({
    distanceM: createRangeArbitrary(0.2, 0.7),
    durationSec: createRangeArbitrary(0.8, 3),
  });

  fc.assert(
    fc.property(sitDownArbitrary, sensorArbitrary, (sitDown, sensor) => {
      const readings = concatenateMotions(
        createRestMotion({ durationSec: 1, ...sensor }),
        createSitDownMotion({ ...sitDown, ...sensor }),
        createRestMotion({ durationSec: 15, ...sensor }),
      );

      expect(replayMotion(readings).repCount).toBe(0);
    }),
    RUN_OPTIONS,
  );
});

test.each(Object.entries(FAULTS))(
  "%s of up to 1 s adds no rep and loses at most 2",
  (_description, injectFault) => {
    const squats = createSquatMotion({ repCount: 5 });

    fc.assert(
      fc.property(
        fc.nat(squats.length),
        fc.integer({ min: 1, max: 50 }),
        (index, length) => {
          expect([3, 4, 5]).toContain(
            replayMotion(injectFault(squats, index, length)).repCount,
          );
        },
      ),
      RUN_OPTIONS,
    );
  },
);

test("counts only the squats in any sequence of default motions", () => {
  const motions = {
    squat: createSquatMotion({ repCount: 1 }),
    shallowBend: createShallowBendMotion({ repCount: 1 }),
    shake: createShakeMotion({ durationSec: 3 }),
    rest: createRestMotion({ durationSec: 1.02 }),
  };
  const namesArbitrary = fc.array(
    fc.constantFrom("squat", "shallowBend", "shake", "rest"),
  );

  fc.assert(
    fc.property(
      namesArbitrary,
      fc.integer({ min: 1, max: 3 }),
      (names, sensitivity) => {
        const readings = concatenateMotions(
          ...names.map((name) => motions[name]),
        );

        expect(replayMotion(readings, sensitivity)).toMatchObject({
          repCount: names.filter((name) => name === "squat").length,
          shallowDipCount: names.filter((name) => name === "shallowBend")
            .length,
        });
      },
    ),
    RUN_OPTIONS,
  );
});
