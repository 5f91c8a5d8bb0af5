import type { NotificationText } from "../../src/core/platform/notifications";
import type { SystemSettingId } from "../../src/core/platform/services";
import type { CueId } from "../../src/models/sound";
import type { PlatformName } from "./fakeScheduler";

export function createFakeHaptics() {
  const haptics = {
    cues: [] as CueId[],
    isVibrating: false,
    playCue(cueId: CueId): void {
      haptics.cues.push(cueId);
    },
    startVibration(): void {
      haptics.isVibrating = true;
    },
    stopVibration(): void {
      haptics.isVibrating = false;
    },
  };
  return haptics;
}

export function createFakeAlarmVolume() {
  let savedLevel: number | null = null;
  const volume = {
    /** From 0 to 1. */
    level: 0.5,
    raise(): void {
      savedLevel ??= volume.level;
      volume.level = 1;
    },
    restore(): void {
      volume.level = savedLevel ?? volume.level;
      savedLevel = null;
    },
  };
  return volume;
}

export function createFakeForegroundService(platform: PlatformName) {
  const service = {
    isRefused: platform === "ios",
    /** The notification of the running service, or null. */
    text: null as NotificationText | null,
    async start(text: NotificationText): Promise<boolean> {
      service.text = service.isRefused ? null : text;
      return !service.isRefused;
    },
    async stop(): Promise<void> {
      service.text = null;
    },
  };
  return service;
}

/** `setKeepAwake(true)` needs an activity, so it has no effect unless `isAppActive`. */
export function createFakeAlarmWindow(isAppActive = () => true) {
  const alarmWindow = {
    showsWhenLocked: false,
    keepsAwake: false,
    setShowWhenLocked(isEnabled: boolean): void {
      alarmWindow.showsWhenLocked = isEnabled;
    },
    setKeepAwake(isEnabled: boolean): void {
      alarmWindow.keepsAwake = isEnabled && isAppActive();
    },
  };
  return alarmWindow;
}

export function createFakeSystemSettings(platform: PlatformName) {
  const settingIds: SystemSettingId[] =
    platform === "android" ? ["exactAlarms", "fullScreen", "battery"] : [];
  const deniedIds = new Set<SystemSettingId>();
  const openedPages: string[] = [];
  return {
    deniedIds,
    openedPages,
    getStatuses: async () =>
      settingIds.map((id) => ({ id, isAllowed: !deniedIds.has(id) })),
    async open(id: string): Promise<void> {
      openedPages.push(id);
    },
  };
}

export function createFakeAppearance() {
  const appearance = {
    theme: "system",
    setTheme(theme: string): void {
      appearance.theme = theme;
    },
  };
  return appearance;
}
