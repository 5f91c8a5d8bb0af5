import type { Runtime } from "../../src/app/runtime/types";
import type {
  LocalePreferences,
  Services,
} from "../../src/core/platform/services";
import {
  getEpochMs,
  getLocalDate,
  getTimeOfDay,
} from "../../src/core/time/timeZone";
import { MINUTE_MS } from "../../src/core/time/units";
import { createFakeClock } from "./fakeClock";
import {
  createFakeAlarmVolume,
  createFakeAlarmWindow,
  createFakeAppearance,
  createFakeForegroundService,
  createFakeHaptics,
  createFakeSystemSettings,
} from "./fakeDeviceControls";
import { createFakeMotionSensor } from "./fakeMotionSensor";
import { type FakeProcess, startFakeProcess } from "./fakeProcess";
import { createFakeScheduler, type PlatformName } from "./fakeScheduler";
import { createFakeSoundPlayer } from "./fakeSoundPlayer";
import { createFakeStorage } from "./fakeStorage";
import { createFakeTimePicker } from "./fakeTimePicker";
import { createListeners } from "./listeners";

export interface FakePhoneOptions {
  platform?: PlatformName;
  timeZone?: string;
  locale?: Partial<LocalePreferences>;
  /** Services that the app receives instead of the fakes. */
  overrides?: Partial<Services>;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Simulates the operating system around the real runtime. Its fakes outlive the app's process. */
export function createFakePhone({
  platform = "android",
  timeZone = "UTC",
  locale,
  overrides,
}: FakePhoneOptions = {}) {
  const lifecycleListeners = createListeners();
  const preferences = {
    languageTags: ["en-GB"],
    regionCode: "GB",
    uses24HourClock: true,
    ...locale,
  };
  const deviceLocale = { preferences, getPreferences: () => preferences };
  const clock = createFakeClock(timeZone);
  const scheduler = createFakeScheduler(platform, clock, handleDelivery);
  let appProcess: FakeProcess | null = null;
  let isActive = false;

  const fakes = {
    alarmVolume: createFakeAlarmVolume(),
    alarmWindow: createFakeAlarmWindow(() => isActive),
    appearance: createFakeAppearance(),
    clock,
    foregroundService: createFakeForegroundService(platform),
    haptics: createFakeHaptics(),
    lifecycle: {
      isActive: () => isActive,
      subscribe: lifecycleListeners.subscribe,
    },
    locale: deviceLocale,
    motion: createFakeMotionSensor(),
    scheduler,
    sound: createFakeSoundPlayer(),
    storage: createFakeStorage(),
    systemSettings: createFakeSystemSettings(platform),
    timePicker: createFakeTimePicker(),
  } satisfies Services;

  function launchProcess(): Runtime {
    appProcess ??= startFakeProcess({ ...fakes, ...overrides });
    return appProcess.runtime;
  }

  /** Android starts the app without a screen for a system event. iOS does not. */
  function runHeadlessTask(): void {
    if (platform === "android") {
      launchProcess().reconcile();
    }
  }

  function handleDelivery(): void {
    if (isActive) {
      scheduler.emitForegroundEvent();
    } else {
      runHeadlessTask();
    }
  }

  function setActive(value: boolean): void {
    isActive = value;
    lifecycleListeners.notify();
  }

  function killProcess(): void {
    appProcess?.kill();
    appProcess = null;
    setActive(false);
  }

  function handleTimeChange(): void {
    if (isActive) {
      // The user returns from the system's date settings.
      setActive(true);
    }
    runHeadlessTask();
    scheduler.fireDue();
  }

  /** iOS stores a trigger as a wall time without a zone. */
  function moveTriggersToZone(newTimeZone: string): void {
    for (const notification of scheduler.pending.values()) {
      const { fireAtMs } = notification;
      const minuteStartMs = getEpochMs(
        getLocalDate(fireAtMs, clock.timeZone),
        getTimeOfDay(fireAtMs, clock.timeZone),
        newTimeZone,
      );
      scheduler.pending.set(notification.id, {
        ...notification,
        fireAtMs: minuteStartMs + (fireAtMs % MINUTE_MS),
      });
    }
  }

  return {
    ...fakes,
    platform,
    /** Null while the app has no process. */
    getRuntime: (): Runtime | null => appProcess?.runtime ?? null,

    /** Brings the app to the foreground, and launches it if necessary. */
    openApp(): Runtime {
      setActive(true);
      return launchProcess();
    },
    sendToBackground: (): void => setActive(false),
    /** Lets `durationMs` pass in the background without running the app's timers. */
    suspendApp(durationMs: number): void {
      isActive = false;
      clock.offsetMs += durationMs;
      scheduler.fireDue();
    },
    /** Removes the app from Recents. Its notifications stay scheduled. */
    killApp: killProcess,
    /** Android's "Force stop": the system alarms are cancelled, but still listed as pending. */
    forceStopApp(): void {
      killProcess();
      scheduler.delivered.clear();
      scheduler.pending.forEach(({ id }) => scheduler.disarmedIds.add(id));
    },
    /** Powers off for `downtimeMs`, then boots and unlocks. */
    reboot(downtimeMs = 0): void {
      killProcess();
      scheduler.delivered.clear();
      clock.offsetMs += downtimeMs;
      handleTimeChange();
    },
    setClock(epochMs: number): void {
      clock.offsetMs = epochMs - Date.now();
      handleTimeChange();
    },
    setTimeZone(value: string): void {
      if (platform === "ios" && value !== clock.timeZone) {
        moveTriggersToZone(value);
      }
      clock.timeZone = value;
      handleTimeChange();
    },
  };
}
