import { mixClips, wrapTail } from "../../../scripts/sounds/mixer";

test("mixClips sums overlapping clips at their offsets and gains", () => {
  const signal = Float32Array.of(1, 2);

  const output = mixClips([
    { signal, startSec: 0, gain: 1 },
    { signal, startSec: 1 / 24_000, gain: 0.5 },
  ]);

  expect([...output]).toEqual([1, 2.5, 1]);
});

test("wrapTail adds the samples after frameCount to the start", () => {
  const output = wrapTail(Float32Array.of(1, 2, 3, 10, 20), 3);

  expect([...output]).toEqual([11, 22, 3]);
});
