import { getNextOccurrenceMs } from "../../../src/core/time/occurrence";

test.each([
  [
    "a one-off 1 ms ahead",
    [],
    "2027-01-11T06:59:59.999Z",
    "UTC",
    "2027-01-11T07:00Z",
  ],
  [
    "a one-off at exactly its time",
    [],
    "2027-01-11T07:00Z",
    "UTC",
    "2027-01-12T07:00Z",
  ],
  [
    "a weekly alarm at exactly its time",
    [1],
    "2027-01-11T07:00Z",
    "UTC",
    "2027-01-18T07:00Z",
  ],
  [
    "a Sunday alarm at the end of a year",
    [0],
    "2026-12-31T12:00Z",
    "UTC",
    "2027-01-03T07:00Z",
  ],
  [
    "a local Monday that is Sunday in UTC",
    [1],
    "2027-01-10T12:00Z",
    "Pacific/Kiritimati",
    "2027-01-10T17:00Z",
  ],
  [
    "a zone with a 45-minute offset",
    [],
    "2027-01-11T00:00Z",
    "Asia/Kathmandu",
    "2027-01-11T01:15Z",
  ],
])("finds the next 07:00 for %s", (_, repeatDays, now, timeZone, expected) => {
  const alarm = { hour: 7, minute: 0, repeatDays };

  expect(getNextOccurrenceMs(alarm, Date.parse(now), timeZone)).toBe(
    Date.parse(expected),
  );
});

test("finds yesterday's occurrence when a gap shifts it past midnight", () => {
  // On Saturday 2027-03-27, Nuuk's clocks go from 23:00 to 00:00.
  const alarm = { hour: 23, minute: 30, repeatDays: [6] };

  expect(
    getNextOccurrenceMs(alarm, Date.parse("2027-03-28T01:10Z"), "America/Nuuk"),
  ).toBe(Date.parse("2027-03-28T01:30Z"));
});
