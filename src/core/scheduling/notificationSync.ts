import type {
  NotificationScheduler,
  ScheduledNotification,
} from "../platform/notifications";
import type { Clock } from "../platform/services";
import { SECOND_MS } from "../time/units";
import { withTimeout } from "../time/withTimeout";

export const SCHEDULER_TIMEOUT_MS = 5 * SECOND_MS;

export interface NotificationSync {
  /** Makes the pending notifications equal `expected`. Rejects when a call fails or times out. */
  syncNotifications(expected: ScheduledNotification[]): Promise<void>;
  /** Makes the next sync read the pending list instead of assuming it. */
  requestVerification(): void;
  /** Makes the next sync recreate every notification, as the first one does. */
  requestRecreation(): void;
}

export function createNotificationSync(
  scheduler: NotificationScheduler,
  clock: Clock,
): NotificationSync {
  // The pending notifications by id. Null marks one that must be recreated: a
  // listed id does not prove that the system still holds its alarm.
  let pending = new Map<string, ScheduledNotification | null>();
  let needsVerification = true;
  let needsRecreation = false;
  let isDirectBootScheduleStale = true;

  async function refreshPending(): Promise<void> {
    if (needsRecreation) {
      needsRecreation = false;
      pending = new Map([...pending.keys()].map((id) => [id, null]));
    }
    if (needsVerification) {
      needsVerification = false;
      const records = await withTimeout(
        scheduler.getPending(),
        SCHEDULER_TIMEOUT_MS,
      );
      pending = new Map(records.map(({ id }) => [id, pending.get(id) ?? null]));
    }
  }

  async function scheduleNotification(
    notification: ScheduledNotification,
  ): Promise<void> {
    const { id, fireAtMs, soundId, payload } = notification;
    pending.set(id, null);
    try {
      await withTimeout(
        scheduler.schedule(id, fireAtMs, soundId, payload),
        SCHEDULER_TIMEOUT_MS,
      );
      pending.set(id, notification);
    } catch (error) {
      // The scheduler rejects a time that passed after planning. The running app rings for it.
      if (fireAtMs > clock.getNowMs()) {
        throw error;
      }
    }
  }

  async function cancelNotifications(ids: string[]): Promise<void> {
    for (const id of ids) {
      pending.set(id, null);
      await withTimeout(scheduler.cancel(id), SCHEDULER_TIMEOUT_MS);
      pending.delete(id);
    }
  }

  async function applyDifference(
    expected: ScheduledNotification[],
  ): Promise<void> {
    const expectedIds = new Set(expected.map(({ id }) => id));
    const obsoleteIds = [...pending.keys()].filter(
      (id) => !expectedIds.has(id),
    );
    const changed = expected.filter(
      (notification) =>
        !isUnchanged(notification, pending.get(notification.id)),
    );
    isDirectBootScheduleStale ||= obsoleteIds.length > 0 || changed.length > 0;

    // Scheduling comes first, so that a kill in between leaves something to
    // ring. At the limit, each new notification needs one cancellation.
    try {
      for (const notification of changed) {
        if (
          !pending.has(notification.id) &&
          pending.size >= scheduler.pendingLimit
        ) {
          await cancelNotifications(obsoleteIds.splice(-1));
        }
        await scheduleNotification(notification);
      }
    } catch (error) {
      // During a ring, its obsolete notifications replace those that failed.
      const isRinging = expected.some(
        ({ payload }) => payload.dueAtMs <= clock.getNowMs(),
      );
      await cancelNotifications(isRinging ? [] : obsoleteIds);
      throw error;
    }
    await cancelNotifications(obsoleteIds);
  }

  async function saveDirectBootSchedule(
    expected: ScheduledNotification[],
  ): Promise<void> {
    const rings = expected
      .filter(({ payload }) => payload.kind === "ring")
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    await withTimeout(
      scheduler.saveDirectBootSchedule(rings),
      SCHEDULER_TIMEOUT_MS,
    );
    isDirectBootScheduleStale = false;
  }

  return {
    async syncNotifications(expected) {
      try {
        await refreshPending();
        await applyDifference(expected);
        if (isDirectBootScheduleStale) {
          await saveDirectBootSchedule(expected);
        }
      } catch (error) {
        // A call that timed out may still take effect.
        needsVerification = true;
        throw error;
      }
    },
    requestVerification() {
      needsVerification = true;
    },
    requestRecreation() {
      needsRecreation = true;
    },
  };
}

function isUnchanged(
  expected: ScheduledNotification,
  actual: ScheduledNotification | null | undefined,
): boolean {
  return (
    expected.fireAtMs === actual?.fireAtMs &&
    expected.soundId === actual.soundId &&
    expected.payload.title === actual.payload.title &&
    expected.payload.body === actual.payload.body &&
    expected.payload.backup === actual.payload.backup
  );
}
