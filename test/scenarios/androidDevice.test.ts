import { HOUR_MS } from "../../src/core/time/units";
import { createAlarm } from "../fakes/factories";
import {
  advanceClock,
  dispatchEvent,
  startApp,
  startRinging,
} from "../support/startApp";

// These tests cover the app's calls. Only a device can confirm the system's part.

const state = { alarms: [createAlarm()] };

test("saves the 07:00 ring for a phone that reboots at 03:00 and is never unlocked", async () => {
  const phone = await startApp({ now: "2027-01-10T22:00Z", state });

  await advanceClock(5 * HOUR_MS);
  phone.killApp();

  expect(phone.scheduler.directBootSchedule[0]).toMatchObject({
    fireAtMs: Date.parse("2027-01-11T07:00Z"),
    soundId: "morning_bells",
  });
});

test("rings at full volume when the alarm volume is 0, and then restores 0", async () => {
  const phone = await startApp({ state });
  phone.alarmVolume.level = 0;

  await advanceClock(60_000);
  expect(phone.alarmVolume.level).toBe(1);

  await dispatchEvent(phone, { type: "ringSilenced" });
  await advanceClock(5000);
  expect(phone.alarmVolume.level).toBe(0);
});

test("raises a volume that is lowered during the ring", async () => {
  const phone = await startRinging();

  phone.alarmVolume.level = 0.1;
  await advanceClock(1000);

  expect(phone.alarmVolume.level).toBe(1);
});

test("sounds from its own player, which the notification shade cannot silence", async () => {
  const phone = await startApp({ state });
  phone.killApp();
  await advanceClock(60_000);

  // Opening the shade stops the sound of every displayed notification.
  phone.scheduler.delivered.clear();
  await advanceClock(10_000);

  expect(phone.sound.playingSoundId).toBe("morning_bells");
});
