import {
  createAlarm,
  createAlarmDraft,
  createAlarms,
  EVERY_DAY,
} from "../../fakes/factories";
import {
  advanceClock,
  dispatchEvent,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  readStoredValue,
  startApp,
  startRinging,
} from "../../support/startApp";

const DAILY_STATE = { alarms: [createAlarm({ repeatDays: EVERY_DAY })] };

test("stores the ids of a saved alarm's notifications", async () => {
  const phone = await startApp();

  await dispatchEvent(phone, { type: "alarmSaved", draft: createAlarmDraft() });

  const [{ notificationIds }] = readStoredValue(phone, "v1:alarms");
  expect(notificationIds).toHaveLength(21);
  expect(notificationIds).toEqual([...phone.scheduler.pending.keys()]);
});

test.each([
  { type: "alarmDeleted", alarmId: "alarm-1" },
  { type: "alarmToggled", alarmId: "alarm-1", enabled: false },
] as const)("cancels an alarm's notifications on $type", async (event) => {
  const phone = await startApp({ state: DAILY_STATE });

  await dispatchEvent(phone, event);

  expect(listPendingTimes(phone)).toEqual([]);
  expect(phone.scheduler.directBootSchedule).toEqual([]);
});

test("undoing a delete restores the alarm with its skip and its notifications", async () => {
  const phone = await startApp({
    state: {
      alarms: [
        createAlarm({
          repeatDays: EVERY_DAY,
          skippedDate: "2027-01-11",
          nextDate: "2027-01-12",
        }),
      ],
    },
  });
  const alarm = getState(phone).alarms[0]!;
  await dispatchEvent(phone, { type: "alarmDeleted", alarmId: alarm.id });

  await dispatchEvent(phone, { type: "alarmRestored", alarm });

  expect(getState(phone).alarms).toEqual([alarm]);
  expect(listPendingTimes(phone)[0]).toBe("2027-01-12T07:00:00.000Z");
});

test("schedules an alarm saved just after launch before it recreates the others", async () => {
  const phone = await startApp({
    state: { alarms: [createAlarm({ hour: 9, repeatDays: EVERY_DAY })] },
  });
  phone.killApp();
  phone.scheduler.latencyMs = 50;
  await openApp(phone);

  await dispatchEvent(phone, {
    type: "alarmSaved",
    draft: createAlarmDraft({ id: "alarm-2", hour: 8 }),
  });
  await advanceClock(500);
  phone.killApp();

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T08:00:00.000Z");
});

describe("skip next", () => {
  const skip = {
    type: "alarmSkipToggled",
    alarmId: "alarm-1",
    isSkipped: true,
  } as const;

  test("stays silent at the skipped time, and then clears the skip", async () => {
    const phone = await startApp({ state: DAILY_STATE });

    await dispatchEvent(phone, skip);
    await advanceClock(60_000);

    expect(listFiredTimes(phone)).toEqual([]);
    expect(getState(phone)).toMatchObject({
      session: null,
      missedAlarms: [],
      alarms: [{ enabled: true, skippedDate: null }],
    });
  });

  test("rings the day after without the app running", async () => {
    const phone = await startApp({ platform: "ios", state: DAILY_STATE });

    await dispatchEvent(phone, skip);
    phone.killApp();
    await advanceClock(25 * 3_600_000);

    expect(listFiredTimes(phone)[0]).toBe("2027-01-12T07:00:00.000Z");
  });

  test("can be reversed", async () => {
    const phone = await startApp({ state: DAILY_STATE });
    await dispatchEvent(phone, skip);

    await dispatchEvent(phone, { ...skip, isSkipped: false });

    expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:00:00.000Z");
  });
});

describe("a missed alarm", () => {
  test("starts no session and leaves no notification displayed", async () => {
    const phone = await startApp({ platform: "ios", state: DAILY_STATE });
    phone.killApp();
    await advanceClock(20 * 60_000);

    await openApp(phone);

    expect(getState(phone)).toMatchObject({
      session: null,
      missedAlarms: [{ dueAt: "2027-01-11T07:00:00.000Z" }],
    });
    expect(phone.scheduler.delivered.size).toBe(0);
  });

  test("can be dismissed", async () => {
    const phone = await startApp({
      now: "2027-01-11T09:00Z",
      state: { alarms: createAlarms(2) },
    });

    await dispatchEvent(phone, {
      type: "missedAlarmDismissed",
      alarmId: "alarm-1",
    });

    expect(readStoredValue(phone, "v1:missedAlarms")).toMatchObject([
      { alarmId: "alarm-2" },
    ]);
  });
});

describe("a clock change", () => {
  test("reschedules the alarms when the app becomes active", async () => {
    const phone = await startApp({ platform: "ios", state: DAILY_STATE });
    phone.sendToBackground();
    await advanceClock();
    phone.setClock(Date.parse("2027-01-09T12:00Z"));

    await openApp(phone);

    expect(listPendingTimes(phone)[0]).toBe("2027-01-10T07:00:00.000Z");
  });

  test("does not make follow-ups double the sound of a session", async () => {
    const phone = await startRinging();
    phone.scheduler.firedLog = [];

    phone.setClock(Date.parse("2027-01-11T06:00Z"));
    await advanceClock(120_000);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
    expect(listFiredTimes(phone)).toEqual([]);
  });
});

describe("notification text", () => {
  test.each(["<b>&", "{{count}}", "$t(x)", "$t(common.save)"])(
    "shows the label %s as typed",
    async (label) => {
      const phone = await startRinging({
        state: { alarms: [createAlarm({ label, repeatDays: EVERY_DAY })] },
      });

      const titles = [...phone.scheduler.pending.values()].map(
        ({ payload }) => payload.title,
      );

      expect(new Set(titles)).toEqual(new Set([label]));
      expect(phone.foregroundService.text?.title).toBe(label);
    },
  );

  test("describes each alarm with its own content", async () => {
    const alarms = [
      createAlarm(),
      createAlarm({ id: "alarm-2", squatTarget: 1, soundId: "siren" }),
    ];

    const { scheduler } = await startApp({ state: { alarms } });

    expect(scheduler.pending.get("alarm:alarm-2:2027-01-11:0")).toMatchObject({
      soundId: "siren",
      payload: {
        title: "Alarm",
        body: "Open Sunsquat and do 1 squat to stop it.",
        channelName: "Alarm sound: Siren",
      },
    });
  });

  test("follows a language change at once", async () => {
    const phone = await startApp({ state: DAILY_STATE });

    await dispatchEvent(phone, {
      type: "settingsChanged",
      changes: { language: "ja" },
    });

    const titles = [...phone.scheduler.pending.values()].map(
      ({ payload }) => payload.title,
    );
    expect(new Set(titles)).toEqual(new Set(["アラーム"]));
  });
});
