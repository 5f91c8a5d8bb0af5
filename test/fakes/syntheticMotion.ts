import { STANDARD_GRAVITY_MPS2 } from "../../src/core/motion/units";
import { scaleVector } from "../../src/core/motion/vector";
import type { MotionReading, Vector3 } from "../../src/core/platform/motion";

const DEFAULT_RATE_HZ = 50;
/** Rest before and after a movement, so that any two motions can be concatenated. */
const MARGIN_SEC = 0.25;

/** How the simulated phone is held, and the properties of its sensor. */
interface SensorOptions {
  /** The rotation about the phone's x axis: 0 is face up and 90 is upright. */
  pitchDeg?: number;
  /** The rotation about the phone's z axis: 0 is portrait and 90 is landscape. */
  rollDeg?: number;
  rateHz?: number;
  /** The largest deviation of a sampling interval, as a fraction of that interval. Below 1. */
  jitterRatio?: number;
  /** The amplitude of uniform noise on each axis. */
  noiseG?: number;
  /** A constant error in the vertical acceleration. */
  biasG?: number;
  /** The reported value of 1 g: 9.81 on Android and -1 on iOS. */
  unitScale?: number;
  hasGravitySensor?: boolean;
  /** Seeds the noise and the jitter. */
  seed?: number;
}

interface SquatOptions extends SensorOptions {
  repCount: number;
  depthM?: number;
  /** The duration of one descent and one ascent, excluding the pauses. */
  periodSec?: number;
  bottomPauseSec?: number;
  topPauseSec?: number;
  /** The change of pitch between standing and the bottom. */
  leanDeg?: number;
}

interface HeightChangeOptions extends SensorOptions {
  distanceM?: number;
  durationSec?: number;
  /** The change of pitch between the upper and the lower position. */
  leanDeg?: number;
}

interface RestOptions extends SensorOptions {
  durationSec: number;
}

interface OscillationOptions extends RestOptions {
  frequencyHz?: number;
  verticalAmplitudeG?: number;
  horizontalAmplitudeG?: number;
}

interface BodyState {
  verticalG: number;
  horizontalG: number;
  leanDeg: number;
}

interface Segment {
  durationSec: number;
  getState(elapsedSec: number): BodyState;
}

/** Squats that count at every sensitivity. By default a rep takes 2.5 s, including its pause. */
export function createSquatMotion({
  repCount,
  depthM = 0.5,
  periodSec = 2,
  bottomPauseSec = 0,
  topPauseSec = 0.5,
  leanDeg = 0,
  ...sensorOptions
}: SquatOptions): MotionReading[] {
  const repSegments = [
    createStrokeSegment(-depthM, periodSec / 2, leanDeg),
    createRestSegment(bottomPauseSec, leanDeg),
    createStrokeSegment(depthM, periodSec / 2, leanDeg),
    createRestSegment(topPauseSec),
  ];
  return sampleSegments(
    [
      createRestSegment(MARGIN_SEC),
      ...Array.from({ length: repCount }, () => repSegments).flat(),
      createRestSegment(MARGIN_SEC),
    ],
    sensorOptions,
  );
}

/** Knee bends that are shallow dips at sensitivities 1-3 and reps at sensitivity 5. */
export function createShallowBendMotion(
  options: SquatOptions,
): MotionReading[] {
  return createSquatMotion({
    depthM: 0.14,
    periodSec: 1.2,
    topPauseSec: 0.8,
    ...options,
  });
}

/** One descent with no return. */
export function createSitDownMotion({
  distanceM = 0.45,
  durationSec = 1.2,
  leanDeg = 0,
  ...sensorOptions
}: HeightChangeOptions = {}): MotionReading[] {
  return sampleSegments(
    [
      createRestSegment(MARGIN_SEC),
      createStrokeSegment(-distanceM, durationSec, leanDeg),
      createRestSegment(MARGIN_SEC, leanDeg),
    ],
    sensorOptions,
  );
}

/** One ascent with no descent before it: standing up, or picking the phone up. */
export function createStandUpMotion({
  distanceM = 0.45,
  durationSec = 1.2,
  leanDeg = 0,
  ...sensorOptions
}: HeightChangeOptions = {}): MotionReading[] {
  return sampleSegments(
    [
      createRestSegment(MARGIN_SEC, leanDeg),
      createStrokeSegment(distanceM, durationSec, leanDeg),
      createRestSegment(MARGIN_SEC),
    ],
    sensorOptions,
  );
}

/** By default, shaking that crosses the acceleration threshold of every sensitivity. */
export function createShakeMotion({
  durationSec,
  frequencyHz = 4,
  verticalAmplitudeG = 1.5,
  horizontalAmplitudeG = 0.8,
  ...sensorOptions
}: OscillationOptions): MotionReading[] {
  // Fading over a whole number of cycles leaves no net velocity.
  const fadeSec = 1 / frequencyHz;

  function getState(elapsedSec: number): BodyState {
    const envelope = Math.min(
      1,
      elapsedSec / fadeSec,
      (durationSec - elapsedSec) / fadeSec,
    );
    const wave = envelope * Math.cos(2 * Math.PI * frequencyHz * elapsedSec);
    return {
      verticalG: verticalAmplitudeG * wave,
      horizontalG: horizontalAmplitudeG * wave,
      leanDeg: 0,
    };
  }

  return sampleSegments([{ durationSec, getState }], sensorOptions);
}

