import {
  addSessionToStats,
  rebuildTotals,
} from "../../src/core/records/dailyStats";
import {
  getDailyStatsKey,
  getSessionsKey,
  getStateKey,
} from "../../src/core/storage/keys";
import { STATE_FIELDS } from "../../src/core/storage/loadState";
import { getMonth } from "../../src/core/time/localDate";
import type { AppState } from "../../src/models/appState";
import type { DailyStat } from "../../src/models/records";
import type { SquatSession } from "../../src/models/session";

/** Returns the storage of an app in `state`. If `history` has sessions, they determine the totals. */
export function createStorageEntries(
  state: AppState,
  history: SquatSession[] = [],
): Record<string, string> {
  const entries: Record<string, string> = {};
  const allStats: DailyStat[] = [];
  const months = new Set(
    history.map(({ localDate }) => getMonth(localDate)).sort(),
  );

  for (const month of months) {
    const sessions = history.filter(
      ({ localDate }) => getMonth(localDate) === month,
    );
    const stats = sessions.reduce(addSessionToStats, []);
    entries[getSessionsKey(month)] = JSON.stringify(sessions);
    entries[getDailyStatsKey(month)] = JSON.stringify(stats);
    allStats.push(...stats);
  }

  const storedState =
    history.length > 0 ? rebuildTotals(state, allStats) : state;
  for (const field of STATE_FIELDS) {
    entries[getStateKey(field)] = JSON.stringify(storedState[field]);
  }
  return entries;
}
