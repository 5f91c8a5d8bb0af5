import type { SquatSession } from "../../models/session";
import { toInstant } from "../time/instant";
import { SECOND_MS } from "../time/units";

export const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
/** How long before a re-ring the warning cue plays. */
export const IDLE_WARNING_MS = 10 * SECOND_MS;

export interface SessionEvent {
  type:
    | "ringSilenced"
    | "repCounted"
    | "idleTimeoutExpired"
    | "emergencyCodeAccepted"
    | "resumeTimeoutExpired";
  nowMs: number;
}

/** The session's state machine. An event that does not apply returns `session` itself. */
export function reduceSession(
  session: SquatSession,
  event: SessionEvent,
): SquatSession {
  if (session.endedAt !== null) {
    return session;
  }
  const isActive = session.state === "active";
  switch (event.type) {
    case "ringSilenced":
      return isActive ? session : restartIdleTimeout(session, event.nowMs);
    case "repCounted":
      return isActive ? countRep(session, event.nowMs) : session;
    case "idleTimeoutExpired":
      return isActive
        ? {
            ...session,
            state: "reRinging",
            ringCount: session.ringCount + 1,
            idleDeadlineAt: null,
          }
        : session;
    case "emergencyCodeAccepted":
    case "resumeTimeoutExpired":
      return endSession(session, "forceStopped", event.nowMs);
  }
}

/** Returns when the session rings again, or null unless it is `active`. */
export function getIdleDeadlineMs(session: SquatSession | null): number | null {
  return session?.idleDeadlineAt ? Date.parse(session.idleDeadlineAt) : null;
}

function countRep(session: SquatSession, nowMs: number): SquatSession {
  const counted = {
    ...session,
    reps: session.reps + 1,
    lastRepAt: toInstant(nowMs),
  };
  return counted.reps >= counted.target
    ? endSession(counted, "completed", nowMs)
    : restartIdleTimeout(counted, nowMs);
}

function restartIdleTimeout(
  session: SquatSession,
  nowMs: number,
): SquatSession {
  return {
    ...session,
    state: "active",
    idleDeadlineAt: toInstant(nowMs + IDLE_TIMEOUT_MS),
  };
}

function endSession(
  session: SquatSession,
  state: "completed" | "forceStopped",
  nowMs: number,
): SquatSession {
  return { ...session, state, idleDeadlineAt: null, endedAt: toInstant(nowMs) };
}
