import { Mutex } from "async-mutex";
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidVisibility,
  type NotificationAndroid,
} from "react-native-notify-kit";

import { withTimeout } from "../../time/withTimeout";
import type { NotificationText } from "../notifications";
import type { ForegroundService } from "../services";
import {
  createNotificationContent,
  LAUNCH_ACTION,
} from "./notificationContent.android";

const NOTIFICATION_ID = "foreground_service";
const CHANNEL_ID = "foreground_service_v1";
const START_TIMEOUT_MS = 5000;
/** `stopForegroundService` resolves before the service stops, and a start in between is lost. */
const STOP_DELAY_MS = 250;

const FULL_SCREEN_OPTIONS: NotificationAndroid = {
  fullScreenAction: LAUNCH_ACTION,
  lightUpScreen: true,
};
/** Defers the alert to a group summary that does not exist, so no banner covers the app. */
const NO_BANNER_OPTIONS: NotificationAndroid = {
  groupId: NOTIFICATION_ID,
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

async function displayNotification(
  text: NotificationText,
  isAppActive: boolean,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: text.channelName,
    importance: AndroidImportance.HIGH,
    vibration: false,
    visibility: AndroidVisibility.PUBLIC,
  });
  const content = createNotificationContent(text, {
    channelId: CHANNEL_ID,
    asForegroundService: true,
    autoCancel: false,
    ...(isAppActive ? NO_BANNER_OPTIONS : FULL_SCREEN_OPTIONS),
  });
  await notifee.displayNotification({ ...content, id: NOTIFICATION_ID });
}

function logError(error: unknown): void {
  console.warn("Foreground service call failed", error);
}

/**
 * The service runs a headless task until `stop`. React Native keeps JavaScript
 * timers running in the background for as long as that task lasts.
 */
export function createForegroundService(): ForegroundService {
  const mutex = new Mutex();
  let onTaskStart: (() => void) | null = null;
  let finishTask: (() => void) | null = null;

  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        if (onTaskStart) {
          finishTask = resolve;
          onTaskStart();
        } else {
          resolve();
        }
      }),
  );

  async function stopService(): Promise<void> {
    await notifee.stopForegroundService().catch(logError);
    await new Promise<void>((resolve) => setTimeout(resolve, STOP_DELAY_MS));
    finishTask?.();
    finishTask = null;
  }

  async function startService(
    text: NotificationText,
    isAppActive: boolean,
  ): Promise<void> {
    const taskStart = new Promise<void>((resolve) => {
      onTaskStart = resolve;
    });
    // Rejects if Android refuses the service. Updates the notification of a running one.
    await withTimeout(displayNotification(text, isAppActive), START_TIMEOUT_MS);
    if (!finishTask) {
      await withTimeout(taskStart, START_TIMEOUT_MS).catch(stopService);
    }
  }

  return {
    start: (text, isAppActive) =>
      mutex.runExclusive(async () => {
        await startService(text, isAppActive).catch(logError);
        onTaskStart = null;
        return finishTask !== null;
      }),
    stop: () =>
      mutex.runExclusive(async () => {
        // notify-kit stops a service by starting it, which can crash a background app.
        if (finishTask) {
          await stopService();
        }
      }),
  };
}
