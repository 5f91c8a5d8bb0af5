import { splitFormattedTime } from "../../../src/core/i18n/formats";
import { LANGUAGES } from "../../../src/models/settings";
import { createTestFormats, normalizeSpaces } from "./support";

describe("formatTime", () => {
  test.each([
    ["en-US", "00:00"],
    ["de", "00:00"],
    ["ja", "00:00"],
    ["id", "00.00"],
  ])("%s formats 24-hour midnight as %s", (locale, expected) => {
    const formats = createTestFormats({ locale });

    expect(formats.formatTime({ hour: 0, minute: 0 })).toBe(expected);
  });

  test.each([
    ["en-US", 0, "12:00 AM"],
    ["en-US", 7, "7:00 AM"],
    ["en-US", 12, "12:00 PM"],
    ["en-GB", 12, "12:00 pm"],
    ["ja-JP", 0, "午前0:00"],
    ["ja-JP", 12, "午後0:00"],
  ])(
    "%s formats hour %d on a 12-hour clock as %s",
    (locale, hour, expected) => {
      const formats = createTestFormats({ locale, uses24HourClock: false });

      const text = formats.formatTime({ hour, minute: 0 });

      expect(normalizeSpaces(text)).toBe(expected);
    },
  );
});

test("formatTimeAt converts to the given time zone", () => {
  const formats = createTestFormats({ timeZone: "Asia/Tokyo" });

  expect(formats.formatTimeAt(Date.parse("2027-01-10T22:05:00Z"))).toBe(
    "07:05",
  );
});

describe("splitFormattedTime", () => {
  test.each([
    ["ja", "午後", "3:05", ""],
    ["en", "", "3:05", " PM"],
    ["zh-Hans", "下午", "3:05", ""],
    ["zh-Hant", "下午", "3:05", ""],
    // The Korean day period depends on the ICU version.
    ["ko", expect.stringMatching(/^(오후|PM) $/), "3:05", ""],
    ["es", "", "3:05", " p. m."],
    ["pt", "", "3:05", " PM"],
    ["fr", "", "3:05", " PM"],
    ["fr-CA", "", "3 h 05", " p.m."],
    ["de", "", "3:05", " PM"],
    ["id", "", "3.05", " PM"],
  ])("separates the day period in %s", (locale, prefix, digits, suffix) => {
    const formats = createTestFormats({ locale, uses24HourClock: false });
    const text = normalizeSpaces(formats.formatTime({ hour: 15, minute: 5 }));

    expect(splitFormattedTime(text)).toEqual({ prefix, digits, suffix });
  });

  test.each(LANGUAGES)("finds no day period in a 24-hour %s time", (locale) => {
    const text = createTestFormats({ locale }).formatTime({
      hour: 15,
      minute: 5,
    });

    expect(splitFormattedTime(text)).toMatchObject({ prefix: "", suffix: "" });
  });

  test("keeps a narrow no-break space with the day period", () => {
    expect(splitFormattedTime("3:05\u202fPM").suffix).toBe("\u202fPM");
  });

  test("does not split text without digits", () => {
    expect(splitFormattedTime("--:--")).toEqual({
      prefix: "",
      digits: "--:--",
      suffix: "",
    });
  });
});

test.each([
  ["en", "12,345.6"],
  ["ja", "12,345.6"],
  ["de", "12.345,6"],
  ["fr", "12 345,6"],
  ["es", "12.345,6"],
  ["es-419", "12,345.6"],
  ["pt", "12.345,6"],
  ["id", "12.345,6"],
])("formatNumber uses the separators of %s", (locale, expected) => {
  const text = createTestFormats({ locale }).formatNumber(12345.6);

  expect(normalizeSpaces(text)).toBe(expected);
});

describe("formatDate", () => {
  test.each([
    ["en-US", "monthAndDay", "Jan 11"],
    ["en-GB", "monthAndDay", "11 Jan"],
    ["en-US", "short", "Mon, Jan 11"],
    ["en-US", "long", "Monday, January 11"],
    ["ja", "short", "1月11日(月)"],
    ["zh-Hans", "short", "1月11日周一"],
    ["zh-Hant", "monthAndDay", "1月11日"],
    ["ko", "long", "1월 11일 월요일"],
    ["es", "long", "lunes, 11 de enero"],
    ["pt", "long", "segunda-feira, 11 de janeiro"],
    ["fr", "long", "lundi 11 janvier"],
    ["de", "long", "Montag, 11. Januar"],
    ["id", "long", "Senin, 11 Januari"],
  ] as const)("%s formats the %s style as %s", (locale, style, expected) => {
    const formats = createTestFormats({ locale });

    expect(formats.formatDate("2027-01-11", style)).toBe(expected);
  });

  test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
    "does not shift a local date in %s",
    (timeZone) => {
      const formats = createTestFormats({ timeZone });

      expect(formats.formatDate("2027-01-11", "monthAndDay")).toBe("Jan 11");
    },
  );
});

test.each([
  ["en", 0, "long", "Sunday"],
  ["en", 6, "short", "Sat"],
  ["ja", 1, "narrow", "月"],
  ["zh-Hant", 1, "short", "週一"],
] as const)(
  "formatWeekday in %s formats day %d at %s width as %s",
  (locale, weekday, width, expected) => {
    const formats = createTestFormats({ locale });

    expect(formats.formatWeekday(weekday, width)).toBe(expected);
  },
);

test.each([
  [0, [0, 1, 2, 3, 4, 5, 6]],
  [1, [1, 2, 3, 4, 5, 6, 0]],
  [6, [6, 0, 1, 2, 3, 4, 5]],
])("weekdays starts at firstWeekday %d", (firstWeekday, expected) => {
  expect(createTestFormats({ firstWeekday }).weekdays).toEqual(expected);
});
