/** The figure stands at the bottom centre of a square with this side. */
export const FIGURE_BOX_SIZE = 200;

/** A line with round ends, as SVG path data. */
export interface Stroke {
  path: string;
  width: number;
}

type Point = [x: number, y: number];

/** Moves from `start` by `length`. An angle of 0 is up, and a positive one is forward. */
function offsetPoint([x, y]: Point, length: number, angleDeg: number): Point {
  "worklet";
  const angleRad = (angleDeg * Math.PI) / 180;
  return [x + length * Math.sin(angleRad), y - length * Math.cos(angleRad)];
}

function createStroke(width: number, points: Point[]): Stroke {
  "worklet";
  return {
    width,
    path: `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(" L")}`,
  };
}

/** Outlines a phone whose lower edge is centred on `base`. */
function createPhoneStroke(base: Point): Stroke {
  "worklet";
  const tiltDeg = 12;
  const left = offsetPoint(base, 6, tiltDeg - 90);
  const right = offsetPoint(base, 6, tiltDeg + 90);
  return createStroke(3.5, [
    left,
    offsetPoint(left, 22, tiltDeg),
    offsetPoint(right, 22, tiltDeg),
    right,
    left,
  ]);
}

/** Returns a side view with the phone at the chest. `bend` is 0 standing and 1 in a full squat. */
export function getSquatPose(bend: number): Stroke[] {
  "worklet";
  const leanDeg = 3 + 27 * bend;
  const ankle: Point = [98, 193];
  const knee = offsetPoint(ankle, 46, 6 + 20 * bend);
  const hip = offsetPoint(knee, 48, -7 - 73 * bend);
  const shoulder = offsetPoint(hip, 46, leanDeg);
  const head = offsetPoint(shoulder, 33, 3 + 20 * bend);
  const elbow = offsetPoint(shoulder, 32, 150 - 8 * bend);
  const hand = offsetPoint(elbow, 26, 44 + 8 * bend);
  return [
    createStroke(18, [offsetPoint(ankle, 13, 90), ankle, knee, hip]),
    createStroke(28, [hip, shoulder]),
    createStroke(30, [head, offsetPoint(head, 0.2, 0)]),
    createStroke(11, [shoulder, elbow, hand]),
    createPhoneStroke(offsetPoint(hand, 3, 0)),
  ];
}

/** Returns a front view. `raise` is 0 with the arms down and 1 with the arms up. */
export function getCheerPose(raise: number): Stroke[] {
  "worklet";
  const limbs = [-1, 1].flatMap((side) => {
    const shoulder: Point = [100 + 9 * side, 65];
    const elbow = offsetPoint(shoulder, 31, side * (155 - 105 * raise));
    const hand = offsetPoint(elbow, 31, side * (172 - 154 * raise));
    return [
      createStroke(12, [shoulder, elbow, hand]),
      createStroke(17, [
        [100 + 6.5 * side, 118],
        [100 + 18 * side, 198],
      ]),
    ];
  });
  return [
    ...limbs,
    createStroke(30, [
      [100, 70],
      [100, 118],
    ]),
    createStroke(30, [
      [100, 35],
      [100, 35.2],
    ]),
  ];
}
