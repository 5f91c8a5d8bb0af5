import type { PermissionId } from "../../src/core/scheduling/permissions";
import type { FakePhone } from "../../test/fakes/fakePhone";

/** The ways in which the simulated phone can differ from the default, with their panel labels. */
export const CONDITION_LABELS = {
  notificationsDenied: "Deny notifications",
  sensorRemoved: "Remove the sensor",
  exactAlarmsDenied: "Deny exact alarms",
  fullScreenDenied: "Deny full-screen alarms",
  batteryDenied: "Optimise battery use",
  writesFail: "Failing writes",
  readsFail: "Unreadable storage",
  storageSlow: "Slow storage",
  schedulerFails: "Failing scheduler",
  soundsFail: "Failing sounds",
  sensorSilent: "Silent sensor",
  timePickerThrows: "Render error in the time picker",
  twelveHourClock: "12-hour clock",
  largeFont: "200% font",
};

const SLOW_STORAGE_LATENCY_MS = 12_000;

export type ConditionId = keyof typeof CONDITION_LABELS;

export function getDenialCondition(permissionId: PermissionId): ConditionId {
  return `${permissionId}Denied`;
}

/** Configures the fakes. The browser's own stand-ins read `conditions` directly. */
export function applyConditions(
  { locale, motion, scheduler, storage, systemSettings }: FakePhone,
  conditions: ReadonlySet<ConditionId>,
): void {
  scheduler.promptAnswer = conditions.has("notificationsDenied")
    ? "denied"
    : "granted";
  if (scheduler.permission !== "undetermined") {
    scheduler.permission = scheduler.promptAnswer;
  }
  systemSettings.deniedIds.clear();
  for (const settingId of ["exactAlarms", "fullScreen", "battery"] as const) {
    if (conditions.has(getDenialCondition(settingId))) {
      systemSettings.deniedIds.add(settingId);
    }
  }
  scheduler.scheduleFault = conditions.has("schedulerFails") ? "reject" : null;
  storage.failsWrites = conditions.has("writesFail");
  storage.failsReads = conditions.has("readsFail");
  storage.latencyMs = conditions.has("storageSlow")
    ? SLOW_STORAGE_LATENCY_MS
    : 0;
  motion.setAvailable(!conditions.has("sensorRemoved"));
  locale.preferences.uses24HourClock = !conditions.has("twelveHourClock");
}
