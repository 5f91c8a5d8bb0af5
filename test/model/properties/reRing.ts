import { MINUTE_MS } from "../../../src/core/time/units";
import { getLastSync } from "../oracle/scheduling";
import { type SessionStep, trackSessions } from "../oracle/sessions";
import type { Step } from "../trace";

/** What a re-ring series covers at least while the app cannot run. */
const HORIZON_MS = 9 * MINUTE_MS;

/** Requires a notification of the open session within the next 60 s. */
export function* findMissingReRings(steps: Step[]): Generator<string> {
  let lastSync: SessionStep | null = null;

  for (const [index, step] of trackSessions(steps).entries()) {
    // An ended session must not ring again, even if a failed write leaves it open in storage.
    lastSync = getLastSync(step.closedSession ? null : lastSync, step);
    const { openSession, after } = step;
    if (
      !openSession ||
      lastSync?.openSession?.id !== openSession.id ||
      after.nowMs > lastSync.after.nowMs + HORIZON_MS
    ) {
      continue;
    }

    const isPending = after.notifications.some(
      ({ id, fireAtMs }) =>
        fireAtMs <= after.nowMs + MINUTE_MS && id.includes(openSession.id),
    );
    if (!isPending) {
      yield `Step ${index}: the session of ${openSession.sourceId} has no notification within 60 s`;
    }
  }
}
