import { AppRegistry } from "react-native";
import notifee from "react-native-notify-kit";

import { isReconcileEvent } from "./notifyKit";

/** Equals TASK_NAME in ReconcileTask.kt. */
const RECONCILE_TASK_NAME = "Reconcile";

/**
 * Calls `reconcile` after a notification event in the background and, on
 * Android, after a boot, an app update, and a clock or time zone change.
 */
export function registerBackgroundHandlers(
  reconcile: () => Promise<void>,
): void {
  notifee.onBackgroundEvent(async (event) => {
    if (isReconcileEvent(event)) {
      await reconcile();
    }
  });
  AppRegistry.registerHeadlessTask(RECONCILE_TASK_NAME, () => reconcile);
}
