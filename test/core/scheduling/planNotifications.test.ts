import { planNotifications } from "../../../src/core/scheduling/planNotifications";
import {
  createAlarm,
  createAlarms,
  createAppState,
  createPendingRing,
  createSession,
  createTimerRun,
  EVERY_DAY,
  NOW,
  NOW_MS,
  type StateOverrides,
} from "../../fakes/factories";

function createPlan(state: StateOverrides, limit = 60) {
  return planNotifications(createAppState(state), NOW_MS, "UTC", limit);
}

function listIds(state: StateOverrides, limit?: number) {
  return createPlan(state, limit).map(({ id }) => id);
}

function listDelaysSec(state: StateOverrides) {
  return createPlan(state).map(({ fireAtMs }) => (fireAtMs - NOW_MS) / 1000);
}

test("plans an occurrence with follow-ups every 30 s for 10 minutes", () => {
  expect(listDelaysSec({ alarms: [createAlarm()] })).toEqual([
    60, 90, 120, 150, 180, 210, 240, 270, 300, 330, 360, 390, 420, 450, 480,
    510, 540, 570, 600, 630, 660,
  ]);
});

test("plans nothing for a disabled alarm", () => {
  expect(
    listIds({
      alarms: [createAlarm({ enabled: false, repeatDays: EVERY_DAY })],
    }),
  ).toEqual([]);
});

test("plans only the future follow-ups of a ring that has started", () => {
  const pendingRings = [
    createPendingRing({ dueAt: "2027-01-11T06:50:00.000Z" }),
  ];

  expect(listDelaysSec({ pendingRings })).toEqual([30, 60]);
});

test("starts an active session's series at its idle deadline", () => {
  const session = createSession({
    state: "active",
    idleDeadlineAt: "2027-01-11T06:59:50.000Z",
  });

  expect(listDelaysSec({ session }).slice(0, 3)).toEqual([50, 60, 90]);
});

test("plans nothing for a ring that waits for the open session", () => {
  const ids = listIds({
    session: createSession(),
    pendingRings: [createPendingRing({ dueAt: NOW })],
  });

  expect(ids.filter((id) => !id.startsWith("session:"))).toEqual([]);
});

describe("priority", () => {
  const alarms = [
    createAlarm({ id: "weekly", hour: 8, repeatDays: [1] }),
    createAlarm({ id: "nearest" }),
  ];

  test("is the nearest series, the week's main notifications, other follow-ups, then later days", () => {
    const ids = listIds({ alarms });

    expect(ids[0]).toBe("alarm:nearest:2027-01-11:0");
    expect(ids.slice(20, 24)).toEqual([
      "alarm:nearest:2027-01-11:20",
      "alarm:weekly:2027-01-11:0",
      "alarm:weekly:2027-01-18:0",
      "alarm:weekly:2027-01-11:1",
    ]);
    expect(ids).not.toContain("alarm:weekly:2027-01-25:0");
  });

  test("gives the remaining room to the main notifications of four weeks", () => {
    expect(listIds({ alarms }, 200).slice(-3)).toEqual([
      "alarm:weekly:2027-01-25:0",
      "alarm:weekly:2027-02-01:0",
      "alarm:weekly:2027-02-08:0",
    ]);
  });

  test("puts the open session's series before every alarm", () => {
    expect(listIds({ alarms, session: createSession() }).slice(19, 21)).toEqual(
      ["session:session-1:20", "alarm:nearest:2027-01-11:0"],
    );
  });

  test("keeps the timer's end although 100 alarms ring before it", () => {
    const timerRuns = [createTimerRun({ endsAt: "2027-01-11T23:00:00.000Z" })];

    expect(listIds({ alarms: createAlarms(100), timerRuns })).toContain(
      "timer:timer-1:0",
    );
  });
});
