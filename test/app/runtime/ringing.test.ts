import { endedSessionAtom } from "../../../src/atoms/sessionAtoms";
import {
  createAlarm,
  createAlarms,
  createTimerRun,
} from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getAtomValue,
  getState,
  listPendingTimes,
  openApp,
  readStoredValue,
  startRinging,
} from "../../support/startApp";

test("starts a session when an alarm falls due in the foreground", async () => {
  const phone = await startRinging({
    state: { alarms: [createAlarm({ label: "Work" })] },
  });

  expect(getState(phone).session).toMatchObject({
    state: "ringing",
    label: "Work",
    target: 5,
    ringCount: 1,
  });
});

test("plays the alarm's own sound", async () => {
  const phone = await startRinging({
    state: { alarms: [createAlarm({ soundId: "siren" })] },
  });

  expect(phone.sound.calls).toEqual(["play:siren"]);
});

test("replaces the occurrence's follow-ups with the session's series", async () => {
  const phone = await startRinging();

  expect(listPendingTimes(phone, "alarm:")).toEqual([]);
  expect(listPendingTimes(phone, "session:")).toHaveLength(20);
});

test("fires no follow-up while the app's own sound is audible", async () => {
  const phone = await startRinging();
  phone.scheduler.firedLog = [];

  await advanceClock(20 * 60_000);

  expect(phone.scheduler.firedLog).toEqual([]);
});

test("keeps the re-ring series ahead after 20 minutes of ringing", async () => {
  const phone = await startRinging();

  await advanceClock(20 * 60_000);

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:20:30.000Z");
});

test("stops the sound, the vibration and the service on Stop", async () => {
  const phone = await startRinging();

  await dispatchEvent(phone, { type: "ringSilenced" });

  expect(phone.sound.playingSoundId).toBeNull();
  expect(phone.haptics.isVibrating).toBe(false);
  expect(phone.foregroundService.text).toBeNull();
});

test("stores the session, the daily stat and the total in one write", async () => {
  const phone = await startRinging();
  await countReps(phone, 4);
  phone.storage.writeCount = 0;

  await dispatchEvent(phone, { type: "repCounted" });

  expect(phone.storage.writeCount).toBe(1);
  expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
    { state: "completed", reps: 5 },
  ]);
  expect(readStoredValue(phone, "v1:dailyStats:2027-01")).toEqual([
    { localDate: "2027-01-11", reps: 5, sessions: 1 },
  ]);
  expect(readStoredValue(phone, "v1:settings").totalReps).toBe(5);
});

describe("re-ringing", () => {
  test("starts 60 s after the last rep", async () => {
    const phone = await startRinging();
    await countReps(phone, 1);
    await advanceClock(40_000);
    await countReps(phone, 1);

    await advanceClock(59_999);
    expect(phone.sound.playingSoundId).toBeNull();

    await advanceClock(1);
    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });

  test("is not postponed by silencing the ring a second time", async () => {
    const phone = await startRinging();
    await dispatchEvent(phone, { type: "ringSilenced" });
    await advanceClock(50_000);

    await dispatchEvent(phone, { type: "ringSilenced" });
    await advanceClock(10_000);

    expect(getState(phone).session?.state).toBe("reRinging");
  });

  test("follows more than 60 s in the background, and keeps the count", async () => {
    const phone = await startRinging({ platform: "ios" });
    await countReps(phone, 2);

    phone.suspendApp(61_000);
    await openApp(phone);

    expect(getState(phone).session).toMatchObject({
      state: "reRinging",
      reps: 2,
      ringCount: 2,
    });
  });

  test("schedules new follow-ups", async () => {
    const phone = await startRinging();
    await dispatchEvent(phone, { type: "ringSilenced" });

    await advanceClock(60_000);

    expect(listPendingTimes(phone)).toHaveLength(20);
    expect(listPendingTimes(phone).at(-1)).toBe("2027-01-11T07:11:00.000Z");
  });

  test("has no limit while the app runs", async () => {
    const phone = await startRinging();

    for (let index = 0; index < 30; index++) {
      await dispatchEvent(phone, { type: "ringSilenced" });
      await advanceClock(60_000);
    }

    expect(getState(phone).session).toMatchObject({
      state: "reRinging",
      ringCount: 31,
    });
  });
});

describe("the end of a session", () => {
  test("is published for the summary", async () => {
    const phone = await startRinging();
    await advanceClock(20_000);

    await countReps(phone, 5);

    expect(getAtomValue(phone, endedSessionAtom)).toMatchObject({
      reps: 5,
      startedAt: "2027-01-11T07:00:00.000Z",
      endedAt: "2027-01-11T07:00:20.000Z",
    });
  });

  test("disables a one-off alarm, which stays enabled until then", async () => {
    const phone = await startRinging();

    await countReps(phone, 4);
    expect(getState(phone).alarms).toMatchObject([{ enabled: true }]);

    await countReps(phone, 1);
    expect(getState(phone).alarms).toMatchObject([{ enabled: false }]);
  });

  test("leaves a repeating alarm scheduled for its next day", async () => {
    const phone = await startRinging({
      state: { alarms: [createAlarm({ repeatDays: [1, 3] })] },
    });

    await countReps(phone, 5);

    expect(listPendingTimes(phone)[0]).toBe("2027-01-13T07:00:00.000Z");
  });

  test("comes on a relaunch after 10 minutes, with the reps done", async () => {
    const phone = await startRinging({ platform: "ios" });
    await countReps(phone, 2);
    phone.killApp();
    await advanceClock(10 * 60_000);

    await openApp(phone);

    expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
      { state: "forceStopped", reps: 2 },
    ]);
    expect(getState(phone).session).toBeNull();
    expect(listPendingTimes(phone)).toEqual([]);
  });
});

describe("overlap", () => {
  test("gives a timer its own session, however long it waited", async () => {
    const phone = await startRinging({
      state: { timerRuns: [createTimerRun()] },
    });
    await advanceClock(15 * 60_000);

    await countReps(phone, 5);

    expect(getState(phone).session).toMatchObject({
      source: "timer",
      state: "ringing",
    });
  });

  test("does not let a code that is submitted twice end the queued session", async () => {
    const phone = await startRinging({
      state: { alarms: createAlarms(2, { minute: 0 }) },
    });
    await dispatchEvent(phone, { type: "ringSilenced" });

    await Promise.all([
      dispatchEvent(phone, { type: "emergencyCodeAccepted" }),
      dispatchEvent(phone, { type: "emergencyCodeAccepted" }),
    ]);

    expect(getState(phone).session).toMatchObject({
      sourceId: "alarm-2",
      state: "ringing",
    });
  });
});
