import {
  createAlarm,
  createCompletedSession,
  createSession,
  createTimerRun,
  NOW,
} from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listPendingTimes,
  readStoredValue,
  startApp,
  startRinging,
} from "../../support/startApp";

test("counts no reps while the session is open", async () => {
  const phone = await startRinging();

  await countReps(phone, 4);

  expect(getState(phone).settings.totalReps).toBe(0);
});

test("counts the reps done before an emergency stop", async () => {
  const phone = await startRinging();
  await countReps(phone, 2);

  await dispatchEvent(phone, { type: "emergencyCodeAccepted" });

  expect(getState(phone).settings.totalReps).toBe(2);
});

test("counts a session that crosses midnight on the local day of its start", async () => {
  const phone = await startRinging({
    now: "2027-02-01T04:58Z",
    timeZone: "America/New_York",
    state: {
      alarms: [createAlarm({ hour: 23, minute: 59, nextDate: "2027-01-31" })],
    },
  });
  await advanceClock(90_000);

  await countReps(phone, 5);

  expect(readStoredValue(phone, "v1:dailyStats:2027-01")).toEqual([
    { localDate: "2027-01-31", reps: 5, sessions: 1 },
  ]);
});

test("extends the total, the best day and the streak", async () => {
  const phone = await startRinging({
    history: [
      createCompletedSession("2027-01-10T07:00:00.000Z", 8),
      createCompletedSession("2027-01-11T05:00:00.000Z", 4),
    ],
  });

  await countReps(phone, 5);

  expect(getState(phone)).toMatchObject({
    settings: { totalReps: 17 },
    recordSummary: {
      bestDayReps: 9,
      streaks: [{ firstDate: "2027-01-10", lastDate: "2027-01-11" }],
    },
  });
});

test("reads no other month from launch to the end of a session", async () => {
  const phone = await startApp({
    state: { session: createSession() },
    history: [createCompletedSession("2026-12-31T07:00:00.000Z", 8)],
    configure: ({ storage }) => jest.spyOn(storage, "getMany"),
  });

  await countReps(phone, 5);

  const keys = jest.mocked(phone.storage.getMany).mock.calls.flat(2);
  expect(keys.filter((key) => /\d{4}-\d{2}$/.test(key))).toEqual([
    "v1:sessions:2027-01",
    "v1:dailyStats:2027-01",
  ]);
});

describe("clearing the history", () => {
  const setup = {
    history: [createCompletedSession("2026-12-31T07:00:00.000Z", 8)],
    state: {
      alarms: [createAlarm()],
      settings: { sensitivity: 5 },
      timerRuns: [
        createTimerRun(),
        createTimerRun({ id: "timer-0", state: "cancelled", finishedAt: NOW }),
      ],
    },
  };

  test("removes the sessions, the daily stats and the totals", async () => {
    const phone = await startApp(setup);

    await dispatchEvent(phone, { type: "historyCleared" });

    expect(readStoredValue(phone, "v1:sessions:2026-12")).toEqual([]);
    expect(readStoredValue(phone, "v1:dailyStats:2026-12")).toEqual([]);
    expect(readStoredValue(phone, "v1:settings").totalReps).toBe(0);
    expect(readStoredValue(phone, "v1:recordSummary")).toEqual({
      bestDayReps: 0,
      streaks: [],
    });
  });

  test("keeps the alarms, the settings and only the running timer", async () => {
    const phone = await startApp(setup);

    await dispatchEvent(phone, { type: "historyCleared" });

    expect(getState(phone)).toMatchObject({
      alarms: [{ enabled: true }],
      settings: { sensitivity: 5 },
      timerRuns: [{ state: "running" }],
    });
    expect(listPendingTimes(phone)).toHaveLength(42);
  });
});
