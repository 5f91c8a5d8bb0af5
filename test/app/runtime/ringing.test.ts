import { createAlarm } from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listPendingTimes,
  readStoredValue,
  startApp,
} from "../../support/startApp";

async function startRinging(alarm = createAlarm()) {
  const phone = await startApp({ state: { alarms: [alarm] } });
  await advanceClock(60_000);
  return phone;
}

test("starts a session when an alarm falls due in the foreground", async () => {
  const phone = await startRinging(createAlarm({ label: "Work" }));

  expect(getState(phone).session).toMatchObject({
    state: "ringing",
    label: "Work",
    target: 5,
    ringCount: 1,
  });
});

test("plays the alarm's own sound", async () => {
  const phone = await startRinging(createAlarm({ soundId: "siren" }));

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
