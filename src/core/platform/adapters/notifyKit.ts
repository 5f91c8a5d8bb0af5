import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from "react-native-notify-kit";
import { z } from "zod";

import type {
  NotificationPayload,
  NotificationRecord,
  NotificationScheduler,
  PermissionStatus,
} from "../notifications";

/** Excludes TRIGGER_NOTIFICATION_CREATED, which a reconciliation itself causes. */
const RECONCILE_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.PRESS,
  EventType.DISMISSED,
];

/** Matches only the notifications that `schedule` created. */
const scheduledNotificationSchema = z.object({
  id: z.string(),
  data: z.object({
    kind: z.enum(["ring", "wakeUpCheck"]),
    group: z.string(),
    dueAtMs: z.coerce.number(),
    backup: z.string(),
    title: z.string(),
    body: z.string(),
    channelName: z.string(),
  }),
});

export function serializePayload(
  payload: NotificationPayload,
): Record<keyof NotificationPayload, string> {
  return { ...payload, dueAtMs: String(payload.dueAtMs) };
}

function parseRecords(
  entries: { notification: Notification }[],
): NotificationRecord[] {
  return entries.flatMap(({ notification }) => {
    const parsed = scheduledNotificationSchema.safeParse(notification).data;
    return parsed ? [{ id: parsed.id, payload: parsed.data }] : [];
  });
}

export function isReconcileEvent({ type, detail }: Event): boolean {
  return (
    RECONCILE_EVENT_TYPES.includes(type) &&
    scheduledNotificationSchema.safeParse(detail.notification).success
  );
}

function toPermissionStatus(settings: NotificationSettings): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
      return "granted";
    case AuthorizationStatus.NOT_DETERMINED:
      return "undetermined";
    // A provisional notification has no sound.
    case AuthorizationStatus.PROVISIONAL:
    case AuthorizationStatus.DENIED:
      return "denied";
  }
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await notifee.getNotificationSettings());
}

async function getPending(): Promise<NotificationRecord[]> {
  return parseRecords(await notifee.getTriggerNotifications());
}

async function getDelivered(): Promise<NotificationRecord[]> {
  return parseRecords(await notifee.getDisplayedNotifications());
}

function cancel(id: string): Promise<void> {
  return notifee.cancelTriggerNotification(id);
}

function dismiss(id: string): Promise<void> {
  return notifee.cancelDisplayedNotification(id);
}

function getGroupIds(records: NotificationRecord[], group: string): string[] {
  return records
    .filter((record) => record.payload.group === group)
    .map((record) => record.id);
}

/** The scheduler methods that are the same on both platforms. */
export const baseScheduler: Omit<
  NotificationScheduler,
  "pendingLimit" | "schedule" | "saveDirectBootSchedule"
> = {
  cancel,
  dismiss,
  getPending,
  getDelivered,
  async cancelAll(group) {
    await Promise.all(getGroupIds(await getPending(), group).map(cancel));
    await Promise.all(getGroupIds(await getDelivered(), group).map(dismiss));
  },
  permissionStatus: getPermissionStatus,
  // notify-kit 10.7.1 sometimes rejects although the user answered the prompt.
  requestPermission: () =>
    notifee.requestPermission().then(toPermissionStatus, getPermissionStatus),
  subscribe: (listener) =>
    notifee.onForegroundEvent((event) => {
      if (isReconcileEvent(event)) {
        listener();
      }
    }),
};
