import type { StoredState } from "../../models/appState";
import type { LocalMonth } from "../time/localDate";

export const FORMAT_VERSION = 1;
/** The only unversioned record. It tells an older release not to touch the others. */
export const FORMAT_VERSION_KEY = "formatVersion";

const KEY_PREFIX = `v${FORMAT_VERSION}:`;
export const SESSIONS_KEY_PREFIX = `${KEY_PREFIX}sessions:`;
export const DAILY_STATS_KEY_PREFIX = `${KEY_PREFIX}dailyStats:`;

export function getStateKey(field: keyof StoredState): string {
  return KEY_PREFIX + field;
}

export function getSessionsKey(month: LocalMonth): string {
  return SESSIONS_KEY_PREFIX + month;
}

export function getDailyStatsKey(month: LocalMonth): string {
  return DAILY_STATS_KEY_PREFIX + month;
}

export function getQuarantineKey(key: string, nowMs: number): string {
  return `quarantine:${key}:${nowMs}`;
}
