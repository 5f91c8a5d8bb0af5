import { z } from "zod";

import { countSchema, localDateSchema } from "./fields";

export const dailyStatSchema = z.object({
  localDate: localDateSchema,
  reps: countSchema,
  sessions: countSchema,
});

/** Consecutive days with at least one rep. Both dates are included. */
const streakSchema = z.object({
  firstDate: localDateSchema,
  lastDate: localDateSchema,
});

/** All-time figures, stored so that no screen has to read the whole history. */
export const recordSummarySchema = z.object({
  bestDayReps: countSchema,
  /** The latest streaks, oldest first. */
  streaks: z.array(streakSchema),
});

export type DailyStat = z.infer<typeof dailyStatSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type RecordSummary = z.infer<typeof recordSummarySchema>;