export function createWalkMotion(options: OscillationOptions): MotionReading[] {
  return createShakeMotion({
    frequencyHz: 1.8,
    verticalAmplitudeG: 0.25,
    horizontalAmplitudeG: 0.1,
    ...options,
  });
}

export function createRestMotion({
  durationSec,
  ...sensorOptions
}: RestOptions): MotionReading[] {
  return sampleSegments([createRestSegment(durationSec)], sensorOptions);
}

/** Shifts the timestamps so that each motion starts 20 ms after the previous one ends. */
export function concatenateMotions(
  ...motions: MotionReading[][]
): MotionReading[] {
  return motions.reduce((readings, motion) => {
    const lastReading = readings.at(-1);
    const offsetMs = lastReading
      ? lastReading.timestampMs + 1000 / DEFAULT_RATE_HZ
      : 0;
    return readings.concat(shiftTimestamps(motion, offsetMs));
  }, []);
}

export function shiftTimestamps(
  readings: MotionReading[],
  offsetMs: number,
): MotionReading[] {
  return readings.map((reading) => ({
    ...reading,
    timestampMs: reading.timestampMs + offsetMs,
  }));
}

function createRestSegment(durationSec: number, leanDeg = 0): Segment {
  return {
    durationSec,
    getState: () => ({ verticalG: 0, horizontalG: 0, leanDeg }),
  };
}

/** A half-cosine change of height, at rest at both ends. `leanDeg` applies at the lower end. */
function createStrokeSegment(
  riseM: number,
  durationSec: number,
  leanDeg: number,
): Segment {
  const angularFrequency = Math.PI / durationSec;
  const peakG = ((riseM / 2) * angularFrequency ** 2) / STANDARD_GRAVITY_MPS2;
  return {
    durationSec,
    getState(elapsedSec) {
      const wave = Math.cos(angularFrequency * elapsedSec);
      return {
        verticalG: peakG * wave,
        horizontalG: 0,
        leanDeg: (leanDeg * (1 + Math.sign(riseM) * wave)) / 2,
      };
    },
  };
}

function sampleSegments(
  segments: Segment[],
  options: SensorOptions,
): MotionReading[] {
  const { rateHz = DEFAULT_RATE_HZ, jitterRatio = 0, seed = 1 } = options;
  const getRandom = createRandomGenerator(seed);
  const readings: MotionReading[] = [];
  let timeMs = 0;
  let segmentStartMs = 0;

  for (const segment of segments) {
    const segmentEndMs = segmentStartMs + segment.durationSec * 1000;
    while (timeMs < segmentEndMs) {
      const state = segment.getState((timeMs - segmentStartMs) / 1000);
      readings.push(
        createReading(Math.round(timeMs), state, options, getRandom),
      );
      timeMs += (1000 / rateHz) * (1 + jitterRatio * getRandom());
    }
    segmentStartMs = segmentEndMs;
  }
  return readings;
}

function createReading(
  timestampMs: number,
  state: BodyState,
  {
    pitchDeg = 60,
    rollDeg = 0,
    noiseG = 0,
    biasG = 0,
    unitScale = 1,
    hasGravitySensor = true,
  }: SensorOptions,
  getRandom: () => number,
): MotionReading {
  function convertToSensorValue(worldVector: Vector3): Vector3 {
    return scaleVector(
      rotateVector(worldVector, pitchDeg + state.leanDeg, rollDeg),
      unitScale,
    );
  }

  return {
    timestampMs,
    acceleration: convertToSensorValue({
      x: state.horizontalG + noiseG * getRandom(),
      y: noiseG * getRandom(),
      z: 1 + state.verticalG + biasG + noiseG * getRandom(),
    }),
    gravity: hasGravitySensor
      ? convertToSensorValue({ x: 0, y: 0, z: 1 })
      : null,
  };
}

/** Converts from world axes, where z is up, to the phone's axes. */
function rotateVector(
  { x, y, z }: Vector3,
  pitchDeg: number,
  rollDeg: number,
): Vector3 {
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const rollRad = (rollDeg * Math.PI) / 180;
  const pitchedY = y * Math.cos(pitchRad) + z * Math.sin(pitchRad);
  return {
    x: x * Math.cos(rollRad) + pitchedY * Math.sin(rollRad),
    y: pitchedY * Math.cos(rollRad) - x * Math.sin(rollRad),
    z: z * Math.cos(pitchRad) - y * Math.sin(pitchRad),
  };
}

/** A Park-Miller generator of uniform values between -1 and 1. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}
