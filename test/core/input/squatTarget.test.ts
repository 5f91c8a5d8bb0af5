import {
  clampSquatTarget,
  parseSquatTarget,
} from "../../../src/core/input/squatTarget";

test.each([
  ["15", 15],
  [" 007 ", 7],
  ["２０", 20],
  ["-3", -3],
  ["250", 250],
])("parses %j as %d", (text, expected) => {
  expect(parseSquatTarget(text)).toBe(expected);
});

test.each(["", "ten", "1.5", "1e2", "0x10"])("does not parse %j", (text) => {
  expect(parseSquatTarget(text)).toBeNull();
});

test.each([
  [0, 1],
  [1, 1],
  [100, 100],
  [101, 100],
  [Infinity, 100],
])("clamps %d to %d", (squatTarget, expected) => {
  expect(clampSquatTarget(squatTarget)).toBe(expected);
});
