import {
  measureLoudnessLufs,
  normalizeLoudness,
} from "../../../scripts/sounds/loudness";
import { getPeak, resizeSignal } from "../../../scripts/sounds/signal";
import { createSine } from "./createSine";

describe("measureLoudnessLufs", () => {
  test("measures the BS.1770 reference tone within 0.1 LU of -3.01 LUFS", () => {
    const loudnessLufs = measureLoudnessLufs(createSine(997));

    expect(loudnessLufs).toBeGreaterThan(-3.11);
    expect(loudnessLufs).toBeLessThan(-2.91);
  });

  test("excludes silent blocks", () => {
    const signal = resizeSignal(createSine(997, 1, 2), 96_000);

    expect(measureLoudnessLufs(signal)).toBeCloseTo(-3, 0);
  });
});

describe("normalizeLoudness", () => {
  test("amplifies a signal to targetLufs", () => {
    const output = normalizeLoudness(createSine(997, 0.01), -23, -2);

    expect(getPeak(output)).toBeCloseTo(0.1);
  });

  test("limits a transient to ceilingDb", () => {
    const signal = createSine(997, 0.1);
    signal[6000] = 1;

    const output = normalizeLoudness(signal, -13, -6);

    expect(getPeak(output)).toBeCloseTo(0.501, 3);
  });

  test("rejects a target that the ceiling makes unreachable", () => {
    expect(() => normalizeLoudness(createSine(997), -3, -12)).toThrow(
      "signal cannot reach targetLufs -3 under ceilingDb -12",
    );
  });
});
