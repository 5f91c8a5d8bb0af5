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
import { createBackupSerializer } from "./notificationBackup";
import type { PlannedNotification } from "./notificationSeries";

/** Gives each planned notification its sound and its payload in the language of `t`. */
export function createScheduledNotifications(
  state: AppState,
  plan: PlannedNotification[],
  t: TFunction,
): ScheduledNotification[] {
  // This runs after every rep. An alarm's occurrences share its text, and a
  // ring's follow-ups share its payload, so each is built once.
  const texts: Record<string, NotificationText> = {};
  const payloads: Record<string, NotificationPayload> = {};
  const serializeBackup = createBackupSerializer(state);

  function getRingText(ring: RingDetails): NotificationText {
    const key = `${ring.source}:${ring.target}:${ring.soundId}:${ring.label}`;
    return (texts[key] ??= describeRing(ring, t));
  }

  return plan.map(({ id, fireAtMs, kind, ring }) => {
    const payload = (payloads[`${kind}:${ring.id}`] ??= {
      ...(kind === "ring" ? getRingText(ring) : describeWakeUpCheck(t)),
      kind,
      group: ring.id,
      dueAtMs: getDueMs(ring),
      backup: serializeBackup(ring),
    });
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
