import type {
  NotificationRecord,
  NotificationScheduler,
  ScheduledNotification,
} from "../platform/notifications";
import type { Clock } from "../platform/services";
import { MINUTE_MS, SECOND_MS } from "../time/units";
import { withTimeout } from "../time/withTimeout";
import { createDirectBootSaver } from "./directBootSchedule";
import { diffNotifications } from "./notificationDiff";
import { createPendingNotifications } from "./pendingNotifications";

export const SCHEDULER_TIMEOUT_MS = 5 * SECOND_MS;
/** A full sync makes hundreds of native calls, so groups that are due within this time go first. */
const URGENT_WINDOW_MS = MINUTE_MS;

export interface NotificationSync {
  /**
   * Makes the pending notifications equal `expected`. Rejects when a call fails or
   * times out. Once `isSuperseded` returns true, only urgent groups are completed.
   */
  syncNotifications(
    expected: ScheduledNotification[],
    isSuperseded?: () => boolean,
  ): Promise<void>;
  /** Makes the next sync read the pending list instead of assuming it. */
  requestVerification(): void;
  /** Makes the next sync recreate every notification, as the first one does. */
  requestRecreation(): void;
}

export function createNotificationSync(
  scheduler: NotificationScheduler,
  clock: Clock,
): NotificationSync {
  const pending = createPendingNotifications(
    scheduler,
    clock,
    SCHEDULER_TIMEOUT_MS,
  );
  const saveDirectBootSchedule = createDirectBootSaver(scheduler);
  let needsVerification = true;
  let needsRecreation = false;

  async function refreshPending(): Promise<void> {
    if (needsRecreation) {
      needsRecreation = false;
      pending.invalidateEntries();
    }
    if (needsVerification) {
      needsVerification = false;
      await pending.reloadEntries();
    }
  }

  /** Schedules before it cancels, so that a kill in between leaves something to ring. */
  async function applyDifference(
    expected: ScheduledNotification[],
    isSuperseded: () => boolean,
  ): Promise<void> {
    const nowMs = clock.getNowMs();
    const diff = diffNotifications(pending.entries, expected, nowMs);
    const changed = splitByUrgency(diff.changed, nowMs);
    const obsolete = splitByUrgency(diff.obsolete, nowMs);

    async function scheduleWithinLimit(
      notification: ScheduledNotification,
    ): Promise<void> {
      if (
        !pending.entries.has(notification.id) &&
        pending.entries.size >= scheduler.pendingLimit
      ) {
        const records =
          obsolete.later.length > 0 ? obsolete.later : obsolete.urgent;
        await pending.cancelNotifications(records.splice(-1));
      }
      await pending.scheduleNotification(notification);
    }

    // If this fails, the ring's obsolete notifications stay in place of the new ones.
    for (const notification of changed.urgent) {
      await scheduleWithinLimit(notification);
    }
    await pending.cancelNotifications(obsolete.urgent.splice(0));

    try {
      for (const notification of changed.later) {
        if (!isSuperseded()) {
          await scheduleWithinLimit(notification);
        }
      }
    } finally {
      for (const record of obsolete.later) {
        if (!isSuperseded()) {
          await pending.cancelNotifications([record]);
        }
      }
    }
  }

  return {
    async syncNotifications(expected, isSuperseded = () => false) {
      try {
        await refreshPending();
        await applyDifference(expected, isSuperseded);
      } catch (error) {
        // A call that timed out may still take effect.
        needsVerification = true;
        throw error;
      } finally {
        await withTimeout(
          saveDirectBootSchedule(expected),
          SCHEDULER_TIMEOUT_MS,
        );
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

function splitByUrgency<Item extends NotificationRecord>(
  items: Item[],
  nowMs: number,
): { urgent: Item[]; later: Item[] } {
  const limitMs = nowMs + URGENT_WINDOW_MS;
  return {
    urgent: items.filter(({ payload }) => payload.dueAtMs <= limitMs),
    later: items.filter(({ payload }) => payload.dueAtMs > limitMs),
  };
}
