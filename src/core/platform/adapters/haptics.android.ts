import { Vibration } from "react-native";

import type { CueId } from "../../../models/sound";
import type { Haptics } from "../services";
import NativeAlarm from "./specs/NativeAlarmAndroid";

/** Alternating pause and vibration durations. */
const CUE_PATTERNS_MS: Record<CueId, number[]> = {
  rep: [0, 40],
  finish: [0, 60, 80, 60, 80, 300],
  warning: [0, 250, 150, 250],
};

export const haptics: Haptics = {
  playCue: (cueId) => Vibration.vibrate(CUE_PATTERNS_MS[cueId]),
  // `Vibration` cannot set the alarm usage, without which Android may ignore a background app.
  startVibration: () => NativeAlarm.startAlarmVibration(),
  stopVibration: () => NativeAlarm.stopAlarmVibration(),
};
