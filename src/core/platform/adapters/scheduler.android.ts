import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
} from "react-native-notify-kit";

import { FOLLOW_UP_COUNT, FOLLOW_UP_INTERVAL_MS } from "../../rings/ringTiming";
import { getSound } from "../../sounds/catalog";
import type {
  NotificationScheduler,
  ScheduledNotification,
} from "../notifications";
import {
  createNotificationContent,
  LAUNCH_ACTION,
} from "./notificationContent.android";
import { baseScheduler, serializePayload } from "./notifyKit";
import NativeAlarm, { type DirectBootRing } from "./specs/NativeAlarmAndroid";

/** Android throws above 500 alarms per app. */
const PENDING_LIMIT = 200;
/** A channel's sound, usage and vibration are immutable. Increment this to change one. */
const CHANNEL_VERSION = 1;

function getChannelId(soundId: string | null): string {
  const name = soundId === null ? "default" : `alarm_${getSound(soundId).id}`;
  return `${name}_v${CHANNEL_VERSION}`;
}

/** Creates the sound's channel, or renames it if it exists. */
async function createChannel(
  soundId: string | null,
  name: string,
): Promise<void> {
  const id = getChannelId(soundId);
  if (soundId === null) {
    await notifee.createChannel({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: "default",
      visibility: AndroidVisibility.PUBLIC,
    });
  } else {
    // A notify-kit channel uses the notification stream, which silent mode mutes.
    await NativeAlarm.createAlarmChannel(id, name, getSound(soundId).file);
  }
}

/** The ring lasts as long as its follow-ups would, whether or not they are scheduled. */
function toDirectBootRing({
  fireAtMs,
  soundId,
  payload,
}: ScheduledNotification): DirectBootRing {
  const lastFollowUpMs =
    payload.dueAtMs + FOLLOW_UP_COUNT * FOLLOW_UP_INTERVAL_MS;
  return {
    startAtMs: fireAtMs,
    endAtMs: Math.max(lastFollowUpMs, fireAtMs) + FOLLOW_UP_INTERVAL_MS,
    channelId: getChannelId(soundId),
    title: payload.title,
    body: payload.body,
  };
}

export const scheduler: NotificationScheduler = {
  ...baseScheduler,
  pendingLimit: PENDING_LIMIT,
  async schedule(id, fireAtMs, soundId, payload) {
    await createChannel(soundId, payload.channelName);
    const content = createNotificationContent(payload, {
      channelId: getChannelId(soundId),
      lightUpScreen: true,
      ...(payload.kind === "ring" && { fullScreenAction: LAUNCH_ACTION }),
    });
    await notifee.createTriggerNotification(
      { ...content, id, data: serializePayload(payload) },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAtMs,
        // Doze delays or throttles every other alarm type.
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  },
  saveDirectBootSchedule: (notifications) =>
    NativeAlarm.saveDirectBootSchedule(notifications.map(toDirectBootRing)),
};
