import type { ScheduledNotification } from "../../src/core/platform/notifications";
import type { AppEvent } from "../../src/core/state/reduceAppState";
import type { SquatSession } from "../../src/models/session";

/** What can be seen of the phone at one instant. */
export interface Observation {
  nowMs: number;
  timeZone: string;
  /** Whether the app has a process that has loaded its state. */
  isRunning: boolean;
  isInForeground: boolean;
  /** Whether iOS has withheld timers or a time change from the app since it was opened. */
  isSuspended: boolean;
  hasStorageFault: boolean;
  hasSchedulerFault: boolean;
  /** The running app's session. */
  session: SquatSession | null;
  dueRingCount: number;
  /** The notifications that the system will fire. */
  notifications: ScheduledNotification[];
  storageEntries: Record<string, string>;
}

export interface Step {
  /** After "settle", no native call is running. */
  action: "dispatch" | "kill" | "forceStop" | "changeTime" | "settle" | "other";
  /** The event that a "dispatch" step applied. A discarded event is omitted. */
  event?: AppEvent;
  before: Observation;
  after: Observation;
}

export function isKill({ action }: Step): boolean {
  return action === "kill" || action === "forceStop";
}

/** Whether `step` discards state that a storage fault had kept in memory only. */
export function isRollback(step: Step): boolean {
  return isKill(step) && step.before.hasStorageFault;
}
