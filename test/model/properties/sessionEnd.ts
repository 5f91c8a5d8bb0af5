import { trackSessions } from "../oracle/sessions";
import type { Step } from "../trace";

/** Also requires that the last rep and the code do end a session. */
export function* findInvalidSessionEnds(steps: Step[]): Generator<string> {
  for (const [index, step] of trackSessions(steps).entries()) {
    const { openSession, closedSession, after } = step;
    if (closedSession && !closedSession.endCause) {
      yield `Step ${index}: the session of ${closedSession.sourceId} ended without a cause`;
    }
    if (after.isRunning && openSession?.endCause) {
      yield `Step ${index}: the session of ${openSession.sourceId} is open after ${openSession.endCause}`;
    }
  }
}
