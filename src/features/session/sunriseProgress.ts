import type { SquatSession } from "../../models/session";

/** The rest of the sunrise is kept for the summary. */
const PROGRESS_AT_LAST_REP = 0.8;

export function getSunriseProgress({ reps, target }: SquatSession): number {
  return (PROGRESS_AT_LAST_REP * reps) / target;
}
