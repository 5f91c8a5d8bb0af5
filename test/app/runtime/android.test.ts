import { endedSessionAtom } from "../../../src/atoms/sessionAtoms";
import { createAlarm, EVERY_DAY } from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  setUpPhone,
  startApp,
  startRinging,
} from "../../support/startApp";

/** Schedules `alarms` and kills the app at 06:59. */
async function setUpKilledApp(alarms = [createAlarm()]) {
  const phone = await startApp({ state: { alarms } });
  phone.killApp();
  return phone;
}

describe("an alarm that falls due while the app is killed", () => {
  test("sounds and vibrates from the foreground service", async () => {
    const phone = await setUpKilledApp([createAlarm({ label: "Work" })]);

    await advanceClock(60_000);

    expect(phone.foregroundService.text?.title).toBe("Work");
    expect(phone.sound.playingSoundId).toBe("morning_bells");
    expect(phone.haptics.isVibrating).toBe(true);
  });

  test("starts its session only when the app opens", async () => {
    const phone = await setUpKilledApp();
    await advanceClock(180_000);
    expect(getState(phone).session).toBeNull();

    await openApp(phone);

    expect(getState(phone).session).toMatchObject({
      state: "ringing",
      startedAt: "2027-01-11T07:02:00.000Z",
    });
  });

  test("continues the same sound when the app opens", async () => {
    const phone = await setUpKilledApp();
    await advanceClock(90_000);
    phone.sound.calls = [];

    await openApp(phone);

    expect(phone.sound.calls).toEqual([]);
  });

  test("releases everything when it is missed", async () => {
    const phone = await setUpKilledApp();

    await advanceClock(12 * 60_000);

    expect(phone).toMatchObject({
      sound: { playingSoundId: null },
      haptics: { isVibrating: false },
      foregroundService: { text: null },
      alarmVolume: { level: 0.5 },
      alarmWindow: { showsWhenLocked: false },
    });
  });

  test("sounds again within 30 s if the system kills the service", async () => {
    const phone = await setUpKilledApp();
    await advanceClock(120_000);

    phone.killApp();
    await advanceClock(30_000);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });

  test("shows the next alarm's label when that one takes over the sound", async () => {
    const phone = await setUpKilledApp([
      createAlarm({ label: "First" }),
      createAlarm({ id: "alarm-2", minute: 5, label: "Second" }),
    ]);

    await advanceClock(12 * 60_000);

    expect(phone.foregroundService.text?.title).toBe("Second");
  });
});

describe("one sound at a time", () => {
  test("dismisses the notification before the app's sound starts", async () => {
    const phone = await setUpKilledApp();
    phone.scheduler.latencyMs = 100;
    const deliveredCounts: number[] = [];
    jest.spyOn(phone.sound, "play").mockImplementation(async () => {
      deliveredCounts.push(phone.scheduler.delivered.size);
    });

    await advanceClock(61_000);

    expect(deliveredCounts).toEqual([0]);
  });

  test("fires no follow-up while the service plays", async () => {
    const phone = await setUpKilledApp([
      createAlarm({ repeatDays: EVERY_DAY }),
    ]);
    // At this latency, recreating 200 notifications on launch outlasts a follow-up interval.
    phone.scheduler.latencyMs = 200;

    await advanceClock(5 * 60_000);

    expect(listFiredTimes(phone)).toEqual(["2027-01-11T07:00:00.000Z"]);
  });

  test("dismisses a late notification without waiting for the scheduling of the session", async () => {
    const phone = await startApp({
      state: { alarms: [createAlarm()] },
      configure: ({ scheduler }) => {
        scheduler.deliveryDelayMs = 500;
      },
    });
    phone.scheduler.latencyMs = 100;

    await advanceClock(61_000);

    expect(listFiredTimes(phone)).toEqual(["2027-01-11T07:00:00.000Z"]);
    expect(phone.scheduler.delivered.size).toBe(0);
  });
});

describe("a refused foreground service", () => {
  test("leaves the ringing to the notifications", async () => {
    const phone = await setUpKilledApp();
    phone.foregroundService.isRefused = true;

    await advanceClock(120_000);

    expect(phone.scheduler.delivered.size).toBe(3);
    expect(phone.sound.playingSoundId).toBeNull();
  });

  test("is requested again at the next follow-up", async () => {
    const phone = await setUpKilledApp();
    phone.foregroundService.isRefused = true;
    await advanceClock(60_000);

    phone.foregroundService.isRefused = false;
    await advanceClock(30_000);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });

  test("does not prevent the sound once the app is open", async () => {
    const phone = await setUpKilledApp();
    phone.foregroundService.isRefused = true;
    await advanceClock(70_000);

    await openApp(phone);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
    expect(phone.scheduler.delivered.size).toBe(0);
  });
});

test("restores a volume that a killed process left raised", async () => {
  const phone = await startRinging();
  phone.forceStopApp();
  await advanceClock(3_600_000);

  await openApp(phone);

  expect(phone.alarmVolume.level).toBe(0.5);
});

test("a headless task lasts until all four weeks are scheduled, even if the state changes meanwhile", async () => {
  const phone = setUpPhone({
    state: { alarms: [createAlarm({ hour: 9, repeatDays: EVERY_DAY })] },
  });
  phone.scheduler.latencyMs = 50;
  phone.reboot();
  const task = phone
    .getRuntime()!
    .reconcile()
    .then(() => listPendingTimes(phone));
  await advanceClock(1000);

  await dispatchEvent(phone, { type: "quarantineNoticeDismissed" });
  await advanceClock(30_000);

  expect((await task).at(-1)).toBe("2027-02-08T09:00:00.000Z");
});

describe("the window", () => {
  test("shows over the lock screen from the ring's due time", async () => {
    const phone = await startApp({ state: { alarms: [createAlarm()] } });
    phone.sendToBackground();

    await advanceClock(59_999);
    expect(phone.alarmWindow.showsWhenLocked).toBe(false);

    await advanceClock(1);
    expect(phone.alarmWindow.showsWhenLocked).toBe(true);
  });

  test("shows over the lock screen until the summary closes", async () => {
    const phone = await startRinging();
    await countReps(phone, 5);
    expect(phone.alarmWindow.showsWhenLocked).toBe(true);

    phone.getRuntime()!.store.set(endedSessionAtom, null);

    expect(phone.alarmWindow.showsWhenLocked).toBe(false);
  });

  test("returns behind the lock screen when the phone is locked on the summary", async () => {
    const phone = await startRinging();
    await countReps(phone, 5);

    phone.sendToBackground();
    await advanceClock();

    expect(phone.alarmWindow.showsWhenLocked).toBe(false);
  });

  test("stays awake until the last rep", async () => {
    const phone = await startRinging();

    await countReps(phone, 4);
    expect(phone.alarmWindow.keepsAwake).toBe(true);

    await countReps(phone, 1);
    expect(phone.alarmWindow.keepsAwake).toBe(false);
  });

  test("stays awake in a session that a headless launch resumed", async () => {
    const phone = await startRinging();
    phone.killApp();
    await advanceClock(30_000);

    await openApp(phone);

    expect(phone.alarmWindow.keepsAwake).toBe(true);
  });
});
