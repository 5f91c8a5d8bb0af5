import { createResampler } from "../../../src/core/motion/resampler";

type Point = [timestampMs: number, verticalG: number];

function resamplePoints(...points: Point[]): (Point | "discontinuity")[] {
  const events: (Point | "discontinuity")[] = [];
  const resampleSignal = createResampler({
    onSample: ({ timestampMs, verticalG }) =>
      events.push([timestampMs, verticalG]),
    onDiscontinuity: () => events.push("discontinuity"),
  });
  for (const [timestampMs, verticalG] of points) {
    resampleSignal({
      timestampMs,
      verticalG,
      horizontalG: 0,
      gravityDirection: { x: 0, y: 0, z: 1 },
    });
  }
  return events;
}

test("interpolates a slower signal to 50 Hz", () => {
  expect(resamplePoints([0, 0], [40, 1])).toEqual([
    [0, 0],
    [20, 0.5],
    [40, 1],
  ]);
});

test("decimates a faster signal to 50 Hz", () => {
  expect(resamplePoints([0, 0], [8, 1], [16, 2], [24, 3])).toEqual([
    [0, 0],
    [20, 2.5],
  ]);
});

test("drops repeated and out-of-order timestamps", () => {
  expect(resamplePoints([0, 0], [0, 9], [-20, 9], [20, 1])).toEqual([
    [0, 0],
    [20, 1],
  ]);
});

test.each([301, -301])("restarts after a jump of %i ms", (timestampMs) => {
  expect(resamplePoints([0, 0], [timestampMs, 1])).toEqual([
    [0, 0],
    "discontinuity",
    [timestampMs, 1],
  ]);
});
