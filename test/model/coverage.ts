import { type SessionStep, trackSessions } from "./oracle/sessions";
import { isKill, isRollback, type Step } from "./trace";

/** The situations without which a property would hold trivially. */
const SITUATIONS: Record<string, (step: SessionStep) => unknown> = {
  completion: ({ closedSession }) => closedSession?.endCause === "completion",
  emergencyStop: ({ closedSession }) => closedSession?.endCause === "code",
  tenMinuteRule: ({ closedSession }) =>
    closedSession?.endCause === "tenMinuteRule",
  timerSession: ({ after }) => after.session?.source === "timer",
  reRing: ({ after }) => after.session?.state === "reRinging",
  overlap: ({ after }) => after.session && after.dueRingCount > 0,
  killInSession: (step) => isKill(step) && step.before.session,
  timeChangeInSession: ({ action, openSession }) =>
    action === "changeTime" && openSession,
  repDuringStorageFault: ({ event, after }) =>
    event?.type === "repCounted" && after.hasStorageFault,
  sessionDuringSchedulerFault: ({ after }) =>
    after.session && after.hasSchedulerFault,
  discardedEdit: ({ action, event }) => action === "dispatch" && !event,
  rollback: isRollback,
};

export const SITUATION_NAMES = Object.keys(SITUATIONS);

export function listSituations(steps: Step[]): string[] {
  const sessionSteps = trackSessions(steps);
  return SITUATION_NAMES.filter((name) => sessionSteps.some(SITUATIONS[name]!));
}
