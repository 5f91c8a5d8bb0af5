import { interpolate } from "./filters";
import type { ProjectedSample } from "./gravityProjection";
import { SAMPLE_INTERVAL_MS } from "./units";

/** A longer gap can hide a whole phase of a quick squat, so it is not interpolated. */
const MAX_GAP_MS = 300;

interface ResamplerListener {
  onSample(sample: ProjectedSample): void;
  /** Precedes the first sample after a gap, or after a clock change in either direction. */
  onDiscontinuity(): void;
}

/**
 * Returns a function that takes samples at any rate and emits them at 50 Hz, by linear
 * interpolation. It drops a sample whose timestamp is repeated or slightly out of order.
 */
export function createResampler(
  listener: ResamplerListener,
): (sample: ProjectedSample) => void {
  let previous: ProjectedSample | null = null;
  let nextTimestampMs = 0;

  function emitSample(sample: ProjectedSample): void {
    nextTimestampMs = sample.timestampMs + SAMPLE_INTERVAL_MS;
    listener.onSample(sample);
  }

  return (sample) => {
    if (!previous) {
      emitSample(sample);
    } else if (
      Math.abs(sample.timestampMs - previous.timestampMs) > MAX_GAP_MS
    ) {
      listener.onDiscontinuity();
      emitSample(sample);
    } else if (sample.timestampMs <= previous.timestampMs) {
      return;
    } else {
      while (nextTimestampMs <= sample.timestampMs) {
        emitSample(interpolateSample(previous, sample, nextTimestampMs));
      }
    }
    previous = sample;
  };
}

function interpolateSample(
  from: ProjectedSample,
  to: ProjectedSample,
  timestampMs: number,
): ProjectedSample {
  const fraction =
    (timestampMs - from.timestampMs) / (to.timestampMs - from.timestampMs);
  return {
    timestampMs,
    verticalG: interpolate(from.verticalG, to.verticalG, fraction),
    horizontalG: interpolate(from.horizontalG, to.horizontalG, fraction),
    gravityDirection: to.gravityDirection,
  };
}
