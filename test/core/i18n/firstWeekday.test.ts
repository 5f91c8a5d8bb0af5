import { getFirstWeekday } from "../../../src/core/i18n/firstWeekday";

test.each(["US", "JP", "TW", "KR", "MX", "BR", "ID"])(
  "starts the week on Sunday in %s",
  (regionCode) => {
    expect(getFirstWeekday(regionCode)).toBe(0);
  },
);

test.each(["DE", "GB", "FR", "ES", "CN"])(
  "starts the week on Monday in %s",
  (regionCode) => {
    expect(getFirstWeekday(regionCode)).toBe(1);
  },
);

test("starts the week on Friday in MV", () => {
  expect(getFirstWeekday("MV")).toBe(5);
});

test("starts the week on Saturday in EG", () => {
  expect(getFirstWeekday("EG")).toBe(6);
});

test.each(["UN", ""])("defaults to Monday for region '%s'", (regionCode) => {
  expect(getFirstWeekday(regionCode)).toBe(1);
});
