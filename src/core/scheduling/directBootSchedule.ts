import type {
  NotificationScheduler,
  ScheduledNotification,
} from "../platform/notifications";
import { isUnchanged } from "./notificationDiff";
import { isIdleNotification } from "./notificationSeries";

/** Returns a function that saves the rings of `expected` unless they are saved already. */
export function createDirectBootSaver(
  scheduler: NotificationScheduler,
): (expected: ScheduledNotification[]) => Promise<void> {
  let savedRings: ScheduledNotification[] | null = null;

  return async (expected) => {
    // The idle notification moves with every rep, and a follow-up comes within 30 s of it.
    const rings = expected
      .filter(
        ({ id, payload }) => payload.kind === "ring" && !isIdleNotification(id),
      )
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    const isSaved =
      rings.length === savedRings?.length &&
      rings.every((ring, index) => isUnchanged(ring, savedRings?.[index]));
    if (!isSaved) {
      savedRings = null;
      await scheduler.saveDirectBootSchedule(rings);
      savedRings = rings;
    }
  };
}
