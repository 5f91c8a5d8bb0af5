import { NativeModules } from "react-native";

import type { Spec } from "../../../../src/core/platform/adapters/specs/NativeAlarmAndroid";

/** Replaces the Kotlin module. Import this file before an adapter that uses the module. */
export const nativeAlarm: jest.Mocked<Spec> = {
  createAlarmChannel: jest.fn(),
  saveDirectBootSchedule: jest.fn(),
  setShowWhenLocked: jest.fn(),
  isBehindLockScreen: jest.fn(),
  raiseAlarmVolume: jest.fn(),
  restoreAlarmVolume: jest.fn(),
  startAlarmVibration: jest.fn(),
  stopAlarmVibration: jest.fn(),
  openFullScreenIntentSettings: jest.fn(),
};

NativeModules.AlarmAndroid = nativeAlarm;
