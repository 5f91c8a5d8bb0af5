import type { AppState } from "../../models/appState";
import type { PendingRing } from "../../models/ring";
import type { TimerRun } from "../../models/timerRun";
import { advanceAlarm } from "../alarms/advanceAlarm";
import { addMissedAlarm } from "../alarms/missedAlarms";
import { mapItems, removeItems } from "../lists";
import { createTimerRing } from "../rings/createRing";
import { hasOpenOccurrence } from "../rings/ringQueries";
import { isExpired, sortByDueTime } from "../rings/ringTiming";
import { expireIdleTimeout } from "../session/sessionLifecycle";
import { finishRun, getEndMs, isFinished } from "../timer/timerRun";
import { clampDeadlines } from "./clampDeadlines";

const MAX_TIMER_HISTORY_COUNT = 50;

/** Decides from the state and the clock alone what is idle, due, missed or over. */
export function reconcileState(
  state: AppState,
  nowMs: number,
  timeZone: string,
): AppState {
  let result = clampDeadlines(state, nowMs);
  result = expireIdleTimeout(result, nowMs);
  result = queueDueAlarms(result, nowMs, timeZone);
  result = queueDueTimer(result, nowMs);
  result = removeExpiredRings(result, nowMs);
  result = closeEndedOccurrences(result, nowMs);
  return trimTimerHistory(result);
}

function queueDueAlarms(
  state: AppState,
  nowMs: number,
  timeZone: string,
): AppState {
  let { pendingRings, missedAlarms } = state;
  const alarms = mapItems(state.alarms, (stored) => {
    const { alarm, dueRing, supersededRing } = advanceAlarm(
      stored,
      nowMs,
      timeZone,
      state.session !== null,
    );
    if (supersededRing) {
      missedAlarms = addMissedAlarm(missedAlarms, supersededRing);
    }
    if (dueRing) {
      pendingRings = queueRing(pendingRings, dueRing);
    }
    return alarm;
  });
  return { ...state, alarms, pendingRings, missedAlarms };
}

function queueDueTimer(state: AppState, nowMs: number): AppState {
  const [run, ...olderRuns] = state.timerRuns;
  const endMs = run ? getEndMs(run) : null;
  if (!run || endMs === null || endMs > nowMs) {
    return state;
  }
  const ring = createTimerRing(run, endMs, state.settings.defaultSoundId);
  return {
    ...state,
    timerRuns: [{ ...run, state: "ringing" }, ...olderRuns],
    pendingRings: queueRing(state.pendingRings, ring),
  };
}

/** An alarm or timer that is restored from a backup can fall due a second time. */
function queueRing(rings: PendingRing[], ring: PendingRing): PendingRing[] {
  return rings.some(({ id }) => id === ring.id)
    ? rings
    : sortByDueTime([...rings, ring]);
}

/** A ring does not expire while it waits for an open session. */
function removeExpiredRings(state: AppState, nowMs: number): AppState {
  const expiredRings = state.session
    ? []
    : state.pendingRings.filter((ring) => isExpired(ring, nowMs));
  return {
    ...state,
    pendingRings: removeItems(state.pendingRings, (ring) =>
      expiredRings.includes(ring),
    ),
    missedAlarms: expiredRings.reduce(addMissedAlarm, state.missedAlarms),
  };
}

/** Disables a one-off alarm after its ring, and marks a timer whose ring expired as missed. */
function closeEndedOccurrences(state: AppState, nowMs: number): AppState {
  return {
    ...state,
    alarms: mapItems(state.alarms, (alarm) =>
      alarm.enabled &&
      alarm.nextDate === null &&
      !hasOpenOccurrence(state, alarm.id)
        ? { ...alarm, enabled: false }
        : alarm,
    ),
    timerRuns: mapItems(state.timerRuns, (run) =>
      run.state === "ringing" && !hasOpenOccurrence(state, run.id)
        ? finishRun(run, "missed", nowMs)
        : run,
    ),
  };
}

function trimTimerHistory(state: AppState): AppState {
  const excessRuns: TimerRun[] = state.timerRuns
    .filter(isFinished)
    .slice(MAX_TIMER_HISTORY_COUNT);
  return {
    ...state,
    timerRuns: removeItems(state.timerRuns, (run) => excessRuns.includes(run)),
  };
}
