import {
  appendDigits,
  getDurationError,
  toDurationSec,
  toEntry,
} from "../../../src/core/timer/durationEntry";

test.each([
  ["", "00", ""],
  ["5", "00", "500"],
  ["12345", "00", "123450"],
  ["123456", "7", "123456"],
])("appends to %j the key %j, giving %j", (entry, digits, expected) => {
  expect(appendDigits(entry, digits)).toBe(expected);
});

test.each([
  ["", 0],
  ["90", 90],
  ["130", 90],
  ["9000", 5400],
  ["235959", 86_399],
])("reads the entry %j as %d s", (entry, expected) => {
  expect(toDurationSec(entry)).toBe(expected);
});

test.each([
  [1, "1"],
  [90, "130"],
  [3600, "10000"],
])("refills %d s as the entry %j", (durationSec, expected) => {
  expect(toEntry(durationSec)).toBe(expected);
});

test.each([
  [0, "empty"],
  [1, null],
  [86_399, null],
  [86_400, "tooLong"],
])("gives %d s the error %j", (durationSec, expected) => {
  expect(getDurationError(durationSec)).toBe(expected);
});
