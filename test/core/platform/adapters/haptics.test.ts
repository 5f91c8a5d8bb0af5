import "../support/nativeAlarmMock";

import { Vibration } from "react-native";
import { trigger } from "react-native-haptic-feedback";

import { haptics as androidHaptics } from "../../../../src/core/platform/adapters/haptics.android";
import { haptics as iosHaptics } from "../../../../src/core/platform/adapters/haptics.ios";
import { nativeAlarm } from "../support/nativeAlarmMock";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
});

describe("Android", () => {
  test.each([
    ["rep", [0, 40]],
    ["finish", [0, 60, 80, 60, 80, 300]],
    ["warning", [0, 250, 150, 250]],
  ] as const)("plays the %s cue as the pattern %j", (cueId, pattern) => {
    androidHaptics.playCue(cueId);

    expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
  });

  test("starts the vibration with the alarm usage", () => {
    androidHaptics.startVibration();

    expect(nativeAlarm.startAlarmVibration).toHaveBeenCalledTimes(1);
  });

  test("stops the vibration", () => {
    androidHaptics.stopVibration();

    expect(nativeAlarm.stopAlarmVibration).toHaveBeenCalledTimes(1);
  });
});

describe("iOS", () => {
  test.each([
    ["rep", "impactHeavy"],
    ["finish", "notificationSuccess"],
    ["warning", "notificationError"],
  ] as const)("plays the %s cue as %s", (cueId, feedbackType) => {
    iosHaptics.playCue(cueId);

    expect(trigger).toHaveBeenCalledWith(feedbackType);
  });

  test("repeats the vibration every second", () => {
    iosHaptics.startVibration();

    expect(Vibration.vibrate).toHaveBeenCalledWith([0, 1000], true);
  });

  test("stops the vibration", () => {
    iosHaptics.stopVibration();

    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });
});
