import type { AppState } from "../../models/appState";
import { type Settings, settingsSchema } from "../../models/settings";
import { type AlarmEvent, reduceAlarms } from "../alarms/reduceAlarms";
import { removeItems } from "../lists";
import { rebuildTotals } from "../records/dailyStats";
import { createTestRing } from "../rings/createRing";
import { isDue, sortByDueTime } from "../rings/ringTiming";
import { applySessionEvent } from "../session/sessionLifecycle";
import { reduceTimerRuns, type TimerEvent } from "../timer/reduceTimerRuns";
import { isFinished } from "../timer/timerRun";

const SESSION_EVENT_TYPES = [
  "ringSilenced",
  "repCounted",
  "emergencyCodeAccepted",
] as const;

type UserSessionEvent = { type: (typeof SESSION_EVENT_TYPES)[number] };

/** Everything that the user can do to the state. */
export type AppEvent =
  | AlarmEvent
  | TimerEvent
  | UserSessionEvent
  | { type: "wakeUpConfirmed" }
  | { type: "testAlarmRequested" }
  | { type: "settingsChanged"; changes: Partial<Omit<Settings, "totalReps">> }
  | { type: "historyCleared" }
  | { type: "missedAlarmDismissed"; alarmId: string }
  | { type: "quarantineNoticeDismissed" };

export function isSessionEvent(event: AppEvent): event is UserSessionEvent {
  return SESSION_EVENT_TYPES.some((type) => type === event.type);
}

/** Throws if the event carries invalid values. */
export function reduceAppState(
  state: AppState,
  event: AppEvent,
  nowMs: number,
  timeZone: string,
): AppState {
  if (isSessionEvent(event)) {
    return applySessionEvent(state, { type: event.type, nowMs });
  }
  switch (event.type) {
    case "alarmSaved":
    case "alarmToggled":
    case "alarmSkipToggled":
    case "alarmDeleted":
    case "alarmRestored":
      return {
        ...state,
        alarms: reduceAlarms(state.alarms, event, nowMs, timeZone),
        pendingRings: removeItems(
          state.pendingRings,
          (ring) => ring.isWakeUpCheck && turnsAlarmOff(event, ring.sourceId),
        ),
      };
    case "timerStarted":
    case "timerPaused":
    case "timerResumed":
    case "timerExtended":
    case "timerCancelled":
      return {
        ...state,
        timerRuns: reduceTimerRuns(state.timerRuns, event, nowMs),
      };
    case "wakeUpConfirmed":
      return {
        ...state,
        pendingRings: removeItems(
          state.pendingRings,
          (ring) => ring.isWakeUpCheck && !isDue(ring, nowMs),
        ),
      };
    case "testAlarmRequested":
      return {
        ...state,
        pendingRings: sortByDueTime([
          ...removeItems(state.pendingRings, (ring) => ring.source === "test"),
          createTestRing(state.settings.defaultSoundId, nowMs),
        ]),
      };
    case "settingsChanged":
      return {
        ...state,
        settings: settingsSchema.parse({ ...state.settings, ...event.changes }),
      };
    case "historyCleared":
      return {
        ...rebuildTotals(state, []),
        timerRuns: removeItems(state.timerRuns, isFinished),
        unrecordedSessions: [],
      };
    case "missedAlarmDismissed":
      return {
        ...state,
        missedAlarms: removeItems(
          state.missedAlarms,
          ({ alarmId }) => alarmId === event.alarmId,
        ),
      };
    case "quarantineNoticeDismissed":
      return { ...state, hasQuarantineNotice: false };
  }
}

function turnsAlarmOff(event: AlarmEvent, alarmId: string): boolean {
  const isTurningOff =
    event.type === "alarmDeleted" ||
    (event.type === "alarmToggled" && !event.enabled);
  return isTurningOff && event.alarmId === alarmId;
}
