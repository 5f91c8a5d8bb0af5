import { type Signal, toFrameCount } from "./signal";

interface Clip {
  signal: Signal;
  startSec: number;
  gain: number;
}

/** Sums `clips` into a signal that ends with the last sample of any clip. */
export function mixClips(clips: readonly Clip[]): Signal {
  const endIndexes = clips.map(
    (clip) => toFrameCount(clip.startSec) + clip.signal.length,
  );
  const output = new Float32Array(Math.max(0, ...endIndexes));
  for (const { signal, startSec, gain } of clips) {
    const target = output.subarray(toFrameCount(startSec));
    signal.forEach((sample, index) => {
      target[index] = (target[index] ?? 0) + sample * gain;
    });
  }
  return output;
}

/** Adds the samples after `frameCount` to the start, so tails cross the loop boundary. */
export function wrapTail(signal: Signal, frameCount: number): Signal {
  const output = new Float32Array(frameCount);
  signal.forEach((sample, index) => {
    const wrappedIndex = index % frameCount;
    output[wrappedIndex] = (output[wrappedIndex] ?? 0) + sample;
  });
  return output;
}
