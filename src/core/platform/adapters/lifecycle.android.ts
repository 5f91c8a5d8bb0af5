import { AppState } from "react-native";

import type { AppLifecycle } from "../services";
import NativeAlarm from "./specs/NativeAlarmAndroid";

export const lifecycle: AppLifecycle = {
  // A full-screen intent can resume the activity while the lock screen covers it.
  isActive: () =>
    AppState.currentState === "active" && !NativeAlarm.isBehindLockScreen(),
  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener("change", () => listener()),
      // An activity that resumed behind the lock screen only gains focus on unlock.
      AppState.addEventListener("focus", () => listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
