import type {
  NotificationKind,
  NotificationScheduler,
} from "../platform/notifications";

/** Removes the delivered notifications of the given kinds. */
export async function dismissNotifications(
  scheduler: NotificationScheduler,
  kinds: NotificationKind[],
): Promise<void> {
  const delivered = await scheduler.getDelivered();
  await Promise.all(
    delivered
      .filter(({ payload }) => kinds.includes(payload.kind))
      .map(({ id }) => scheduler.dismiss(id)),
  );
}
