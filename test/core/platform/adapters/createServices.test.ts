import "../support/nativeAlarmMock";

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from "@sayem314/react-native-keep-awake";
import { Linking } from "react-native";
import Sound from "react-native-sound";

import { createServices as createAndroidServices } from "../../../../src/core/platform/adapters/createServices.android";
import { createServices as createIosServices } from "../../../../src/core/platform/adapters/createServices.ios";
import { nativeAlarm } from "../support/nativeAlarmMock";
import { PAYLOAD } from "../support/notificationFixtures";

jest.mock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: (databaseName: string) => ({ databaseName }),
}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("react-native-haptic-feedback", () => ({}));
jest.mock("react-native-localize", () => ({}));
jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);
jest.mock("react-native-sensors", () => ({}));
jest.mock("react-native-sound", () => ({ setCategory: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
});

describe.each([
  ["Android", createAndroidServices, "Alarm"],
  ["iOS", createIosServices, "Playback"],
])("%s", (_platform, createServices, soundCategory) => {
  test("stores data in the database named sunsquat", () => {
    expect(createServices().storage).toEqual({ databaseName: "sunsquat" });
  });

  test("configures the sound player for the platform", () => {
    createServices();

    expect(Sound.setCategory).toHaveBeenCalledWith(
      soundCategory,
      expect.any(Boolean),
    );
  });

  test.each([
    [true, activateKeepAwake],
    [false, deactivateKeepAwake],
  ])("sets keep-awake to %s", (isEnabled, expectedFunction) => {
    createServices().alarmWindow.setKeepAwake(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

describe("Android only", () => {
  test.each([true, false])("sets show-when-locked to %s", (isEnabled) => {
    createAndroidServices().alarmWindow.setShowWhenLocked(isEnabled);

    expect(nativeAlarm.setShowWhenLocked).toHaveBeenCalledWith(isEnabled);
  });

  test.each([
    ["raise", "raiseAlarmVolume"],
    ["restore", "restoreAlarmVolume"],
  ] as const)("alarmVolume.%s calls %s", (method, nativeMethod) => {
    createAndroidServices().alarmVolume[method]();

    expect(nativeAlarm[nativeMethod]).toHaveBeenCalledTimes(1);
  });
});

describe("iOS only", () => {
  test("has no foreground service", async () => {
    expect(
      await createIosServices().foregroundService.start(PAYLOAD, false),
    ).toBe(false);
  });

  test("has no settings besides notifications", async () => {
    expect(await createIosServices().systemSettings.getStatuses()).toEqual([]);
  });

  test("opens the app's page in Settings", async () => {
    await createIosServices().systemSettings.open("notifications");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
