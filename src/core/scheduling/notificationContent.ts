import type { TFunction } from "i18next";

import type { AppState } from "../../models/appState";
import type { RingDetails } from "../../models/ring";
import { getRingTitle } from "../i18n/ringTitle";
import type {
  NotificationPayload,
  NotificationText,
  ScheduledNotification,
} from "../platform/notifications";
import { getDueMs } from "../rings/ringTiming";
import { getSound } from "../sounds/catalog";
import { serializeBackup } from "./notificationBackup";
import type { PlannedNotification } from "./notificationSeries";

/** Gives each planned notification its sound and its payload in the language of `t`. */
export function describeNotifications(
  state: AppState,
  plan: PlannedNotification[],
  t: TFunction,
): ScheduledNotification[] {
  // A ring's follow-ups share its payload, so it is translated once.
  const payloads: Record<string, NotificationPayload> = {};
  return plan.map((notification) => {
    const { id, fireAtMs, kind, ring } = notification;
    const payload = (payloads[`${kind}:${ring.id}`] ??= createPayload(
      state,
      notification,
      t,
    ));
    return {
      id,
      fireAtMs,
      soundId: kind === "ring" ? getSound(ring.soundId).id : null,
      payload,
    };
  });
}

export function describeForegroundService(
  ring: RingDetails,
  t: TFunction,
): NotificationText {
  return {
    ...describeRing(ring, t),
    channelName: t("notifications.ringingChannel"),
  };
}

function createPayload(
  state: AppState,
  { kind, ring }: PlannedNotification,
  t: TFunction,
): NotificationPayload {
  return {
    ...(kind === "ring" ? describeRing(ring, t) : describeWakeUpCheck(t)),
    kind,
    group: ring.id,
    dueAtMs: getDueMs(ring),
    backup: serializeBackup(state, ring),
  };
}

function describeRing(ring: RingDetails, t: TFunction): NotificationText {
  return {
    title: getRingTitle(ring, t),
    body: t("notifications.ringBody", { count: ring.target }),
    channelName: t("notifications.soundChannel", {
      sound: t(getSound(ring.soundId).nameKey),
    }),
  };
}

function describeWakeUpCheck(t: TFunction): NotificationText {
  return {
    title: t("wakeUpCheck.question"),
    body: t("notifications.wakeUpBody"),
    channelName: t("wakeUpCheck.title"),
  };
}
