import { MINUTE_MS } from "../../../src/core/time/units";
import type { SquatSession } from "../../../src/models/session";
import { isKill, isRollback, type Step } from "../trace";

interface ExpectedSession extends Pick<
  SquatSession,
  "id" | "source" | "sourceId" | "target" | "reps" | "hasWakeUpCheck"
> {
  startedMs: number;
  /** Whether the app has been killed and not relaunched. */
  isInterrupted: boolean;
  /** "tenMinuteRule" allows the session to end. The other causes require it. */
  endCause: "completion" | "code" | "tenMinuteRule" | null;
}

export interface SessionStep extends Step {
  /** The session that is open after the step, even if the app is not running. */
  openSession: ExpectedSession | null;
  /** The session that the app closed in the step. */
  closedSession: ExpectedSession | null;
}

/** Takes a session's start from the app, and derives its reps and its end cause from the steps. */
export function trackSessions(steps: Step[]): SessionStep[] {
  let openSession: ExpectedSession | null = null;

  return steps.map((step) => {
    const { isRunning, session, storageEntries } = step.after;
    if (isRollback(step)) {
      openSession = createExpectedSession(
        JSON.parse(storageEntries["v1:session"]!),
      );
    }
    openSession &&= applyStep(openSession, step);

    let closedSession: ExpectedSession | null = null;
    if (isRunning && session?.id !== openSession?.id) {
      closedSession = openSession;
      openSession = createExpectedSession(session);
    } else if (isRunning && openSession?.isInterrupted) {
      openSession = { ...openSession, isInterrupted: false, endCause: null };
    }
    return { ...step, openSession, closedSession };
  });
}

function createExpectedSession(
  session: SquatSession | null,
): ExpectedSession | null {
  return (
    session && {
      ...session,
      startedMs: Date.parse(session.startedAt),
      isInterrupted: false,
      endCause: null,
    }
  );
}

function applyStep(previous: ExpectedSession, step: Step): ExpectedSession {
  const { nowMs } = step.after;
  const session = {
    ...previous,
    reps: previous.reps + (step.event?.type === "repCounted" ? 1 : 0),
    startedMs: Math.min(previous.startedMs, nowMs),
    isInterrupted: previous.isInterrupted || isKill(step),
  };
  if (session.reps >= session.target) {
    session.endCause = "completion";
  } else if (step.event?.type === "emergencyCodeAccepted") {
    session.endCause = "code";
  } else if (
    session.isInterrupted &&
    nowMs - session.startedMs >= 10 * MINUTE_MS
  ) {
    session.endCause = "tenMinuteRule";
  }
  return session;
}
