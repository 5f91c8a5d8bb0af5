import {
  createAlarm,
  createAlarms,
  createTimerRun,
  EVERY_DAY,
} from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  listFiredTimes,
  listPendingTimes,
  openApp,
  startApp,
  startRinging,
} from "../../support/startApp";

const platform = "ios";

test("rings for 10 minutes without the app running", async () => {
  const phone = await startApp({
    platform,
    state: { alarms: [createAlarm()] },
  });

  phone.killApp();
  await advanceClock(3_600_000);

  expect(listFiredTimes(phone)).toHaveLength(21);
  expect(listFiredTimes(phone).at(-1)).toBe("2027-01-11T07:10:00.000Z");
  expect(phone.getRuntime()).toBeNull();
});

test("still rings the last of four daily alarms after a week of ignoring them", async () => {
  const phone = await startApp({
    platform,
    state: { alarms: createAlarms(4, { repeatDays: EVERY_DAY }) },
  });

  phone.killApp();
  await advanceClock(8 * 86_400_000);

  expect(listFiredTimes(phone).at(-1)).toBe("2027-01-18T07:03:00.000Z");
});

test("never holds more than 60 requests through a session with 100 alarms", async () => {
  const phone = await startApp({
    platform,
    state: { alarms: createAlarms(100, { repeatDays: EVERY_DAY }) },
  });
  const { pending, schedule } = phone.scheduler;
  const pendingCounts: number[] = [];
  phone.scheduler.schedule = async (...args) => {
    await schedule(...args);
    pendingCounts.push(pending.size);
  };

  await advanceClock(60_000);
  await countReps(phone, 5);

  expect(Math.max(...pendingCounts)).toBe(60);
  expect(listPendingTimes(phone, "alarm:alarm-2:")).toHaveLength(21);
});

test("does not cancel a notification between its fire time and its delivery", async () => {
  const phone = await startApp({
    platform,
    state: { timerRuns: [createTimerRun()] },
    configure: ({ scheduler }) => {
      scheduler.deliveryDelayMs = 700;
    },
  });

  // An app under Control Center is not active, but its timers run.
  phone.sendToBackground();
  await advanceClock(121_000);

  expect([...phone.scheduler.delivered.keys()]).toEqual(["timer:timer-1:0"]);
});

test("keeps the sound playing after the phone is locked", async () => {
  const phone = await startRinging({ platform });

  phone.sendToBackground();
  await advanceClock(60_000);

  expect(phone.sound.playingSoundId).toBe("morning_bells");
});

test("keeps the re-ring series ahead while the locked phone rings", async () => {
  const phone = await startRinging({ platform });

  phone.sendToBackground();
  await advanceClock(15 * 60_000);

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:15:30.000Z");
});

test("returns a timer to its instant after a zone change moved its trigger", async () => {
  const phone = await startApp({
    platform,
    state: { timerRuns: [createTimerRun()] },
  });
  phone.suspendApp(1000);
  phone.setTimeZone("America/New_York");

  await openApp(phone);

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:01:00.000Z");
});

test("lets the follow-ups ring while the app's own sound is muted", async () => {
  const phone = await startRinging({ platform });
  phone.scheduler.firedLog = [];

  phone.sound.isMuted = true;
  await advanceClock(60_000);

  expect(listFiredTimes(phone)).toEqual([
    "2027-01-11T07:00:30.000Z",
    "2027-01-11T07:01:00.000Z",
  ]);
});

test("suppresses the follow-ups again when the sound returns", async () => {
  const phone = await startRinging({ platform });
  phone.scheduler.firedLog = [];
  phone.sound.isMuted = true;
  await advanceClock(10_000);

  phone.sound.isMuted = false;
  await advanceClock(60_000);

  expect(listFiredTimes(phone)).toEqual([]);
});
