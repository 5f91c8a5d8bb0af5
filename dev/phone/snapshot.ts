import type {
  PermissionStatus,
  ScheduledNotification,
} from "../../src/core/platform/notifications";
import type { FakePhone } from "../../test/fakes/fakePhone";
import type { PlatformName } from "../../test/fakes/fakeScheduler";
import { applyConditions, type ConditionId } from "./conditions";

/** What the simulated phone keeps across a page reload. */
export interface PhoneSnapshot {
  platform: PlatformName;
  conditions: ConditionId[];
  clockOffsetMs: number;
  permission: PermissionStatus;
  pendingNotifications: ScheduledNotification[];
  storageEntries: Record<string, string>;
}

/** A phone on which the app has never run. */
export const INITIAL_SNAPSHOT: PhoneSnapshot = {
  platform: "android",
  conditions: [],
  clockOffsetMs: 0,
  permission: "undetermined",
  pendingNotifications: [],
  storageEntries: {},
};

export function captureSnapshot(
  phone: FakePhone,
  conditions: ReadonlySet<ConditionId>,
): PhoneSnapshot {
  return {
    platform: phone.platform,
    conditions: [...conditions],
    clockOffsetMs: phone.clock.offsetMs,
    permission: phone.scheduler.permission,
    pendingNotifications: [...phone.scheduler.pending.values()],
    storageEntries: phone.storage.entries,
  };
}

/** Restores everything except `platform`, which is fixed when the phone is created. */
export function restoreSnapshot(
  phone: FakePhone,
  snapshot: PhoneSnapshot,
): void {
  const { clock, scheduler, storage } = phone;
  clock.offsetMs = snapshot.clockOffsetMs;
  storage.entries = { ...snapshot.storageEntries };
  scheduler.permission = snapshot.permission;
  applyConditions(phone, new Set(snapshot.conditions));

  scheduler.delivered.clear();
  scheduler.pending.clear();
  for (const notification of snapshot.pendingNotifications) {
    scheduler.pending.set(notification.id, notification);
  }
  scheduler.fireDue();
}
