import {
  getEpochMs,
  getLocalDate,
  getTimeOfDay,
} from "../../../src/core/time/timeZone";

test("reads local midnight as hour 0 of the new date", () => {
  const epochMs = Date.parse("2027-01-10T15:00Z");

  expect(getLocalDate(epochMs, "Asia/Tokyo")).toBe("2027-01-11");
  expect(getTimeOfDay(epochMs, "Asia/Tokyo")).toEqual({ hour: 0, minute: 0 });
});

test.each([
  ["America/New_York", "2027-03-14", 2, 30, "2027-03-14T07:30Z"],
  ["America/Havana", "2027-03-14", 0, 0, "2027-03-14T05:00Z"],
  ["Australia/Lord_Howe", "2027-10-03", 2, 15, "2027-10-02T15:45Z"],
])(
  "shifts a skipped time by the gap in %s",
  (timeZone, date, hour, minute, expected) => {
    expect(getEpochMs(date, { hour, minute }, timeZone)).toBe(
      Date.parse(expected),
    );
  },
);

test.each([
  ["America/New_York", "2027-11-07", 1, 30, "2027-11-07T05:30Z"],
  ["Australia/Lord_Howe", "2027-04-04", 1, 45, "2027-04-03T14:45Z"],
])(
  "takes the first instance of a repeated time in %s",
  (timeZone, date, hour, minute, expected) => {
    expect(getEpochMs(date, { hour, minute }, timeZone)).toBe(
      Date.parse(expected),
    );
  },
);

test("uses the system's zone when Intl rejects the zone id", () => {
  const systemNoonMs = new Date(2027, 0, 11, 12, 0).getTime();

  expect(getTimeOfDay(systemNoonMs, "GMT+05:30")).toEqual({
    hour: 12,
    minute: 0,
  });
});
