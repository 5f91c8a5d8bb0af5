import { createAlarmOracle } from "../oracle/alarms";
import { type SessionStep, trackSessions } from "../oracle/sessions";
import { isRollback, type Step } from "../trace";

/** Something that may start one session. */
interface Trigger {
  sourceId: string;
  isAlarmOccurrence: boolean;
  /** "usedUnsaved" becomes "available" again if the app dies before storage recovers. */
  status: "available" | "used" | "usedUnsaved";
}

/** Requires each session to use a trigger of its source that no other session has used. */
export function* findRepeatedSessions(steps: Step[]): Generator<string> {
  const oracle = createAlarmOracle();
  const sessionIds = new Set<string>();
  const triggers = new Map<string, Trigger>();

  for (const [index, step] of trackSessions(steps).entries()) {
    updateStatuses(triggers, step);
    for (const { alarmId, key } of oracle.applyStep(step)) {
      triggers.set(
        key,
        triggers.get(key) ?? {
          sourceId: alarmId,
          isAlarmOccurrence: true,
          status: "available",
        },
      );
    }
    const requestedSourceId = getRequestedSourceId(step);
    if (requestedSourceId) {
      triggers.set(`step:${index}`, {
        sourceId: requestedSourceId,
        isAlarmOccurrence: false,
        status: "available",
      });
    }

    const { session, hasStorageFault } = step.after;
    if (!session || sessionIds.has(session.id)) {
      continue;
    }
    sessionIds.add(session.id);
    const [candidate, ...otherCandidates] = [...triggers]
      .filter(
        ([, { sourceId, status }]) =>
          sourceId === session.sourceId && status === "available",
      )
      .sort(
        ([, first], [, second]) =>
          Number(second.isAlarmOccurrence) - Number(first.isAlarmOccurrence),
      );
    if (!candidate) {
      yield `Step ${index}: ${session.sourceId} started a session without a new occurrence`;
      continue;
    }
    // With several candidates the used one is unknown, so its key stays free for a clock that is set back.
    const [key, trigger] = candidate;
    triggers.delete(key);
    triggers.set(otherCandidates.length > 0 ? session.id : key, {
      ...trigger,
      status: hasStorageFault ? "usedUnsaved" : "used",
    });
  }
}

/** Returns the source of the timer, test alarm or wake-up check that `step` sets. */
function getRequestedSourceId({
  event,
  closedSession,
}: SessionStep): string | null {
  if (event?.type === "timerStarted") {
    return event.draft.id;
  }
  if (event?.type === "testAlarmRequested") {
    return "test";
  }
  return closedSession?.hasWakeUpCheck &&
    closedSession.endCause === "completion"
    ? closedSession.sourceId
    : null;
}

function updateStatuses(triggers: Map<string, Trigger>, step: Step): void {
  const { isRunning, isInForeground, session, hasStorageFault } = step.after;
  // An open app without a session has handled every due occurrence, so the unused ones were missed.
  const isIdle =
    step.action === "settle" &&
    isRunning &&
    isInForeground &&
    !session &&
    !hasStorageFault;

  for (const [key, trigger] of triggers) {
    if (trigger.status === "usedUnsaved" && isRollback(step)) {
      trigger.status = "available";
    } else if (trigger.status === "usedUnsaved" && !hasStorageFault) {
      trigger.status = "used";
    } else if (
      trigger.status === "available" &&
      trigger.isAlarmOccurrence &&
      isIdle
    ) {
      triggers.delete(key);
    }
  }
}
