import { z } from "zod";

import {
  countSchema,
  idSchema,
  instantSchema,
  squatTargetSchema,
} from "./fields";

/** 23:59:59. */
export const MAX_TIMER_DURATION_SEC = 86_399;

export const timerDraftSchema = z.object({
  id: idSchema,
  durationSec: z.int().min(1).max(MAX_TIMER_DURATION_SEC),
  squatTarget: squatTargetSchema,
});

export const timerRunSchema = timerDraftSchema.extend({
  state: z.enum([
    "running",
    "paused",
    "ringing",
    "completed",
    "forceStopped",
    "cancelled",
    "missed",
  ]),
  /** Time added with "+1:00". History refills `durationSec` without it. */
  addedSec: countSchema,
  startedAt: instantSchema,
  endsAt: instantSchema.nullable(),
  /** The time left at the latest pause, rounded up. */
  remainingSec: countSchema,
  /** What rounding added to `remainingSec`. Resuming subtracts it, so that pauses cause no drift. */
  roundingMs: countSchema,
  finishedAt: instantSchema.nullable(),
  notificationId: z.string().nullable(),
});

export type TimerDraft = z.infer<typeof timerDraftSchema>;
export type TimerRun = z.infer<typeof timerRunSchema>;
