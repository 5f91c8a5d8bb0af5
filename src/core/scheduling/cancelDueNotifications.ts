import type { NotificationScheduler } from "../platform/notifications";

/**
 * Cancels the groups that have started to ring, and no others. This ends a ring
 * when the stored state, and so the session, cannot be loaded.
 */
export async function cancelDueNotifications(
  scheduler: NotificationScheduler,
  nowMs: number,
): Promise<void> {
  const records = [
    ...(await scheduler.getPending()),
    ...(await scheduler.getDelivered()),
  ];
  const dueGroups = records
    .filter(({ payload }) => payload.dueAtMs <= nowMs)
    .map(({ payload }) => payload.group);
  for (const group of new Set(dueGroups)) {
    await scheduler.cancelAll(group);
  }
}
