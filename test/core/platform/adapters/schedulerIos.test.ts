import notifee, { TriggerType } from "react-native-notify-kit";

import { scheduler } from "../../../../src/core/platform/adapters/scheduler.ios";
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

test("allows 60 pending notifications", () => {
  expect(scheduler.pendingLimit).toBe(60);
});

test("schedules a time-sensitive notification with the bundled sound", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);

  expect(getLastNotification()).toMatchObject({
    id: "alarm:1:0",
    data: { group: "alarm:1", dueAtMs: "1800000000000" },
    ios: {
      interruptionLevel: "timeSensitive",
      sound: "siren.caf",
      threadId: "alarm:1",
    },
  });
});

test("does not escape the title", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);

  expect(getLastNotification()?.title).toBe("<b>&");
});

test("uses the system's sound when soundId is null", async () => {
  await scheduler.schedule("check:1", DUE_AT_MS, null, WAKE_UP_PAYLOAD);

  expect(getLastNotification()?.ios?.sound).toBe("default");
});

test("rounds fireAtMs up to a whole second", async () => {
  await scheduler.schedule("timer:1:0", 1_800_000_000_001, "siren", PAYLOAD);

  expect(library.createTriggerNotification.mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_800_000_001_000,
  });
});

test("does not present a ring's main notification in the foreground", async () => {
  await scheduler.schedule("alarm:1:0", DUE_AT_MS, "siren", PAYLOAD);

  expect(getLastNotification()?.ios?.foregroundPresentationOptions).toEqual({
    alert: false,
    badge: false,
    banner: false,
    list: false,
    sound: false,
  });
});

test.each([
  ["follow-up", 1_800_000_030_000, PAYLOAD],
  ["wake-up check", 1_799_999_940_000, WAKE_UP_PAYLOAD],
])("presents a %s in the foreground", async (_name, fireAtMs, payload) => {
  await scheduler.schedule("alarm:1:1", fireAtMs, null, payload);

  expect(
    getLastNotification()?.ios?.foregroundPresentationOptions,
  ).toMatchObject({ banner: true, list: true, sound: true });
});
