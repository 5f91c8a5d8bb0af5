import type { AppState } from "../../models/appState";
import type { LocalDate } from "../../models/fields";
import type { DailyStat } from "../../models/records";
import type { SquatSession } from "../../models/session";
import { addStreakDate } from "./streaks";

export function getDailyStat(
  stats: DailyStat[],
  localDate: LocalDate,
): DailyStat {
  return (
    stats.find((stat) => stat.localDate === localDate) ?? {
      localDate,
      reps: 0,
      sessions: 0,
    }
  );
}

export function addSessionToStats(
  stats: DailyStat[],
  session: SquatSession,
): DailyStat[] {
  const stat = getDailyStat(stats, session.localDate);
  return [
    ...stats.filter((other) => other !== stat),
    {
      localDate: stat.localDate,
      reps: stat.reps + session.reps,
      sessions: stat.sessions + 1,
    },
  ];
}

/** Adds `addedReps`, which `stat` already includes, to the total, the best day and the streaks. */
export function addToTotals(
  state: AppState,
  stat: DailyStat,
  addedReps: number,
): AppState {
  const { bestDayReps, streaks } = state.recordSummary;
  return {
    ...state,
    settings: {
      ...state.settings,
      totalReps: state.settings.totalReps + addedReps,
    },
    recordSummary: {
      bestDayReps: Math.max(bestDayReps, stat.reps),
      streaks: stat.reps > 0 ? addStreakDate(streaks, stat.localDate) : streaks,
    },
  };
}

/** Replaces the total, the best day and the streaks with those of `stats`. */
export function rebuildTotals(state: AppState, stats: DailyStat[]): AppState {
  const emptyState: AppState = {
    ...state,
    settings: { ...state.settings, totalReps: 0 },
    recordSummary: { bestDayReps: 0, streaks: [] },
  };
  return stats.reduce(
    (result, stat) => addToTotals(result, stat, stat.reps),
    emptyState,
  );
}
