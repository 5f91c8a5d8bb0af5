import { getRemainingMs } from "../../src/core/timer/timerRun";
import { createAlarm, EVERY_DAY } from "../fakes/factories";
import type { FakePhone } from "../fakes/fakePhone";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  readStoredValue,
  startApp,
  startRinging,
} from "../support/startApp";

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  test("a kill at 2 / 5 rings again within 60 s and keeps the count", async () => {
    const phone = await startRinging({ platform });
    await countReps(phone, 2);
    phone.scheduler.firedLog = [];

    phone.killApp();
    await advanceClock(60_000);
    await openApp(phone);

    expect(listFiredTimes(phone)).toEqual(["2027-01-11T07:01:00.000Z"]);
    expect(getState(phone).session).toMatchObject({
      state: "reRinging",
      reps: 2,
      target: 5,
      ringCount: 2,
    });
  });

  test("the last rep at second 59 of the idle timeout completes without another ring", async () => {
    const phone = await startRinging({
      platform,
      state: {
        alarms: [createAlarm({ hasWakeUpCheck: true })],
      },
    });
    await countReps(phone, 4);
    phone.scheduler.firedLog = [];
    phone.scheduler.latencyMs = 50;
    await advanceClock(59_000);

    await dispatchEvent(phone, { type: "repCounted" });
    await advanceClock(5000);

    expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
      { state: "completed", ringCount: 1 },
    ]);
    expect(listPendingTimes(phone, "session:")).toEqual([]);
    expect(listFiredTimes(phone)).toEqual([]);
  });

  test("two overlapping alarms give two sessions with all their reps", async () => {
    const alarms = [
      createAlarm({ squatTarget: 5 }),
      createAlarm({ id: "alarm-2", minute: 1, squatTarget: 10 }),
    ];
    const phone = await startRinging({ platform, state: { alarms } });
    await advanceClock(90_000);

    await countReps(phone, 5);
    await countReps(phone, 10);

    expect(readStoredValue(phone, "v1:dailyStats:2027-01")).toEqual([
      { localDate: "2027-01-11", reps: 15, sessions: 2 },
    ]);
  });

  test("a timer keeps counting while the app is suspended", async () => {
    const phone = await startApp({ platform, now: "2027-01-11T10:00Z" });
    await dispatchEvent(phone, {
      type: "timerStarted",
      draft: { id: "timer-1", durationSec: 1500, squatTarget: 5 },
    });

    phone.suspendApp(10 * 60_000);
    await openApp(phone);
    const remainingMs = getRemainingMs(
      getState(phone).timerRuns[0]!,
      phone.clock.getNowMs(),
    );
    await advanceClock(15 * 60_000);

    expect(remainingMs).toBe(15 * 60_000);
    expect(getState(phone).session?.startedAt).toBe("2027-01-11T10:25:00.000Z");
  });

  test("an alarm stays enabled when the notification permission is revoked", async () => {
    const phone = await startApp({
      platform,
      state: { alarms: [createAlarm()] },
    });
    phone.killApp();

    phone.scheduler.permission = "denied";
    await openApp(phone);

    expect(readStoredValue(phone, "v1:alarms")).toMatchObject([
      { enabled: true },
    ]);
  });
});

test("a relaunch 3 minutes after a force stop resumes the session and recreates every trigger", async () => {
  const phone = await startRinging({
    state: { alarms: [createAlarm({ repeatDays: EVERY_DAY })] },
  });
  const { disarmedIds, pending } = phone.scheduler;
  await countReps(phone, 2);

  phone.forceStopApp();
  await advanceClock(3 * 60_000);
  await openApp(phone);

  expect(getState(phone).session).toMatchObject({
    state: "reRinging",
    reps: 2,
  });
  expect(listPendingTimes(phone, "alarm:")[0]).toBe("2027-01-12T07:00:00.000Z");
  expect([...pending.keys()].filter((id) => disarmedIds.has(id))).toEqual([]);
});

test.each<[string, (phone: FakePhone) => unknown]>([
  ["leaving the app with Back", (phone) => phone.sendToBackground()],
  ["pressing Stop", (phone) => dispatchEvent(phone, { type: "ringSilenced" })],
  [
    "dismissing the notification",
    ({ scheduler }) => {
      scheduler.delivered.clear();
      scheduler.emitForegroundEvent();
    },
  ],
])("%s at 0 / 10 does not end the session", async (_, performAction) => {
  const phone = await startRinging({
    state: { alarms: [createAlarm({ squatTarget: 10 })] },
  });

  await performAction(phone);
  await advanceClock(60_000);

  expect(getState(phone).session).toMatchObject({ reps: 0, target: 10 });
  expect(phone.sound.playingSoundId).toBe("morning_bells");
});
