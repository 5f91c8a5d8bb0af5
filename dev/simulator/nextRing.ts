import { appStateAtom } from "../../src/atoms/stateAtoms";
import { planNotifications } from "../../src/core/scheduling/planNotifications";
import type { FakePhone } from "../../test/fakes/fakePhone";

/** Returns when the next ring, re-ring, follow-up or wake-up prompt is due, or null. */
export function getNextRingMs({
  clock,
  scheduler,
  getRuntime,
}: FakePhone): number | null {
  const state = getRuntime()?.store.get(appStateAtom);
  // A running app also rings for what it has failed to schedule.
  const plan = state
    ? planNotifications(
        state,
        clock.getNowMs(),
        clock.getTimeZone(),
        scheduler.pendingLimit,
      )
    : [];
  const fireTimesMs = [...plan, ...scheduler.pending.values()].map(
    ({ fireAtMs }) => fireAtMs,
  );
  return fireTimesMs.length > 0 ? Math.min(...fireTimesMs) : null;
}
