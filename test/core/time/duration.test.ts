import { formatDuration } from "../../../src/core/time/duration";

test.each([
  [0, "0:00"],
  [42, "0:42"],
  [3599, "59:59"],
  [3900, "1:05:00"],
  [86_399, "23:59:59"],
])("formats %d s as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
