import { z } from "zod";

import {
  idSchema,
  instantSchema,
  labelSchema,
  localDateSchema,
  squatTargetSchema,
} from "./fields";

/** What a ring copies from its alarm or timer, so that a later edit cannot change it. */
export const ringDetailsSchema = z.object({
  source: z.enum(["alarm", "timer", "test"]),
  sourceId: idSchema,
  label: labelSchema,
  target: squatTargetSchema,
  soundId: idSchema,
  hasWakeUpCheck: z.boolean(),
});

/**
 * A ring without a session yet: an alarm or timer that fell due, a test alarm,
 * or the ring that follows an unanswered wake-up check.
 */
export const pendingRingSchema = ringDetailsSchema.extend({
  /** Also the group of the ring's notifications. */
  id: idSchema,
  createdAt: instantSchema,
  dueAt: instantSchema,
  /** The scheduled date of an alarm's occurrence. Null for every other ring. */
  occurrenceDate: localDateSchema.nullable(),
  isWakeUpCheck: z.boolean(),
});

export const missedAlarmSchema = z.object({
  alarmId: idSchema,
  label: labelSchema,
  dueAt: instantSchema,
});

export type RingDetails = z.infer<typeof ringDetailsSchema>;
export type PendingRing = z.infer<typeof pendingRingSchema>;
export type MissedAlarm = z.infer<typeof missedAlarmSchema>;
