import { type TurboModule, TurboModuleRegistry } from "react-native";

/** An interval in which Android rings if the phone has not been unlocked since it booted. */
export type DirectBootRing = {
  startAtMs: number;
  endAtMs: number;
  channelId: string;
  title: string;
  body: string;
};

export interface Spec extends TurboModule {
  /** Creates a channel that plays `res/raw/<soundFile>` on the alarm stream, or renames it. */
  createAlarmChannel(
    channelId: string,
    channelName: string,
    soundFile: string,
  ): Promise<void>;
  saveDirectBootSchedule(rings: DirectBootRing[]): Promise<void>;
  setShowWhenLocked(isEnabled: boolean): void;
  isBehindLockScreen(): boolean;
  raiseAlarmVolume(): void;
  restoreAlarmVolume(): void;
  startAlarmVibration(): void;
  stopAlarmVibration(): void;
  /** Requires Android 14. */
  openFullScreenIntentSettings(): Promise<void>;
}

// Codegen skips a module whose name ends in "Android" when it generates for iOS.
export default TurboModuleRegistry.getEnforcing<Spec>("AlarmAndroid");
