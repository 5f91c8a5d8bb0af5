import type { Services } from "../services";
import { appearance } from "./appearance";
import { clock } from "./clock";
import { createForegroundService } from "./foregroundService.android";
import { haptics } from "./haptics.android";
import { setKeepAwake } from "./keepAwake";
import { lifecycle } from "./lifecycle.android";
import { locale } from "./localization";
import { createMotionSensor } from "./motionSensor";
import { scheduler } from "./scheduler.android";
import { createSoundPlayer } from "./soundPlayer";
import NativeAlarm from "./specs/NativeAlarmAndroid";
import { storage } from "./storage";
import { systemSettings } from "./systemSettings.android";
import { timePicker } from "./timePicker.android";

export function createServices(): Services {
  return {
    alarmVolume: {
      raise: () => NativeAlarm.raiseAlarmVolume(),
      restore: () => NativeAlarm.restoreAlarmVolume(),
    },
    alarmWindow: {
      setShowWhenLocked: (isEnabled) =>
        NativeAlarm.setShowWhenLocked(isEnabled),
      setKeepAwake,
    },
    appearance,
    clock,
    foregroundService: createForegroundService(),
    haptics,
    lifecycle,
    locale,
    motion: createMotionSensor("android"),
    scheduler,
    sound: createSoundPlayer("android"),
    storage,
    systemSettings,
    timePicker,
  };
}
