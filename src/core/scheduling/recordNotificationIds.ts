import type { AppState } from "../../models/appState";
import { mapItems } from "../lists";
import { createSessionRing } from "../rings/createRing";
import type { PlannedNotification } from "./notificationSeries";

/** Stores on each alarm and timer run the ids that `plan` holds for it. */
export function recordNotificationIds(
  state: AppState,
  plan: PlannedNotification[],
): AppState {
  const sessionRingId = state.session && createSessionRing(state.session).id;
  const idsBySource: Record<string, string[]> = {};
  for (const { id, ring } of plan) {
    if (ring.id !== sessionRingId) {
      (idsBySource[ring.sourceId] ??= []).push(id);
    }
  }

  return {
    ...state,
    alarms: mapItems(state.alarms, (alarm) => {
      const notificationIds = idsBySource[alarm.id] ?? [];
      return notificationIds.join() === alarm.notificationIds.join()
        ? alarm
        : { ...alarm, notificationIds };
    }),
    timerRuns: mapItems(state.timerRuns, (run) => {
      const notificationId = idsBySource[run.id]?.[0] ?? null;
      return notificationId === run.notificationId
        ? run
        : { ...run, notificationId };
    }),
  };
}
