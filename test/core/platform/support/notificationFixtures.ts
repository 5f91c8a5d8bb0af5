import type { Notification } from "react-native-notify-kit";

import type { NotificationPayload } from "../../../../src/core/platform/notifications";

export const DUE_AT_MS = 1_800_000_000_000;

export const PAYLOAD: NotificationPayload = {
  kind: "ring",
  group: "alarm:1",
  dueAtMs: DUE_AT_MS,
  backup: '{"label":"<b>&"}',
  title: "<b>&",
  body: "10 squats",
  channelName: "Alarm sound: Siren",
};

/** Returns a notification from `schedule`, as notify-kit reports it. */
export function createLibraryNotification(
  id: string,
  group = PAYLOAD.group,
): Notification {
  return { id, data: { ...PAYLOAD, group, dueAtMs: "1800000000000" } };
}

export const WAKE_UP_PAYLOAD = { ...PAYLOAD, kind: "wakeUpCheck" } as const;
