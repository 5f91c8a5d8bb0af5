import type {
  NotificationRecord,
  NotificationScheduler,
  ScheduledNotification,
} from "../platform/notifications";
import type { Clock } from "../platform/services";
import { withTimeout } from "../time/withTimeout";
import type { PendingEntry } from "./notificationDiff";

/** Writes to the scheduler and caches its pending list. */
interface PendingNotifications {
  readonly entries: ReadonlyMap<string, PendingEntry>;
  /** Replaces the cached ids with those that the scheduler lists. */
  reloadEntries(): Promise<void>;
  /** Marks every entry as one that must be recreated. */
  invalidateEntries(): void;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotifications(records: NotificationRecord[]): Promise<void>;
}

/** Each scheduler call rejects after `timeoutMs`. */
export function createPendingNotifications(
  scheduler: NotificationScheduler,
  clock: Clock,
  timeoutMs: number,
): PendingNotifications {
  const entries = new Map<string, PendingEntry>();

  function setEntry(
    { id, payload }: NotificationRecord,
    scheduled: ScheduledNotification | null,
  ): void {
    entries.set(id, { id, payload, scheduled });
  }

  return {
    entries,

    async reloadEntries() {
      const records = await withTimeout(scheduler.getPending(), timeoutMs);
      const previous = new Map(entries);
      entries.clear();
      for (const record of records) {
        setEntry(record, previous.get(record.id)?.scheduled ?? null);
      }
    },

    invalidateEntries() {
      entries.forEach((entry) => setEntry(entry, null));
    },

    async scheduleNotification(notification) {
      const { id, fireAtMs, soundId, payload } = notification;
      setEntry(notification, null);
      try {
        await withTimeout(
          scheduler.schedule(id, fireAtMs, soundId, payload),
          timeoutMs,
        );
        setEntry(notification, notification);
      } catch (error) {
        // The scheduler rejects a time that passed after planning. The running app rings for it.
        if (fireAtMs > clock.getNowMs()) {
          throw error;
        }
      }
    },

    async cancelNotifications(records) {
      for (const record of records) {
        setEntry(record, null);
        await withTimeout(scheduler.cancel(record.id), timeoutMs);
        entries.delete(record.id);
      }
    },
  };
}
