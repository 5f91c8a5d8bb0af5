import type { AppState } from "../../models/appState";
import { type DailyStat, dailyStatSchema } from "../../models/records";
import { type SquatSession, squatSessionSchema } from "../../models/session";
import {
  addSessionToStats,
  addToTotals,
  getDailyStat,
} from "../records/dailyStats";
import { getMonth, type LocalMonth } from "../time/localDate";
import { createListDecoder } from "./decoders";
import {
  DAILY_STATS_KEY_PREFIX,
  getDailyStatsKey,
  getSessionsKey,
  SESSIONS_KEY_PREFIX,
} from "./keys";
import type { RecordStore } from "./recordStore";

// History is partitioned by month, so that the cost of reading or adding a
// session does not depend on how many years are stored.

const decodeSessions = createListDecoder(squatSessionSchema);
const decodeDailyStats = createListDecoder(dailyStatSchema);

export async function readSessions(
  store: RecordStore,
  month: LocalMonth,
): Promise<SquatSession[]> {
  const key = getSessionsKey(month);
  const text = await readListText(store, key);
  const { value, isCorrupt } = decodeSessions(text);
  if (isCorrupt) {
    store.queueRepair(key, text, value);
  }
  return value;
}

/** Corrupt stats are recomputed from the month's sessions. */
export async function readDailyStats(
  store: RecordStore,
  month: LocalMonth,
): Promise<DailyStat[]> {
  const key = getDailyStatsKey(month);
  const text = await readListText(store, key);
  const { value, isCorrupt } = decodeDailyStats(text);
  if (!isCorrupt) {
    return value;
  }
  const recomputedStats = (await readSessions(store, month)).reduce(
    addSessionToStats,
    [],
  );
  store.queueRepair(key, text, recomputedStats);
  return recomputedStats;
}

export async function readAllDailyStats(
  store: RecordStore,
): Promise<DailyStat[]> {
  const keys = await store.listKeys(DAILY_STATS_KEY_PREFIX);
  const months = keys
    .map((key) => key.slice(DAILY_STATS_KEY_PREFIX.length))
    .sort();
  return (
    await Promise.all(months.map((month) => readDailyStats(store, month)))
  ).flat();
}

/**
 * Adds `state.unrecordedSessions` to the totals, and returns the monthly records
 * to write with them. Test sessions are dropped.
 */
export async function recordSessions(
  store: RecordStore,
  state: AppState,
): Promise<{ state: AppState; values: Record<string, unknown> }> {
  const sessionsByKey: Record<string, SquatSession[]> = {};
  const statsByKey: Record<string, DailyStat[]> = {};
  let result: AppState = { ...state, unrecordedSessions: [] };

  for (const session of state.unrecordedSessions.filter(
    ({ source }) => source !== "test",
  )) {
    const month = getMonth(session.localDate);
    const sessionsKey = getSessionsKey(month);
    const statsKey = getDailyStatsKey(month);
    const sessions =
      sessionsByKey[sessionsKey] ?? (await readSessions(store, month));
    const stats = addSessionToStats(
      statsByKey[statsKey] ?? (await readDailyStats(store, month)),
      session,
    );

    sessionsByKey[sessionsKey] = [...sessions, session];
    statsByKey[statsKey] = stats;
    result = addToTotals(
      result,
      getDailyStat(stats, session.localDate),
      session.reps,
    );
  }
  return { state: result, values: { ...sessionsByKey, ...statsByKey } };
}

/** Returns an empty value for every monthly record, so that clearing is part of one atomic write. */
export async function createEmptyHistory(
  store: RecordStore,
): Promise<Record<string, unknown>> {
  const keys = [
    ...(await store.listKeys(SESSIONS_KEY_PREFIX)),
    ...(await store.listKeys(DAILY_STATS_KEY_PREFIX)),
  ];
  return Object.fromEntries(keys.map((key) => [key, []]));
}

async function readListText(store: RecordStore, key: string): Promise<string> {
  return (await store.readTexts([key]))[key] ?? "[]";
}
