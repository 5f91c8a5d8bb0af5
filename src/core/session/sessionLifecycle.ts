import type { AppState } from "../../models/appState";
import type { PendingRing } from "../../models/ring";
import type { SquatSession } from "../../models/session";
import { addMissedAlarm } from "../alarms/missedAlarms";
import { mapItems } from "../lists";
import {
  createSessionRing,
  createWakeUpRing,
  pickRingDetails,
} from "../rings/createRing";
import { findWakeUpCheck } from "../rings/ringQueries";
import { isDue, sortByDueTime } from "../rings/ringTiming";
import { toInstant } from "../time/instant";
import { getLocalDate } from "../time/timeZone";
import { MINUTE_MS } from "../time/units";
import { finishRun } from "../timer/timerRun";
import {
  getIdleDeadlineMs,
  reduceSession,
  type SessionEvent,
} from "./reduceSession";

const RESUME_TIMEOUT_MS = 10 * MINUTE_MS;

/** Starts a session for the first due ring, unless one is open. */
export function startDueSession(
  state: AppState,
  sessionId: string,
  nowMs: number,
  timeZone: string,
): AppState {
  const [ring, ...pendingRings] = state.pendingRings;
  if (state.session || !ring || !isDue(ring, nowMs)) {
    return state;
  }
  const session: SquatSession = {
    ...pickRingDetails(ring),
    id: sessionId,
    isWakeUpCheck: ring.isWakeUpCheck,
    reps: 0,
    state: "ringing",
    ringCount: 1,
    startedAt: toInstant(nowMs),
    lastRepAt: null,
    idleDeadlineAt: null,
    endedAt: null,
    localDate: getLocalDate(nowMs, timeZone),
  };
  return { ...state, session, pendingRings };
}

export function expireIdleTimeout(state: AppState, nowMs: number): AppState {
  const deadlineMs = getIdleDeadlineMs(state.session);
  const isExpired = deadlineMs !== null && deadlineMs <= nowMs;
  return isExpired
    ? applySessionEvent(state, { type: "idleTimeoutExpired", nowMs })
    : state;
}

/** Applies the relaunch rule: a session that started 10 minutes ago or more is force-stopped and reported as missed. */
export function expireInterruptedSession(
  state: AppState,
  nowMs: number,
): AppState {
  const { session } = state;
  if (!session || nowMs - Date.parse(session.startedAt) < RESUME_TIMEOUT_MS) {
    return state;
  }
  return {
    ...applySessionEvent(state, { type: "resumeTimeoutExpired", nowMs }),
    missedAlarms: addMissedAlarm(
      state.missedAlarms,
      createSessionRing(session),
    ),
  };
}

/** Applies `event` to the open session and, if that ends it, to the rest of the state. */
export function applySessionEvent(
  state: AppState,
  event: SessionEvent,
): AppState {
  if (!state.session) {
    return state;
  }
  const session = reduceSession(state.session, event);
  if (session.state !== "completed" && session.state !== "forceStopped") {
    return { ...state, session };
  }

  const outcome = session.state;
  const isEndedByUser = event.type !== "resumeTimeoutExpired";
  return {
    ...state,
    session: null,
    unrecordedSessions: [...state.unrecordedSessions, session],
    timerRuns: mapItems(state.timerRuns, (run) =>
      run.id === session.sourceId ? finishRun(run, outcome, event.nowMs) : run,
    ),
    pendingRings: isEndedByUser
      ? sortByDueTime([
          ...restartQueuedRings(state.pendingRings, event.nowMs),
          ...listNextWakeUpCheck(state.pendingRings, session, event.nowMs),
        ])
      : state.pendingRings,
  };
}

/** A ring that waited for a session is due from the session's end, however long it waited. */
function restartQueuedRings(
  rings: PendingRing[],
  nowMs: number,
): PendingRing[] {
  const now = toInstant(nowMs);
  return rings
    .filter((ring) => !ring.isWakeUpCheck)
    .map((ring) =>
      isDue(ring, nowMs) ? { ...ring, createdAt: now, dueAt: now } : ring,
    );
}

/** A wake-up check follows the latest squats. An emergency stop cancels it. */
function listNextWakeUpCheck(
  rings: PendingRing[],
  session: SquatSession,
  nowMs: number,
): PendingRing[] {
  const details = session.hasWakeUpCheck ? session : findWakeUpCheck(rings);
  return details && session.state === "completed"
    ? [createWakeUpRing(details, nowMs)]
    : [];
}
