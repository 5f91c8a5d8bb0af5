import type { ProjectedSample } from "./gravityProjection";
import { getMean, getRootMeanSquare } from "./statistics";
import { SAMPLES_PER_FRAME } from "./units";

/** 5 samples: the mean of `verticalG`, the RMS of `horizontalG`, and the last time and direction. */
export interface Frame extends ProjectedSample {
  completesThresholdPair: boolean;
}

/** Returns a function that adds a sample, and returns a frame for every fifth one. */
export function createFrameAggregator(): (
  sample: ProjectedSample,
  completesThresholdPair: boolean,
) => Frame | null {
  let samples: ProjectedSample[] = [];
  let hasThresholdPair = false;

  return (sample, completesThresholdPair) => {
    samples.push(sample);
    hasThresholdPair ||= completesThresholdPair;
    if (samples.length < SAMPLES_PER_FRAME) {
      return null;
    }

    const frame = {
      timestampMs: sample.timestampMs,
      verticalG: getMean(samples.map(({ verticalG }) => verticalG)),
      horizontalG: getRootMeanSquare(
        samples.map(({ horizontalG }) => horizontalG),
      ),
      gravityDirection: sample.gravityDirection,
      completesThresholdPair: hasThresholdPair,
    };
    samples = [];
    hasThresholdPair = false;
    return frame;
  };
}
