import { parseMotionRecording } from "../../fakes/motionRecording";

const HEADER = "timestampMs,ax,ay,az,gx,gy,gz";

test.each([
  ["LF line endings", `${HEADER}\n20,0.1,-0.2,1,0,0.6,0.8\n`],
  [
    "CRLF line endings and a byte order mark",
    `\uFEFF${HEADER}\r\n20,0.1,-0.2,1,0,0.6,0.8\r\n`,
  ],
  ["blank lines", `\n${HEADER}\n \n20,0.1,-0.2,1,0,0.6,0.8\n\n`],
  [
    "spaces and an upper-case header",
    "TIMESTAMPMS, AX, AY, AZ, GX, GY, GZ\n 20, 0.1, -0.2, 1, 0, 0.6, 0.8 ",
  ],
  ["exponents and signs", `${HEADER}\n2e1,.1,-2E-1,+1,0,0.6,0.8`],
])("parses a recording with %s", (_description, csvText) => {
  expect(parseMotionRecording(csvText)).toEqual([
    {
      timestampMs: 20,
      acceleration: { x: 0.1, y: -0.2, z: 1 },
      gravity: { x: 0, y: 0.6, z: 0.8 },
    },
  ]);
});

test.each([
  ["an empty file", "", `Line 1: the header must be "${HEADER}", received ""`],
  [
    "another header",
    "t,x\n0,1",
    `Line 1: the header must be "${HEADER}", received "t,x"`,
  ],
  [
    "a header without readings",
    HEADER,
    "Line 1: the header must be followed by at least 1 reading, received 0",
  ],
  [
    "a short row",
    `${HEADER}\n0,1,2`,
    'Line 2: a reading must have 7 values, received "0,1,2"',
  ],
  [
    "text after a blank line",
    `${HEADER}\n\n0,0,abc,1,0,0,1`,
    'Line 3: ay must be a finite number, received "abc"',
  ],
  [
    "an empty value",
    `${HEADER}\n0,0,0,1,0,0,`,
    'Line 2: gz must be a finite number, received ""',
  ],
  [
    "an overflowing value",
    `${HEADER}\n1e999,0,0,1,0,0,1`,
    'Line 2: timestampMs must be a finite number, received "1e999"',
  ],
])(
  "names the line and value for %s",
  (_description, csvText, expectedMessage) => {
    expect(() => parseMotionRecording(csvText)).toThrow(expectedMessage);
  },
);

test("truncates a long value in the error", () => {
  expect(() => parseMotionRecording("x".repeat(10_000))).toThrow(
    /received "x{60}…"$/,
  );
});
