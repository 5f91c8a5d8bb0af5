import { Vibration } from "react-native";
import { trigger } from "react-native-haptic-feedback";

import type { Haptics } from "../services";

const CUE_FEEDBACK_TYPES = {
  rep: "impactHeavy",
  finish: "notificationSuccess",
  // notificationWarning is two taps, like notificationSuccess.
  warning: "notificationError",
} as const;
/** The delay before each vibration, whose length iOS fixes at about 400 ms. */
const ALARM_PATTERN_MS = [0, 1000];

export const haptics: Haptics = {
  playCue: (cueId) => trigger(CUE_FEEDBACK_TYPES[cueId]),
  startVibration: () => Vibration.vibrate(ALARM_PATTERN_MS, true),
  stopVibration: () => Vibration.cancel(),
};
