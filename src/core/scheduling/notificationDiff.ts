import type {
  NotificationRecord,
  ScheduledNotification,
} from "../platform/notifications";

export interface PendingEntry extends NotificationRecord {
  /**
   * What this process scheduled under the id. Null marks an entry that must be
   * recreated: a listed id does not prove that the system still holds its alarm.
   */
  scheduled: ScheduledNotification | null;
}

interface NotificationDiff {
  /** What must be scheduled, in the order of `expected`. */
  changed: ScheduledNotification[];
  /** What must be cancelled, earliest first. */
  obsolete: NotificationRecord[];
}

export function diffNotifications(
  entries: ReadonlyMap<string, PendingEntry>,
  expected: ScheduledNotification[],
  nowMs: number,
): NotificationDiff {
  const expectedIds = new Set(expected.map(({ id }) => id));
  const expectedGroups = new Set(expected.map(({ payload }) => payload.group));
  // A notification leaves the plan at its fire time, but the system delivers it
  // slightly later. Cancelling it in between would silence its ring.
  const isAwaitingDelivery = ({ payload, scheduled }: PendingEntry): boolean =>
    scheduled !== null &&
    scheduled.fireAtMs <= nowMs &&
    expectedGroups.has(payload.group);

  return {
    changed: expected.filter(
      (notification) =>
        !isUnchanged(notification, entries.get(notification.id)?.scheduled),
    ),
    obsolete: [...entries.values()]
      .filter(
        (entry) => !expectedIds.has(entry.id) && !isAwaitingDelivery(entry),
      )
      .sort((first, second) => estimateFireMs(first) - estimateFireMs(second)),
  };
}

export function isUnchanged(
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

function estimateFireMs({ payload, scheduled }: PendingEntry): number {
  return scheduled?.fireAtMs ?? payload.dueAtMs;
}
