import { readDailyStats } from "../../../src/core/storage/history";
import {
  createAlarm,
  createAlarms,
  createCompletedSession,
  createTimerRun,
  NOW_MS,
  WEEKDAYS,
} from "../../fakes/factories";
import type { FakePhone } from "../../fakes/fakePhone";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listPendingTimes,
  openApp,
  readStoredValue,
  startApp,
  startRinging,
} from "../../support/startApp";

const CORRUPT_TEXT = '[{"id":"al';
const history = [
  createCompletedSession("2026-12-31T07:00:00.000Z", 20),
  createCompletedSession("2027-01-01T07:00:00.000Z", 8),
];

function killAndCorrupt(phone: FakePhone, key: string, text = CORRUPT_TEXT) {
  phone.killApp();
  phone.storage.entries[key] = text;
}

test.each([
  "v1:settings",
  "v1:alarms",
  "v1:timerRuns",
  "v1:session",
  "v1:pendingRings",
  "v1:missedAlarms",
  "v1:recordSummary",
  "v1:hasQuarantineNotice",
])("quarantines and reports a corrupt %s, and cancels nothing", async (key) => {
  const phone = await startApp({
    state: { alarms: [createAlarm()], timerRuns: [createTimerRun()] },
  });
  killAndCorrupt(phone, key);

  await openApp(phone);

  expect(phone.storage.entries[`quarantine:${key}:${NOW_MS}`]).toBe(
    CORRUPT_TEXT,
  );
  expect(readStoredValue(phone, "v1:hasQuarantineNotice")).toBe(true);
  expect(listPendingTimes(phone)).toHaveLength(42);
});

test("does not report a record again after the notice is dismissed", async () => {
  const phone = await startApp();
  killAndCorrupt(phone, "v1:alarms");
  await openApp(phone);

  await dispatchEvent(phone, { type: "quarantineNoticeDismissed" });
  phone.killApp();
  await openApp(phone);

  expect(getState(phone).hasQuarantineNotice).toBe(false);
});

describe("corrupt alarms", () => {
  test("are restored from their notifications", async () => {
    const phone = await startApp({
      state: {
        alarms: createAlarms(2, { label: "Work", repeatDays: WEEKDAYS }),
      },
    });
    const { alarms } = getState(phone);
    killAndCorrupt(phone, "v1:alarms");

    await openApp(phone);

    expect(readStoredValue(phone, "v1:alarms")).toEqual(alarms);
  });

  test("do not affect the valid alarms of the same record", async () => {
    const alarm = createAlarm({ enabled: false });
    const phone = await startApp();
    killAndCorrupt(
      phone,
      "v1:alarms",
      JSON.stringify([{ ...alarm, id: "alarm-2", hour: 99 }, alarm]),
    );

    await openApp(phone);

    expect(getState(phone).alarms).toEqual([alarm]);
  });

  test("do not ring twice when they are restored during a ring", async () => {
    const phone = await startApp({ state: { alarms: [createAlarm()] } });
    phone.sendToBackground();
    await advanceClock(70_000);
    killAndCorrupt(phone, "v1:alarms");
    await openApp(phone);

    await countReps(phone, 5);

    expect(getState(phone)).toMatchObject({
      session: null,
      settings: { totalReps: 5 },
    });
  });
});

test("keeps ringing when the record of a due ring is corrupt", async () => {
  const phone = await startApp({ state: { alarms: [createAlarm()] } });
  phone.sendToBackground();
  await advanceClock(70_000);
  killAndCorrupt(phone, "v1:pendingRings");

  await advanceClock(30_000);

  expect(phone.sound.playingSoundId).toBe("morning_bells");
});

describe("a corrupt session", () => {
  test("starts again", async () => {
    const phone = await startRinging();
    killAndCorrupt(phone, "v1:session");

    await openApp(phone);

    expect(getState(phone).session).toMatchObject({
      sourceId: "alarm-1",
      state: "ringing",
      target: 5,
    });
  });

  test("survives a second kill after a headless launch restored it", async () => {
    const phone = await startRinging();
    killAndCorrupt(phone, "v1:session");
    await advanceClock(30_000);

    phone.killApp();
    await advanceClock(30_000);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });
});

test.each(["v1:settings", "v1:recordSummary"])(
  "rebuilds the totals from the daily stats when %s is corrupt",
  async (key) => {
    const phone = await startApp({ history });
    killAndCorrupt(phone, key);

    await openApp(phone);

    expect(getState(phone)).toMatchObject({
      settings: { totalReps: 28 },
      recordSummary: {
        bestDayReps: 20,
        streaks: [{ firstDate: "2026-12-31", lastDate: "2027-01-01" }],
      },
    });
  },
);

test("rebuilds corrupt daily stats from the month's sessions when they are read", async () => {
  const phone = await startApp({ history });
  phone.storage.entries["v1:dailyStats:2027-01"] = CORRUPT_TEXT;

  const stats = await phone
    .getRuntime()!
    .readRecords((store) => readDailyStats(store, "2027-01"));

  expect(stats).toEqual([{ localDate: "2027-01-01", reps: 8, sessions: 1 }]);
  expect(readStoredValue(phone, "v1:dailyStats:2027-01")).toEqual(stats);
});

test("records a session in a month whose sessions are corrupt, and keeps the total", async () => {
  const phone = await startRinging({ history });
  phone.storage.entries["v1:sessions:2027-01"] = CORRUPT_TEXT;

  await countReps(phone, 5);

  expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
    { reps: 5 },
  ]);
  expect(Object.values(phone.storage.entries)).toContain(CORRUPT_TEXT);
  expect(getState(phone).settings.totalReps).toBe(33);
});
