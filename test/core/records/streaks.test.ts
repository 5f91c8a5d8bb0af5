import {
  addStreakDate,
  countStreakDays,
} from "../../../src/core/records/streaks";

const STREAK = { firstDate: "2026-12-29", lastDate: "2026-12-31" };

test("extends a streak across the end of a year", () => {
  expect(addStreakDate([STREAK], "2027-01-01")).toEqual([
    { firstDate: "2026-12-29", lastDate: "2027-01-01" },
  ]);
});

test("leaves a streak unchanged for a day that it contains", () => {
  expect(addStreakDate([STREAK], "2026-12-30")).toEqual([STREAK]);
});

test("starts a new streak after a day without reps", () => {
  expect(addStreakDate([STREAK], "2027-01-02")).toEqual([
    STREAK,
    { firstDate: "2027-01-02", lastDate: "2027-01-02" },
  ]);
});

test("joins two streaks when the day between them arrives late", () => {
  const streaks = [STREAK, { firstDate: "2027-01-02", lastDate: "2027-01-03" }];

  expect(addStreakDate(streaks, "2027-01-01")).toEqual([
    { firstDate: "2026-12-29", lastDate: "2027-01-03" },
  ]);
});

test.each([
  ["on its last day", "2026-12-31", 3],
  ["on the following day", "2027-01-01", 3],
  ["after a whole day without reps", "2027-01-02", 0],
  ["after the clock is set back into it", "2026-12-30", 2],
])("counts a streak %s", (_, today, expected) => {
  expect(countStreakDays([STREAK], today)).toBe(expected);
});
