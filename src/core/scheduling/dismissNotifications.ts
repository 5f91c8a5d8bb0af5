import type {
  NotificationKind,
  NotificationScheduler,
} from "../platform/notifications";

/** Removes the delivered notifications of `kinds`, unless `isOutdated` is true once they are listed. */
export async function dismissNotifications(
  scheduler: NotificationScheduler,
  kinds: NotificationKind[],
  isOutdated: () => boolean = () => false,
): Promise<void> {
  const delivered = await scheduler.getDelivered();
  if (isOutdated()) {
    return;
  }
  await Promise.all(
    delivered
      .filter(({ payload }) => kinds.includes(payload.kind))
      .map(({ id }) => scheduler.dismiss(id)),
  );
}
