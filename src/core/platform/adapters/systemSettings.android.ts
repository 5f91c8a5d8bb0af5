import { Platform } from "react-native";
import notifee, { AndroidNotificationSetting } from "react-native-notify-kit";

import type { SystemSettingId, SystemSettings } from "../services";
import NativeAlarm from "./specs/NativeAlarmAndroid";

/** The API levels at which the user can change each setting. */
const SETTINGS: { id: SystemSettingId; minApi: number; maxApi: number }[] = [
  // From API 33, USE_EXACT_ALARM is granted at installation and cannot be revoked.
  { id: "exactAlarms", minApi: 31, maxApi: 32 },
  { id: "fullScreen", minApi: 34, maxApi: Infinity },
  { id: "battery", minApi: 23, maxApi: Infinity },
];

export const systemSettings: SystemSettings = {
  async getStatuses() {
    const [{ android }, isBatteryOptimized] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    const isAllowedById: Record<SystemSettingId, boolean> = {
      exactAlarms: android.alarm === AndroidNotificationSetting.ENABLED,
      fullScreen:
        android.fullScreenIntent === AndroidNotificationSetting.ENABLED,
      battery: !isBatteryOptimized,
    };
    const apiLevel = Number(Platform.Version);
    return SETTINGS.filter(
      ({ minApi, maxApi }) => minApi <= apiLevel && apiLevel <= maxApi,
    ).map(({ id }) => ({ id, isAllowed: isAllowedById[id] }));
  },
  open(id) {
    switch (id) {
      case "notifications":
        return notifee.openNotificationSettings();
      case "exactAlarms":
        return notifee.openAlarmPermissionSettings();
      case "fullScreen":
        return NativeAlarm.openFullScreenIntentSettings();
      case "battery":
        return notifee.openBatteryOptimizationSettings();
    }
  },
};
