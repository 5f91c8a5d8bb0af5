import { formatRepeatDays } from "../../../src/core/i18n/repeatSummary";
import { createTestFormats, createTranslator } from "./support";

const t = createTranslator("en");

test.each([
  [[], "Once"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
  [[6], "Sat"],
  [[1, 2], "Mon, Tue"],
  [[1, 2, 3], "Mon–Wed"],
  [[1, 3, 5], "Mon, Wed, Fri"],
  [[1, 2, 3, 5], "Mon–Wed, Fri"],
  [[0, 5, 6], "Fri–Sun"],
  [[0, 1, 2, 3, 5, 6], "Mon–Wed, Fri–Sun"],
])("formats days %j as %s", (repeatDays, expected) => {
  expect(formatRepeatDays(repeatDays, createTestFormats(), t)).toBe(expected);
});

test.each([
  [0, "Sun–Thu"],
  [1, "Mon–Thu, Sun"],
])("orders the days from firstWeekday %d", (firstWeekday, expected) => {
  const formats = createTestFormats({ firstWeekday });

  expect(formatRepeatDays([4, 3, 2, 1, 0], formats, t)).toBe(expected);
});

test.each([
  ["ja", "月〜金"],
  ["en", "Mon–Fri"],
  ["zh-Hans", "周一至周五"],
  ["zh-Hant", "週一至週五"],
  ["ko", "월~금"],
  ["es", "lun–vie"],
  ["pt", "seg. a sex."],
  ["fr", "lun.–ven."],
  ["de", "Mo–Fr"],
  ["id", "Sen–Jum"],
] as const)("%s formats Monday to Friday as %s", (locale, expected) => {
  const formats = createTestFormats({ locale });

  expect(
    formatRepeatDays([1, 2, 3, 4, 5], formats, createTranslator(locale)),
  ).toBe(expected);
});

test.each([
  ["ja", "月・水"],
  ["zh-Hans", "周一、周三"],
  ["de", "Mo, Mi"],
] as const)("%s joins separate days as %s", (locale, expected) => {
  const formats = createTestFormats({ locale });

  expect(formatRepeatDays([1, 3], formats, createTranslator(locale))).toBe(
    expected,
  );
});
