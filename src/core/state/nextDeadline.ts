import type { AppState } from "../../models/appState";
import { getDueMs, getExpiryMs, getPromptMs } from "../rings/ringTiming";
import { listReRings } from "../scheduling/notificationSeries";
import { getIdleDeadlineMs, IDLE_WARNING_MS } from "../session/reduceSession";
import { getEpochMs } from "../time/timeZone";
import { getEndMs } from "../timer/timerRun";

/** Returns when the passage of time next changes the state or an effect, or Infinity. */
export function getNextDeadlineMs(
  state: AppState,
  nowMs: number,
  timeZone: string,
): number {
  const idleDeadlineMs = getIdleDeadlineMs(state.session) ?? Infinity;
  // Each re-ring that passes makes room for another at the end of the series.
  const [nextReRing] = state.session ? listReRings(state.session, nowMs) : [];
  const deadlinesMs = [
    idleDeadlineMs - IDLE_WARNING_MS,
    nextReRing?.fireAtMs ?? Infinity,
    ...state.alarms.flatMap((alarm) =>
      [alarm.nextDate, alarm.skippedDate].map((date) =>
        date ? getEpochMs(date, alarm, timeZone) : Infinity,
      ),
    ),
    ...state.timerRuns.map((run) => getEndMs(run) ?? Infinity),
    ...state.pendingRings.filter((ring) => ring.isWakeUpCheck).map(getPromptMs),
    ...state.pendingRings.map(getDueMs),
    ...state.pendingRings.map(getExpiryMs),
  ];
  return Math.min(...deadlinesMs.filter((deadlineMs) => deadlineMs > nowMs));
}
