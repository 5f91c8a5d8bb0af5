import { limitLabel } from "../../../src/core/input/label";

test("cuts a label to 30 characters", () => {
  expect(limitLabel("x".repeat(1000))).toBe("x".repeat(30));
});

test("counts a surrogate pair as one character and never splits it", () => {
  expect(limitLabel("x" + "😀".repeat(40))).toBe("x" + "😀".repeat(29));
});

test("replaces pasted line breaks and tabs with spaces", () => {
  expect(limitLabel("Get\nup\tnow")).toBe("Get up now");
});

test("does not leave half of a flag", () => {
  expect(limitLabel("x" + "🇯🇵".repeat(15))).toBe("x" + "🇯🇵".repeat(14));
});

test("does not end with a joiner", () => {
  expect(limitLabel("x".repeat(28) + "👩\u200D🚀")).toBe("x".repeat(28) + "👩");
});
