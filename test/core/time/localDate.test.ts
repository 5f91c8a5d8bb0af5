import {
  addDays,
  countDaysBetween,
  getWeekday,
  listDatesUntil,
} from "../../../src/core/time/localDate";

test("adds days across a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("counts whole days across a daylight saving transition", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

test("lists dates across the end of a year, oldest first", () => {
  expect(listDatesUntil("2027-01-01", 3)).toEqual([
    "2026-12-30",
    "2026-12-31",
    "2027-01-01",
  ]);
});

test("numbers Sunday as 0", () => {
  expect(getWeekday("2027-01-10")).toBe(0);
});
