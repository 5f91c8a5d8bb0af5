import {
  getNextAlarmMs,
  hasDuplicate,
  sortByTimeOfDay,
} from "../../../src/core/alarms/alarmQueries";
import { createAlarm, createAlarmDraft } from "../../fakes/factories";

test.each([
  ["the same time and days in any order", { repeatDays: [2, 1] }, true],
  ["another minute", { minute: 1, repeatDays: [1, 2] }, false],
  ["additional days", { repeatDays: [1, 2, 3] }, false],
  ["the alarm's own id", { id: "alarm-1", repeatDays: [1, 2] }, false],
])("hasDuplicate decides for a draft with %s", (_, fields, expected) => {
  const alarms = [createAlarm({ repeatDays: [1, 2] })];
  const draft = createAlarmDraft({ id: "alarm-2", ...fields });

  expect(hasDuplicate(alarms, draft)).toBe(expected);
});

test("sorts by hour, minute and creation time", () => {
  const alarms = [
    createAlarm({ id: "d", hour: 8 }),
    createAlarm({ id: "c", minute: 30 }),
    createAlarm({ id: "b" }),
    createAlarm({ id: "a", createdAt: "2026-01-01T00:00:00.000Z" }),
  ];

  expect(sortByTimeOfDay(alarms).map(({ id }) => id)).toEqual([
    "a",
    "b",
    "c",
    "d",
  ]);
});

test("finds when the earliest enabled alarm rings", () => {
  const alarms = [
    createAlarm({ hour: 5, enabled: false }),
    createAlarm({ hour: 6, nextDate: "2027-01-12" }),
    createAlarm({ hour: 9 }),
  ];

  expect(getNextAlarmMs(alarms, "Europe/Berlin")).toBe(
    Date.parse("2027-01-11T08:00Z"),
  );
});

test("finds no next alarm when all are disabled", () => {
  expect(getNextAlarmMs([createAlarm({ enabled: false })], "UTC")).toBeNull();
});
