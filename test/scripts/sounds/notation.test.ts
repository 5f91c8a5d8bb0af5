import { parsePattern, parsePitchHz } from "../../../scripts/sounds/notation";

describe("parsePitchHz", () => {
  test.each([
    ["A4", 440],
    ["C6", 1046.5],
    ["F#5", 739.99],
    ["Bb5", 932.33],
  ])("converts %s to %d Hz", (pitch, expectedHz) => {
    expect(parsePitchHz(pitch)).toBeCloseTo(expectedHz);
  });

  test("rejects an unknown pitch", () => {
    expect(() => parsePitchHz("H5")).toThrow('received "H5"');
  });
});

describe("parsePattern", () => {
  test("divides each bar equally among its steps", () => {
    expect(parsePattern(["A4 . . A4", ". A4"], 2)).toMatchObject([
      { startBar: 0, durationBars: 0.25 },
      { startBar: 0.75, durationBars: 0.25 },
      { startBar: 1.5, durationBars: 0.5 },
    ]);
  });

  test("ties every note of a chord across a bar line", () => {
    expect(parsePattern(["A4+A5", "- ."], 2)).toMatchObject([
      { frequencyHz: 440, durationBars: 1.5 },
      { frequencyHz: 880, durationBars: 1.5 },
    ]);
  });

  test("halves the gain of a ghost note", () => {
    expect(parsePattern(["A4 (A4)"], 1)).toMatchObject([
      { gain: 1 },
      { gain: 0.5 },
    ]);
  });

  test("repeats the bars to fill barCount", () => {
    expect(parsePattern(["A4", "."], 4)).toMatchObject([
      { startBar: 0 },
      { startBar: 2 },
    ]);
  });

  test("rejects bars that do not divide barCount", () => {
    expect(() => parsePattern(["A4", "."], 3)).toThrow(
      "bars.length must divide barCount 3, received 2",
    );
  });
});
