import { reconcileState } from "../../../src/core/state/reconcileState";
import {
  createAlarm,
  createAppState,
  createPendingRing,
  createSession,
  createTimerRun,
  EVERY_DAY,
  NOW_MS,
  type StateOverrides,
} from "../../fakes/factories";

const DAILY_ALARM = createAlarm({ repeatDays: EVERY_DAY });

function reconcileAt(now: string, state: StateOverrides, timeZone = "UTC") {
  return reconcileState(createAppState(state), Date.parse(now), timeZone);
}

test("keeps the reference of every field while nothing is due", () => {
  const state = createAppState({
    alarms: [DAILY_ALARM],
    timerRuns: [createTimerRun()],
    session: createSession(),
  });

  const result = reconcileState(state, NOW_MS, "UTC");

  expect(
    Object.values(result).filter(
      (value) => !Object.values(state).includes(value),
    ),
  ).toEqual([]);
});

describe("a due alarm", () => {
  test("queues a ring and moves to its next day", () => {
    expect(
      reconcileAt("2027-01-11T07:00Z", { alarms: [DAILY_ALARM] }),
    ).toMatchObject({
      pendingRings: [
        { sourceId: "alarm-1", dueAt: "2027-01-11T07:00:00.000Z" },
      ],
      alarms: [{ nextDate: "2027-01-12" }],
    });
  });

  test("stays enabled and due until the last follow-up has sounded", () => {
    expect(
      reconcileAt("2027-01-11T07:10:29.999Z", { alarms: [createAlarm()] }),
    ).toMatchObject({
      pendingRings: [{ sourceId: "alarm-1" }],
      alarms: [{ enabled: true }],
      missedAlarms: [],
    });
  });

  test("is missed when its follow-ups end", () => {
    expect(
      reconcileAt("2027-01-11T07:10:30Z", { alarms: [DAILY_ALARM] }),
    ).toMatchObject({
      pendingRings: [],
      alarms: [{ enabled: true }],
      missedAlarms: [{ alarmId: "alarm-1", dueAt: "2027-01-11T07:00:00.000Z" }],
    });
  });

  test("is disabled after a miss if it is a one-off", () => {
    const result = reconcileAt("2027-01-12T07:00Z", {
      alarms: [createAlarm()],
    });

    expect(result).toMatchObject({
      pendingRings: [],
      alarms: [{ enabled: false }],
    });
  });

  test("rings today and reports yesterday's miss after a year without a launch", () => {
    expect(
      reconcileAt("2028-01-11T07:01Z", { alarms: [DAILY_ALARM] }),
    ).toMatchObject({
      pendingRings: [{ dueAt: "2028-01-11T07:00:00.000Z" }],
      missedAlarms: [{ dueAt: "2028-01-10T07:00:00.000Z" }],
    });
  });

  test("does not expire while it waits for an open session", () => {
    const result = reconcileAt("2027-01-11T09:00Z", {
      alarms: [DAILY_ALARM],
      session: createSession({ sourceId: "alarm-2" }),
    });

    expect(result).toMatchObject({
      pendingRings: [{ sourceId: "alarm-1" }],
      missedAlarms: [],
    });
  });
});

describe("setting the clock back", () => {
  test("does not repeat an occurrence that has fired", () => {
    const { alarms } = reconcileAt("2027-01-11T07:00Z", {
      alarms: [DAILY_ALARM],
    });

    const result = reconcileAt("2027-01-11T06:00Z", { alarms });

    expect(result.alarms).toMatchObject([{ nextDate: "2027-01-12" }]);
  });

  test("restores an occurrence that a wrong clock had passed", () => {
    const { alarms } = reconcileAt("2027-01-11T19:00Z", {
      alarms: [DAILY_ALARM],
    });

    const result = reconcileAt("2027-01-11T06:00Z", { alarms });

    expect(result.alarms).toMatchObject([{ nextDate: "2027-01-11" }]);
  });

  test("keeps the idle deadline within 60 s", () => {
    const session = createSession({
      state: "active",
      idleDeadlineAt: "2027-01-11T07:00:00.000Z",
    });

    const result = reconcileAt("2027-01-11T05:00Z", { session });

    expect(result.session?.idleDeadlineAt).toBe("2027-01-11T05:01:00.000Z");
  });

  test("leaves no session with a start in the future", () => {
    const result = reconcileAt("2027-01-11T05:00Z", {
      session: createSession(),
    });

    expect(result.session?.startedAt).toBe("2027-01-11T05:00:00.000Z");
  });

  test("keeps a timer within its full duration", () => {
    const result = reconcileAt("2027-01-11T05:00Z", {
      timerRuns: [createTimerRun()],
    });

    expect(result.timerRuns).toMatchObject([
      { endsAt: "2027-01-11T05:02:00.000Z" },
    ]);
  });

  test("keeps a due ring due", () => {
    const result = reconcileAt("2027-01-11T05:00Z", {
      pendingRings: [createPendingRing()],
    });

    expect(result.pendingRings).toMatchObject([
      { dueAt: "2027-01-11T05:00:00.000Z" },
    ]);
  });
});

test("does not repeat an occurrence after travel to the west", () => {
  const { alarms } = reconcileAt("2027-01-11T07:00Z", {
    alarms: [DAILY_ALARM],
  });

  const result = reconcileAt(
    "2027-01-11T11:00Z",
    { alarms },
    "America/New_York",
  );

  expect(result.alarms).toMatchObject([{ nextDate: "2027-01-12" }]);
});
