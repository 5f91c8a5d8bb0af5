import { Linking } from "react-native";

import type { Services } from "../services";
import { appearance } from "./appearance";
import { clock } from "./clock";
import { haptics } from "./haptics.ios";
import { setKeepAwake } from "./keepAwake";
import { lifecycle } from "./lifecycle.ios";
import { locale } from "./localization";
import { createMotionSensor } from "./motionSensor";
import { scheduler } from "./scheduler.ios";
import { createSoundPlayer } from "./soundPlayer";
import { storage } from "./storage";
import { TimeWheel } from "./TimeWheel.ios";

/** An iOS app cannot set the volume, show over the lock screen or run a foreground service. */
export function createServices(): Services {
  return {
    alarmVolume: { raise: () => {}, restore: () => {} },
    alarmWindow: { setShowWhenLocked: () => {}, setKeepAwake },
    appearance,
    clock,
    foregroundService: { start: async () => false, stop: async () => {} },
    haptics,
    lifecycle,
    locale,
    motion: createMotionSensor("ios"),
    scheduler,
    sound: createSoundPlayer("ios"),
    storage,
    systemSettings: {
      getStatuses: async () => [],
      open: () => Linking.openSettings(),
    },
    timePicker: { kind: "wheel", Wheel: TimeWheel },
  };
}
