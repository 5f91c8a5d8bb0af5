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
