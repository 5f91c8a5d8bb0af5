import { Mutex } from "async-mutex";

import { hasSchedulingFailedAtom } from "../../atoms/faultAtoms";
import type { NotificationKind } from "../../core/platform/notifications";
import { getAudibleRing, getWakeUpPrompt } from "../../core/rings/ringQueries";
import { isDue } from "../../core/rings/ringTiming";
import { dismissNotifications } from "../../core/scheduling/dismissNotifications";
import { createScheduledNotifications } from "../../core/scheduling/notificationContent";
import type { PlannedNotification } from "../../core/scheduling/notificationSeries";
import {
  type NotificationSync,
  SCHEDULER_TIMEOUT_MS,
} from "../../core/scheduling/notificationSync";
import type { Snapshot } from "../../core/state/stateQueue";
import { SECOND_MS } from "../../core/time/units";
import { withTimeout } from "../../core/time/withTimeout";
import type { RuntimeContext } from "./types";

/**
 * While the app's own sound is audible, each follow-up is cancelled this long
 * before it fires. If the process dies, the next one rings.
 */
const SUPPRESSION_LEAD_MS = 5 * SECOND_MS;

type ApplyNotifications = (
  snapshot: Snapshot,
  isSoundAudible: boolean,
) => Promise<void>;

/** Runs outside the state queue, so that a slow scheduler delays no rep and no save. */
export function createNotificationEffect(
  { services, store, i18n }: RuntimeContext,
  sync: NotificationSync,
): ApplyNotifications {
  const mutex = new Mutex();
  let latestRequest: { snapshot: Snapshot; isSoundAudible: boolean } | null =
    null;

  async function syncPending(
    { state, plan, nowMs }: Snapshot,
    isSoundAudible: boolean,
  ): Promise<void> {
    const expected = isSoundAudible
      ? plan.filter(
          (notification) => getSuppressionMs(notification, nowMs) > nowMs,
        )
      : plan;
    const isSuperseded = (): boolean => latestRequest !== null;
    const [{ status }] = await Promise.allSettled([
      sync.syncNotifications(
        createScheduledNotifications(state, expected, i18n.t),
        isSuperseded,
      ),
    ]);
    // A superseded sync stops early, so its success proves nothing.
    if (status === "rejected" || !isSuperseded()) {
      store.set(hasSchedulingFailedAtom, status === "rejected");
    }
  }

  async function dismissObsolete(
    { state, nowMs, nextDeadlineMs }: Snapshot,
    isSoundAudible: boolean,
  ): Promise<void> {
    // After the snapshot's deadline, a notification may just have started to ring.
    const isOutdated = (): boolean =>
      services.clock.getNowMs() >= nextDeadlineMs;
    const kinds: NotificationKind[] = [];
    if (isSoundAudible || !getAudibleRing(state, nowMs)) {
      kinds.push("ring");
    }
    if (!getWakeUpPrompt(state, nowMs)) {
      kinds.push("wakeUpCheck");
    }
    await withTimeout(
      dismissNotifications(services.scheduler, kinds, isOutdated),
      SCHEDULER_TIMEOUT_MS,
    );
  }

  /** Includes the requests that arrive meanwhile, so that a headless task outlasts the last sync. */
  async function syncLatestRequests(): Promise<void> {
    while (latestRequest) {
      const { snapshot, isSoundAudible } = latestRequest;
      latestRequest = null;
      await syncPending(snapshot, isSoundAudible);
    }
  }

  return async (snapshot, isSoundAudible) => {
    latestRequest = { snapshot, isSoundAudible };
    await Promise.all([
      mutex.runExclusive(syncLatestRequests),
      // A dismissal stops a sound, so it waits for no sync. The next snapshot repeats a failed one.
      Promise.allSettled([dismissObsolete(snapshot, isSoundAudible)]),
    ]);
  };
}

/** Returns when the next follow-up must be cancelled while the app's sound is audible, or Infinity. */
export function getNextSuppressionMs({ plan, nowMs }: Snapshot): number {
  return Math.min(
    ...plan
      .map((notification) => getSuppressionMs(notification, nowMs))
      .filter((timeMs) => timeMs > nowMs),
  );
}

function getSuppressionMs(
  { ring, fireAtMs }: PlannedNotification,
  nowMs: number,
): number {
  return isDue(ring, nowMs) ? fireAtMs - SUPPRESSION_LEAD_MS : Infinity;
}
