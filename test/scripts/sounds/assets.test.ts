import { COMPOSITIONS, selectAssets } from "../../../scripts/sounds/assets";
import { parsePattern } from "../../../scripts/sounds/notation";

describe("COMPOSITIONS", () => {
  test.each(Object.entries(COMPOSITIONS))(
    "%s has valid notes in every track",
    (_soundId, { barCount, tracks }) => {
      const noteCounts = tracks.map(
        (track) => parsePattern(track.bars, barCount).length,
      );

      expect(noteCounts).not.toContain(0);
    },
  );

  test("gives each sound a different lead instrument", () => {
    const leadInstruments = Object.values(COMPOSITIONS).map(
      ({ tracks }) => tracks[0]?.instrument,
    );

    expect(new Set(leadInstruments).size).toBe(30);
  });
});

describe("selectAssets", () => {
  test("selects every sound and cue by default", () => {
    expect(selectAssets([])).toHaveLength(33);
  });

  test("selects only the given names", () => {
    expect(selectAssets(["siren", "cue_rep"])).toMatchObject([
      { baseName: "siren", isLoop: true },
      { baseName: "cue_rep", isLoop: false },
    ]);
  });

  test("rejects an unknown name", () => {
    expect(() => selectAssets(["sirens"])).toThrow('received "sirens"');
  });
});
