import notifee, { TriggerType } from "react-native-notify-kit";

import { getSound } from "../../sounds/catalog";
import { SECOND_MS } from "../../time/units";
import type { NotificationScheduler } from "../notifications";
import { baseScheduler, serializePayload } from "./notifyKit";

/** iOS silently drops requests above 64. */
const PENDING_LIMIT = 60;

/** notify-kit truncates to seconds, and a request whose time has passed never fires. */
function roundUpToSecond(timestampMs: number): number {
  return Math.ceil(timestampMs / SECOND_MS) * SECOND_MS;
}

export const scheduler: NotificationScheduler = {
  ...baseScheduler,
  pendingLimit: PENDING_LIMIT,
  async schedule(id, fireAtMs, soundId, payload) {
    // An open app plays the ring itself. It lets a follow-up fire only if that playback failed.
    const isPresentedInForeground =
      payload.kind !== "ring" || fireAtMs > payload.dueAtMs;
    await notifee.createTriggerNotification(
      {
        id,
        title: payload.title,
        body: payload.body,
        data: serializePayload(payload),
        ios: {
          sound: soundId === null ? "default" : `${getSound(soundId).file}.caf`,
          interruptionLevel: "timeSensitive",
          threadId: payload.group,
          foregroundPresentationOptions: {
            alert: false,
            badge: false,
            banner: isPresentedInForeground,
            list: isPresentedInForeground,
            sound: isPresentedInForeground,
          },
        },
      },
      { type: TriggerType.TIMESTAMP, timestamp: roundUpToSecond(fireAtMs) },
    );
  },
  saveDirectBootSchedule: async () => {},
};
