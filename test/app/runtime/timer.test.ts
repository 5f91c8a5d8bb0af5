import { createTimerRun } from "../../fakes/factories";
import type { FakePhone } from "../../fakes/fakePhone";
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
} from "../../support/startApp";

/** The timer ends at 07:01. */
const state = { timerRuns: [createTimerRun()] };

function startTimer(phone: FakePhone, durationSec: number, id = "timer-1") {
  return dispatchEvent(phone, {
    type: "timerStarted",
    draft: { id, durationSec, squatTarget: 3 },
  });
}

test("stores the id of the notification at its end", async () => {
  const phone = await startApp();

  await startTimer(phone, 300);

  const [{ notificationId }] = readStoredValue(phone, "v1:timerRuns");
  expect(phone.scheduler.pending.get(notificationId)).toMatchObject({
    fireAtMs: Date.parse("2027-01-11T07:04Z"),
    payload: { title: "Timer" },
  });
});

test("schedules 20 follow-ups after its end", async () => {
  const phone = await startApp();

  await startTimer(phone, 300);

  expect(listPendingTimes(phone)).toHaveLength(21);
});

test("a 1-second timer rings with the default sound", async () => {
  const phone = await startApp({
    state: { settings: { defaultSoundId: "birdsong" } },
  });

  await startTimer(phone, 1);
  await advanceClock(1000);

  expect(getState(phone)).toMatchObject({
    session: { source: "timer", target: 3 },
    timerRuns: [{ state: "ringing" }],
  });
  expect(phone.sound.playingSoundId).toBe("birdsong");
});

test("a 1-second timer rings on time when scheduling takes longer than it", async () => {
  const phone = await startApp();
  phone.scheduler.latencyMs = 1500;

  await startTimer(phone, 1);
  await advanceClock(2000);

  expect(getState(phone).session?.startedAt).toBe("2027-01-11T06:59:01.000Z");
  expect(phone.sound.playingSoundId).toBe("morning_bells");
});

test.each([
  ["timerPaused", "paused"],
  ["timerCancelled", "cancelled"],
] as const)("%s cancels the notifications", async (type, expectedState) => {
  const phone = await startApp({ state });

  await dispatchEvent(phone, { type });

  expect(listPendingTimes(phone)).toEqual([]);
  expect(getState(phone).timerRuns).toMatchObject([
    { state: expectedState, notificationId: null },
  ]);
});

test("does not drift over 100 pauses", async () => {
  const phone = await startApp({ state });

  for (let index = 0; index < 100; index++) {
    await advanceClock(333);
    await dispatchEvent(phone, { type: "timerPaused" });
    await advanceClock(600);
    await dispatchEvent(phone, { type: "timerResumed" });
  }

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:02:00.000Z");
});

test("+1:00 moves the ring by a minute", async () => {
  const phone = await startApp({ state });

  await dispatchEvent(phone, { type: "timerExtended" });
  await advanceClock(180_000);

  expect(getState(phone).session?.startedAt).toBe("2027-01-11T07:02:00.000Z");
});

test.each(["android", "ios"] as const)(
  "rings on time after a kill on %s",
  async (platform) => {
    const phone = await startApp({ platform, state });

    phone.killApp();
    await advanceClock(120_000);
    await openApp(phone);

    expect(listFiredTimes(phone)).toEqual(["2027-01-11T07:01:00.000Z"]);
    expect(getState(phone).session?.source).toBe("timer");
  },
);

test("keeps its remaining time through a kill while paused", async () => {
  const phone = await startApp({ state });
  await advanceClock(30_500);
  await dispatchEvent(phone, { type: "timerPaused" });
  phone.killApp();
  await advanceClock(3_600_000);
  await openApp(phone);

  await dispatchEvent(phone, { type: "timerResumed" });

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T08:01:00.000Z");
});

describe("the history", () => {
  test("marks a run completed after the squats", async () => {
    const phone = await startApp({ now: "2027-01-11T07:01Z", state });

    await countReps(phone, 5);

    expect(getState(phone).timerRuns).toMatchObject([
      { state: "completed", finishedAt: "2027-01-11T07:01:00.000Z" },
    ]);
  });

  test("marks a run force-stopped after the code", async () => {
    const phone = await startApp({ now: "2027-01-11T07:01Z", state });

    await dispatchEvent(phone, { type: "emergencyCodeAccepted" });

    expect(getState(phone).timerRuns).toMatchObject([
      { state: "forceStopped" },
    ]);
  });

  test("marks a run missed when its follow-ups ended unopened", async () => {
    const phone = await startApp({ now: "2027-01-11T07:12Z", state });

    expect(getState(phone)).toMatchObject({
      session: null,
      missedAlarms: [],
      timerRuns: [{ state: "missed" }],
    });
  });

  test("keeps the latest 50 runs", async () => {
    const phone = await startApp();

    for (let index = 1; index <= 52; index++) {
      await startTimer(phone, 60, `timer-${index}`);
      await dispatchEvent(phone, { type: "timerCancelled" });
    }

    const runs = readStoredValue(phone, "v1:timerRuns");
    expect(runs).toHaveLength(50);
    expect([runs[0].id, runs[49].id]).toEqual(["timer-52", "timer-3"]);
  });
});
