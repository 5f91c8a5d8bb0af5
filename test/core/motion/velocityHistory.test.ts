import {
  createVelocityHistory,
  type VelocityFrame,
} from "../../../src/core/motion/velocityHistory";

function addConstantFrames(
  frameCount: number,
  verticalG: number,
): readonly VelocityFrame[] {
  const history = createVelocityHistory();
  let frames: readonly VelocityFrame[] = [];
  for (let index = 0; index < frameCount; index += 1) {
    frames = history.addFrame({
      timestampMs: index * 100,
      verticalG,
      horizontalG: 0,
      gravityDirection: { x: 0, y: 0, z: 1 },
      completesThresholdPair: false,
    });
  }
  return frames;
}

test("keeps only the last 14 s of frames", () => {
  expect(addConstantFrames(600, 0)).toHaveLength(140);
});

test.each([
  { duration: "3 s", frameCount: 30 },
  { duration: "an hour", frameCount: 36_000 },
])("removes the drift of a constant bias over $duration", ({ frameCount }) => {
  const frames = addConstantFrames(frameCount, 0.05);

  expect(
    Math.max(...frames.map(({ velocityMps }) => Math.abs(velocityMps))),
  ).toBeLessThan(0.02);
});
