import {
  type AlarmEvent,
  reduceAlarms,
} from "../../../src/core/alarms/reduceAlarms";
import type { Alarm, AlarmDraft } from "../../../src/models/alarm";
import {
  createAlarm,
  createAlarmDraft,
  createAlarms,
  EVERY_DAY,
  NOW_MS,
} from "../../fakes/factories";

const SKIPPED_ALARM = createAlarm({
  repeatDays: EVERY_DAY,
  skippedDate: "2027-01-11",
  nextDate: "2027-01-12",
});
const SKIP: AlarmEvent = {
  type: "alarmSkipToggled",
  alarmId: "alarm-1",
  isSkipped: true,
};

function applyEvent(alarms: Alarm[], event: AlarmEvent) {
  return reduceAlarms(alarms, event, NOW_MS, "UTC");
}

function saveDraft(alarms: Alarm[], fields: Partial<AlarmDraft> = {}) {
  return applyEvent(alarms, {
    type: "alarmSaved",
    draft: createAlarmDraft(fields),
  });
}

describe("saving", () => {
  test("adds an enabled alarm for today while its time is ahead", () => {
    expect(saveDraft([])).toMatchObject([
      {
        enabled: true,
        nextDate: "2027-01-11",
        createdAt: "2027-01-11T06:59:00.000Z",
      },
    ]);
  });

  test("sets an alarm at the current minute for tomorrow", () => {
    expect(saveDraft([], { hour: 6, minute: 59 })).toMatchObject([
      { nextDate: "2027-01-12" },
    ]);
  });

  test("replaces and enables the alarm with the same id", () => {
    const alarms = [createAlarm({ enabled: false })];

    expect(saveDraft(alarms, { squatTarget: 20 })).toMatchObject([
      { enabled: true, squatTarget: 20 },
    ]);
  });

  test("treats a label of only spaces as missing", () => {
    expect(saveDraft([], { label: " \u3000" })).toMatchObject([{ label: "" }]);
  });

  test("accepts a duplicate of another alarm", () => {
    expect(saveDraft([createAlarm()], { id: "alarm-2" })).toHaveLength(2);
  });

  test("keeps a skip when the schedule is unchanged", () => {
    const result = saveDraft([SKIPPED_ALARM], {
      repeatDays: EVERY_DAY,
      label: "Work",
    });

    expect(result).toMatchObject([
      { skippedDate: "2027-01-11", nextDate: "2027-01-12" },
    ]);
  });

  test("drops a skip when the time changes", () => {
    const result = saveDraft([SKIPPED_ALARM], {
      repeatDays: EVERY_DAY,
      hour: 8,
    });

    expect(result).toMatchObject([
      { skippedDate: null, nextDate: "2027-01-11" },
    ]);
  });

  test("rings again today when an alarm that has fired moves to a later time", () => {
    const alarm = createAlarm({
      hour: 6,
      repeatDays: EVERY_DAY,
      firedDates: ["2027-01-11"],
      nextDate: "2027-01-12",
    });

    const result = saveDraft([alarm], { hour: 8, repeatDays: EVERY_DAY });

    expect(result).toMatchObject([{ nextDate: "2027-01-11" }]);
  });

  test.each([
    ["hour", 24],
    ["minute", -1],
    ["label", "x".repeat(31)],
    ["repeatDays", [7]],
    ["squatTarget", 0],
    ["squatTarget", 101],
    ["soundId", ""],
  ])("rejects %s %j", (field, value) => {
    expect(() => saveDraft([], { [field]: value })).toThrow(field);
  });

  test("rejects the 101st alarm", () => {
    expect(() => saveDraft(createAlarms(100), { id: "alarm-101" })).toThrow(
      "The alarm count must be at most 100, received 101",
    );
  });

  test("accepts an edit when there are 100 alarms", () => {
    expect(saveDraft(createAlarms(100))).toHaveLength(100);
  });
});

test("switching an alarm off clears its next date and its skip", () => {
  const result = applyEvent([SKIPPED_ALARM], {
    type: "alarmToggled",
    alarmId: "alarm-1",
    enabled: false,
  });

  expect(result).toMatchObject([
    { enabled: false, nextDate: null, skippedDate: null },
  ]);
});

test("skipping a weekly alarm moves it to the following week", () => {
  expect(applyEvent([createAlarm({ repeatDays: [1] })], SKIP)).toMatchObject([
    { enabled: true, skippedDate: "2027-01-11", nextDate: "2027-01-18" },
  ]);
});

test("skipping twice skips one occurrence", () => {
  expect(applyEvent([SKIPPED_ALARM], SKIP)).toEqual([SKIPPED_ALARM]);
});

test("a one-off alarm cannot be skipped", () => {
  expect(applyEvent([createAlarm()], SKIP)).toMatchObject([
    { skippedDate: null, nextDate: "2027-01-11" },
  ]);
});

test("restoring an alarm whose time has passed sets it for its next time", () => {
  const alarm = createAlarm({ hour: 6, minute: 58 });

  expect(applyEvent([], { type: "alarmRestored", alarm })).toMatchObject([
    { nextDate: "2027-01-12" },
  ]);
});
