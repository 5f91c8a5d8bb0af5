import type { PendingRing } from "../../models/ring";
import type { SquatSession } from "../../models/session";
import type { NotificationKind } from "../platform/notifications";
import { createSessionRing } from "../rings/createRing";
import {
  FOLLOW_UP_COUNT,
  FOLLOW_UP_INTERVAL_MS,
  getDueMs,
  getPromptMs,
} from "../rings/ringTiming";
import { getIdleDeadlineMs } from "../session/reduceSession";

const IDLE_ID_SUFFIX = ":idle";

export interface PlannedNotification {
  id: string;
  fireAtMs: number;
  kind: NotificationKind;
  ring: PendingRing;
}

/** Lists the notification at the ring's due time, preceded by the prompt of a wake-up check. */
export function listMainNotifications(
  ring: PendingRing,
): PlannedNotification[] {
  const main = listSeriesNotifications(ring, 0, 1);
  if (!ring.isWakeUpCheck) {
    return main;
  }
  return [
    {
      id: `${ring.id}:prompt`,
      fireAtMs: getPromptMs(ring),
      kind: "wakeUpCheck",
      ring,
    },
    ...main,
  ];
}

export function listFollowUps(ring: PendingRing): PlannedNotification[] {
  return listSeriesNotifications(ring, 1, FOLLOW_UP_COUNT);
}

/**
 * Lists what rings again if the app is locked or killed during `session`. The
 * follow-ups lie at fixed intervals from the session's start, so that a rep
 * moves only the notification at the idle deadline.
 */
export function listReRings(
  session: SquatSession,
  nowMs: number,
): PlannedNotification[] {
  const ring = createSessionRing(session);
  const deadlineMs = getIdleDeadlineMs(session);
  const elapsedMs = (deadlineMs ?? nowMs) - getDueMs(ring);
  const followUps = listSeriesNotifications(
    ring,
    Math.floor(elapsedMs / FOLLOW_UP_INTERVAL_MS) + 1,
    FOLLOW_UP_COUNT,
  );
  if (deadlineMs === null) {
    return followUps;
  }
  return [
    { id: ring.id + IDLE_ID_SUFFIX, fireAtMs: deadlineMs, kind: "ring", ring },
    ...followUps,
  ];
}

/** Whether `id` is that of the notification at a session's idle deadline. */
export function isIdleNotification(id: string): boolean {
  return id.endsWith(IDLE_ID_SUFFIX);
}

function listSeriesNotifications(
  ring: PendingRing,
  firstIndex: number,
  count: number,
): PlannedNotification[] {
  const dueMs = getDueMs(ring);
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      id: `${ring.id}:${index}`,
      fireAtMs: dueMs + index * FOLLOW_UP_INTERVAL_MS,
      kind: "ring",
      ring,
    };
  });
}
