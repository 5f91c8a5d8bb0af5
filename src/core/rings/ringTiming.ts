import type { PendingRing } from "../../models/ring";
import { MINUTE_MS, SECOND_MS } from "../time/units";

/** A notification's sound lasts at most 30 s, so follow-ups continue it for 10 minutes. */
export const FOLLOW_UP_INTERVAL_MS = 30 * SECOND_MS;
export const FOLLOW_UP_COUNT = 20;

export const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;
export const WAKE_UP_PROMPT_DELAY_MS = 5 * MINUTE_MS;
export const WAKE_UP_ANSWER_TIMEOUT_MS = 60 * SECOND_MS;

export function getDueMs(ring: PendingRing): number {
  return Date.parse(ring.dueAt);
}

/** Returns when the sound of the last follow-up ends. */
export function getExpiryMs(ring: PendingRing): number {
  return getDueMs(ring) + (FOLLOW_UP_COUNT + 1) * FOLLOW_UP_INTERVAL_MS;
}

/** Returns when a wake-up check asks "Still awake?". */
export function getPromptMs(ring: PendingRing): number {
  return getDueMs(ring) - WAKE_UP_ANSWER_TIMEOUT_MS;
}

export function isDue(ring: PendingRing, nowMs: number): boolean {
  return getDueMs(ring) <= nowMs;
}

export function isExpired(ring: PendingRing, nowMs: number): boolean {
  return getExpiryMs(ring) <= nowMs;
}

export function sortByDueTime(rings: PendingRing[]): PendingRing[] {
  return rings
    .map((ring) => ({ ring, dueMs: getDueMs(ring) }))
    .sort((first, second) => first.dueMs - second.dueMs)
    .map(({ ring }) => ring);
}
