import type { MotionSample } from "../../src/core/motion/gravityProjection";
import { getMean, getSum } from "../../src/core/motion/statistics";
import { SAMPLE_INTERVAL_MS } from "../../src/core/motion/units";
import { scaleVector } from "../../src/core/motion/vector";
import type { Recording } from "./corpus";
import {
  findReferenceStrokes,
  getParallelG,
  type Stroke,
} from "./referenceStrokes";

/** Many recordings end at the instant of standing. */
const FINAL_REST_MS = 1000;
const SEATED_REST_MS = 8000;
const MAX_FEEDBACK_LATENCY_MS = 300;
/** The sources closest to a phone held at the chest. */
const CHEST_SOURCES = ["chair-stand", "mhealth"];

/** A metric is NaN if the corpus has no recording for it. */
export interface Metrics {
  setMeanError: number;
  setExactPercent: number;
  setWithinOnePercent: number;
  chestExactPercent: number;
  slowExactPercent: number;
  ordinaryRepsPerMinute: number;
  shakingRepsPerMinute: number;
  verticalRepsPerMinute: number;
  sitDownCountedPercent: number;
  timelyRepPercent: number;
}

type FindReps = (samples: MotionSample[]) => number[];

interface Outcome extends Recording {
  repTimestampsMs: number[];
  strokes: Stroke[];
}

export function measureMetrics(
  recordings: Recording[],
  findReps: FindReps,
): Metrics {
  const outcomes = recordings.map((recording) => ({
    ...recording,
    repTimestampsMs: findReps(
      truncateWithRest(recording, Infinity, FINAL_REST_MS),
    ),
    strokes:
      recording.expectedRepCount > 0
        ? findReferenceStrokes(recording.samples)
        : [],
  }));
  const sets = outcomes.filter(({ expectedRepCount }) => expectedRepCount > 1);
  const slowSquats = outcomes.filter(
    ({ expectedRepCount }) => expectedRepCount === 1,
  );
  const negatives = outcomes.filter(
    ({ expectedRepCount }) => expectedRepCount === 0,
  );
  const positives = [...sets, ...slowSquats];

  return {
    setMeanError: getMean(sets.map(getCountError)),
    setExactPercent: getExactPercent(sets),
    setWithinOnePercent: getTruePercent(
      sets.map((outcome) => getCountError(outcome) <= 1),
    ),
    chestExactPercent: getExactPercent(
      sets.filter(({ source }) => CHEST_SOURCES.includes(source)),
    ),
    slowExactPercent: getExactPercent(slowSquats),
    ordinaryRepsPerMinute: getRepsPerMinute(
      negatives.filter((outcome) => !isVerticalMovement(outcome)),
    ),
    shakingRepsPerMinute: getRepsPerMinute(
      negatives.filter(({ activity }) => activity === "shaking"),
    ),
    verticalRepsPerMinute: getRepsPerMinute(
      negatives.filter(isVerticalMovement),
    ),
    sitDownCountedPercent: getTruePercent(
      positives.flatMap((outcome) => replaySitDowns(outcome, findReps)),
    ),
    timelyRepPercent: getTruePercent(positives.flatMap(checkRepTiming)),
  };
}

/** Whether the activity moves the sensor vertically about as far as a squat. */
function isVerticalMovement({ activity, placement }: Recording): boolean {
  return (
    activity === "lifting" ||
    activity === "arm-raise" ||
    (activity === "waist-bend" && placement === "chest")
  );
}

/** For each descent, whether a rep is counted when the subject stays at the bottom. */
function replaySitDowns(outcome: Outcome, findReps: FindReps): boolean[] {
  return outcome.strokes
    .filter(({ riseM }) => riseM < 0)
    .map(({ startMs, endMs, stopMs }) => {
      const samples = truncateWithRest(outcome, stopMs, SEATED_REST_MS);
      // A rep in the first half of the descent belongs to the previous squat.
      return findReps(samples).some((repMs) => repMs > (startMs + endMs) / 2);
    });
}

/** For each rep, whether it is counted during an ascent or soon enough after it. */
function checkRepTiming({ repTimestampsMs, strokes }: Outcome): boolean[] {
  return repTimestampsMs.map((repMs) =>
    strokes.some(
      ({ startMs, endMs, riseM }) =>
        riseM > 0 &&
        repMs >= startMs &&
        repMs <= endMs + MAX_FEEDBACK_LATENCY_MS,
    ),
  );
}

/** Returns the samples up to `endMs`, followed by rest with the recording's own sensor bias. */
function truncateWithRest(
  { samples }: Recording,
  endMs: number,
  restMs: number,
): MotionSample[] {
  const keptSamples = samples.filter(({ timestampMs }) => timestampMs <= endMs);
  const lastSample = keptSamples.at(-1);
  if (!lastSample) {
    return [];
  }
  const acceleration = scaleVector(
    lastSample.gravity,
    getMean(samples.map(getParallelG)),
  );
  const restSamples = Array.from(
    { length: restMs / SAMPLE_INTERVAL_MS },
    (_, index) => ({
      timestampMs: lastSample.timestampMs + (index + 1) * SAMPLE_INTERVAL_MS,
      acceleration,
      gravity: lastSample.gravity,
    }),
  );
  return [...keptSamples, ...restSamples];
}

function getCountError({ repTimestampsMs, expectedRepCount }: Outcome): number {
  return Math.abs(repTimestampsMs.length - expectedRepCount);
}

function getExactPercent(outcomes: Outcome[]): number {
  return getTruePercent(
    outcomes.map((outcome) => getCountError(outcome) === 0),
  );
}

function getTruePercent(flags: boolean[]): number {
  return 100 * getMean(flags.map(Number));
}

function getRepsPerMinute(outcomes: Outcome[]): number {
  const repCount = getSum(
    outcomes.map(({ repTimestampsMs }) => repTimestampsMs.length),
  );
  const sampleCount = getSum(outcomes.map(({ samples }) => samples.length));
  return repCount / ((sampleCount * SAMPLE_INTERVAL_MS) / 60_000);
}
