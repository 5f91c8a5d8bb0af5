import "../support/nativeAlarmMock";

import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from "react-native-notify-kit";

import { scheduler } from "../../../../src/core/platform/adapters/scheduler.android";
import { nativeAlarm } from "../support/nativeAlarmMock";
import {
  DUE_AT_MS,
  PAYLOAD,
  WAKE_UP_PAYLOAD,
} from "../support/notificationFixtures";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const library = jest.mocked(notifee);

function getLastNotification() {
  return library.createTriggerNotification.mock.lastCall?.[0];
}

afterEach(() => {
  jest.clearAllMocks();
});

test("allows 200 pending notifications", () => {
  expect(scheduler.pendingLimit).toBe(200);
});

test("schedules an alarm-clock trigger", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);

  expect(library.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: "alarm:1:0" }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: 1_800_000_000_000,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
});

test("rings full screen on the sound's channel", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);

  expect(getLastNotification()?.android).toMatchObject({
    category: "alarm",
    channelId: "alarm_siren_v1",
    fullScreenAction: { id: "default" },
    lightUpScreen: true,
    smallIcon: "ic_notification",
  });
});

test("renames the sound's channel when channelName changes", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", {
    ...PAYLOAD,
    channelName: "Weckton: Sirene",
  });

  expect(nativeAlarm.createAlarmChannel.mock.calls).toEqual([
    ["alarm_siren_v1", "Alarm sound: Siren", "siren"],
    ["alarm_siren_v1", "Weckton: Sirene", "siren"],
  ]);
});

test("rejects when the channel cannot be created", async () => {
  nativeAlarm.createAlarmChannel.mockRejectedValueOnce(
    new Error("Channel limit"),
  );

  await expect(
    scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD),
  ).rejects.toThrow("Channel limit");
});

test("escapes the displayed text but not the payload", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", {
    ...PAYLOAD,
    body: "1 < 2",
  });

  expect(getLastNotification()).toMatchObject({
    title: "&lt;b&gt;&amp;",
    body: "1 &lt; 2",
    data: { title: "<b>&", body: "1 < 2" },
  });
});

test("uses the system's sound when soundId is null", async () => {
  await scheduler.schedule("check:1", DUE_AT_MS, null, WAKE_UP_PAYLOAD);

  expect(library.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: "default_v1",
      importance: AndroidImportance.HIGH,
      sound: "default",
    }),
  );
  expect(getLastNotification()?.android?.channelId).toBe("default_v1");
});

test("does not open a wake-up check full screen", async () => {
  await scheduler.schedule("check:1", DUE_AT_MS, null, WAKE_UP_PAYLOAD);

  expect(getLastNotification()?.android).not.toHaveProperty("fullScreenAction");
});

test("saves a direct-boot ring that lasts until its last follow-up would end", async () => {
  await scheduler.saveDirectBootSchedule([
    {
      id: "alarm:1:0",
      fireAtMs: DUE_AT_MS,
      soundId: "siren",
      payload: PAYLOAD,
    },
  ]);

  expect(nativeAlarm.saveDirectBootSchedule).toHaveBeenCalledWith([
    {
      startAtMs: 1_800_000_000_000,
      endAtMs: 1_800_000_630_000,
      channelId: "alarm_siren_v1",
      title: "<b>&",
      body: "10 squats",
    },
  ]);
});

test("saves a direct-boot ring of 30 s for a re-ring late in a session", async () => {
  await scheduler.saveDirectBootSchedule([
    {
      id: "session:1:30",
      fireAtMs: 1_800_000_900_000,
      soundId: "siren",
      payload: PAYLOAD,
    },
  ]);

  expect(nativeAlarm.saveDirectBootSchedule).toHaveBeenCalledWith([
    expect.objectContaining({ endAtMs: 1_800_000_930_000 }),
  ]);
});
