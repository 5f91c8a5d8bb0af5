import {
  addSessionToStats,
  getDailyStat,
  rebuildTotals,
} from "../../../src/core/records/dailyStats";
import { createAppState, createSession } from "../../fakes/factories";

test("returns zeros for a day without sessions", () => {
  expect(getDailyStat([], "2027-01-11")).toEqual({
    localDate: "2027-01-11",
    reps: 0,
    sessions: 0,
  });
});

test("adds a session to its own day only", () => {
  const stats = [
    { localDate: "2027-01-10", reps: 7, sessions: 1 },
    { localDate: "2027-01-11", reps: 10, sessions: 1 },
  ];

  expect(addSessionToStats(stats, createSession({ reps: 3 }))).toEqual([
    { localDate: "2027-01-10", reps: 7, sessions: 1 },
    { localDate: "2027-01-11", reps: 13, sessions: 2 },
  ]);
});

test("rebuilds the total and the best day from the daily stats", () => {
  const state = createAppState({ settings: { totalReps: 999 } });

  const result = rebuildTotals(state, [
    { localDate: "2027-01-10", reps: 20, sessions: 2 },
    { localDate: "2027-01-11", reps: 5, sessions: 1 },
  ]);

  expect(result).toMatchObject({
    settings: { totalReps: 25 },
    recordSummary: { bestDayReps: 20 },
  });
});

test("starts no streak on a day whose sessions have no reps", () => {
  const result = rebuildTotals(createAppState(), [
    { localDate: "2027-01-11", reps: 0, sessions: 1 },
  ]);

  expect(result.recordSummary.streaks).toEqual([]);
});
