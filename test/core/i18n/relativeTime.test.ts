import {
  formatDay,
  formatDayAndTime,
  formatTimeUntil,
} from "../../../src/core/i18n/relativeTime";
import { MINUTE_MS } from "../../../src/core/time/units";
import { createTestFormats, createTranslator } from "./support";

const TODAY = "2027-01-11";
const t = createTranslator("en");

describe("formatTimeUntil", () => {
  test.each([
    [1, "1 min"],
    [59, "59 min"],
    [60, "1 h"],
    [462, "7 h 42 min"],
    [1439, "23 h 59 min"],
    [1440, "1 d"],
    [1499, "1 d"],
    [3090, "2 d 3 h"],
  ])("formats %d minutes as %s", (minutes, expected) => {
    expect(formatTimeUntil(minutes * MINUTE_MS, t)).toBe(expected);
  });

  test("rounds a partial minute up", () => {
    expect(formatTimeUntil(59 * MINUTE_MS + 1, t)).toBe("1 h");
  });

  test.each([0, -5000])("clamps %d ms to 1 minute", (durationMs) => {
    expect(formatTimeUntil(durationMs, t)).toBe("1 min");
  });

  test.each([
    ["ja", "7時間42分"],
    ["zh-Hant", "7小時42分鐘"],
    ["ko", "7시간 42분"],
    ["de", "7 Std. 42 Min."],
    ["id", "7 jam 42 mnt"],
  ] as const)("uses the units of %s", (language, expected) => {
    expect(formatTimeUntil(462 * MINUTE_MS, createTranslator(language))).toBe(
      expected,
    );
  });
});

test.each([
  ["2027-01-09", "Sat, Jan 9"],
  ["2027-01-10", "Yesterday"],
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-13", "Wed, Jan 13"],
])("formatDay formats %s as %s", (date, expected) => {
  expect(formatDay(date, TODAY, createTestFormats(), t)).toBe(expected);
});

describe("formatDayAndTime", () => {
  const epochMs = Date.parse("2027-01-11T22:00:00Z");

  test.each([
    ["UTC", "Today, 22:00"],
    ["Asia/Tokyo", "Tomorrow, 07:00"],
  ])("uses the local date and time in %s", (timeZone, expected) => {
    const formats = createTestFormats({ timeZone });

    expect(formatDayAndTime(epochMs, TODAY, formats, t)).toBe(expected);
  });

  test("uses the separator of the language", () => {
    const formats = createTestFormats({ locale: "ja" });

    expect(
      formatDayAndTime(epochMs, TODAY, formats, createTranslator("ja")),
    ).toBe("今日 22:00");
  });
});
