import type { AppState } from "../../models/appState";
import type { PendingRing } from "../../models/ring";
import type { SquatSession } from "../../models/session";
import type { TimerRun } from "../../models/timerRun";
import { mapItems } from "../lists";
import { getDueMs, sortByDueTime } from "../rings/ringTiming";
import { getIdleDeadlineMs, IDLE_TIMEOUT_MS } from "../session/reduceSession";
import { toInstant } from "../time/instant";
import { getEndMs, getTotalMs } from "../timer/timerRun";

/** Keeps each countdown within its full length after the clock is set back. */
export function clampDeadlines(state: AppState, nowMs: number): AppState {
  const pendingRings = mapItems(state.pendingRings, (ring) =>
    clampRing(ring, nowMs),
  );
  return {
    ...state,
    session:
      state.session &&
      clampIdleDeadline(clampStart(state.session, nowMs), nowMs),
    timerRuns: mapItems(state.timerRuns, (run) => clampRun(run, nowMs)),
    pendingRings:
      pendingRings === state.pendingRings
        ? pendingRings
        : sortByDueTime(pendingRings),
  };
}

/** The session's duration, its age and its re-ring series all count from `startedAt`. */
function clampStart(session: SquatSession, nowMs: number): SquatSession {
  return Date.parse(session.startedAt) > nowMs
    ? { ...session, startedAt: toInstant(nowMs) }
    : session;
}

function clampIdleDeadline(session: SquatSession, nowMs: number): SquatSession {
  const deadlineMs = getIdleDeadlineMs(session);
  const latestMs = nowMs + IDLE_TIMEOUT_MS;
  return deadlineMs !== null && deadlineMs > latestMs
    ? { ...session, idleDeadlineAt: toInstant(latestMs) }
    : session;
}

function clampRun(run: TimerRun, nowMs: number): TimerRun {
  const endMs = getEndMs(run);
  const latestMs = nowMs + getTotalMs(run);
  return endMs !== null && endMs > latestMs
    ? { ...run, endsAt: toInstant(latestMs) }
    : run;
}

function clampRing(ring: PendingRing, nowMs: number): PendingRing {
  const setBackMs = Date.parse(ring.createdAt) - nowMs;
  return setBackMs > 0
    ? {
        ...ring,
        createdAt: toInstant(nowMs),
        dueAt: toInstant(getDueMs(ring) - setBackMs),
      }
    : ring;
}
