import type { Settings } from "../../models/settings";
import type { CueId } from "../../models/sound";
import type { MotionSensor } from "./motion";
import type { NotificationScheduler, NotificationText } from "./notifications";
import type { TimePicker } from "./timePicker";

export interface SoundPlayer {
  /**
   * Loops a bundled sound, replacing the current one. Resolves when playback
   * starts or the load is superseded, and rejects when the file fails to load.
   * It may never settle, so callers apply a timeout.
   */
  play(soundId: string): Promise<void>;
  /**
   * Resolves to whether the looping sound can be heard. The system may have
   * paused it, in which case it is restarted, or the iOS volume may be too low.
   */
  ensureAudible(): Promise<boolean>;
  /** Stops the looping sound and discards a load in progress. Cues continue. */
  stop(): void;
  /** Plays a short feedback sound once. A failure is ignored. */
  playCue(cueId: CueId): void;
}

export interface Haptics {
  playCue(cueId: CueId): void;
  /** Repeats the alarm vibration until `stopVibration`. */
  startVibration(): void;
  stopVibration(): void;
}

/** Android's alarm stream. iOS does not let an app set a volume. */
export interface AlarmVolume {
  /** Sets the maximum volume. The first call persists the user's own level. */
  raise(): void;
  /** Restores the persisted level, if there is one, even in a later process. */
  restore(): void;
}

/** Android's foreground service, which lets the app play sound in the background. */
export interface ForegroundService {
  /**
   * Resolves to true once the service runs, and to false if the system refuses
   * it or the platform has none. Always settles, and never rejects. Its silent
   * notification opens the app full screen unless `isAppActive`.
   */
  start(text: NotificationText, isAppActive: boolean): Promise<boolean>;
  /** Also cancels a start in progress. Calls take effect in order. Never rejects. */
  stop(): Promise<void>;
}

export interface AlarmWindow {
  /** Android: turns the screen on and shows the app over the lock screen. */
  setShowWhenLocked(isEnabled: boolean): void;
  setKeepAwake(isEnabled: boolean): void;
}

/** Android settings that affect ringing, besides the notification permission. */
export type SystemSettingId = "exactAlarms" | "fullScreen" | "battery";

export interface SystemSettings {
  /** Lists the settings that this phone has. */
  getStatuses(): Promise<{ id: SystemSettingId; isAllowed: boolean }[]>;
  open(id: SystemSettingId | "notifications"): Promise<void>;
}

/** Themes what the system draws for the app, such as the keyboard and the time dialog. */
export interface NativeAppearance {
  setTheme(theme: Settings["theme"]): void;
}

export interface KeyValueStorage {
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Clock {
  getNowMs(): number;
  /** The current IANA zone, read from the system because Hermes caches its own. */
  getTimeZone(): string;
}

export interface AppLifecycle {
  /** Whether the app is on screen. */
  isActive(): boolean;
  /** Calls `listener` when `isActive` may have changed. */
  subscribe(listener: () => void): () => void;
}

export interface LocalePreferences {
  /** BCP 47 tags in order of preference, such as `zh-Hant-HK`. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code of the phone's region. */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}

/** Everything that the app needs from the phone. An entry point builds it. */
export interface Services {
  alarmVolume: AlarmVolume;
  alarmWindow: AlarmWindow;
  appearance: NativeAppearance;
  clock: Clock;
  foregroundService: ForegroundService;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  motion: MotionSensor;
  scheduler: NotificationScheduler;
  sound: SoundPlayer;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  timePicker: TimePicker;
}
