import { z } from "zod";

import {
  idSchema,
  instantSchema,
  labelSchema,
  localDateSchema,
  squatTargetSchema,
} from "./fields";

export const MAX_ALARM_COUNT = 100;

/** The id and the fields that the user edits. */
export const alarmDraftSchema = z.object({
  id: idSchema,
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  label: labelSchema,
  /** 0 is Sunday. Empty for a one-off alarm. */
  repeatDays: z.array(z.int().min(0).max(6)),
  squatTarget: squatTargetSchema,
  soundId: idSchema,
  hasWakeUpCheck: z.boolean(),
});

export const alarmSchema = alarmDraftSchema.extend({
  enabled: z.boolean(),
  /** A record of the plan. Scheduling derives its ids and never reads this. */
  notificationIds: z.array(z.string()),
  createdAt: instantSchema,
  /** The date of the first occurrence that has not fired. Null when there is none. */
  nextDate: localDateSchema.nullable(),
  /** The date that "Skip next" excludes. */
  skippedDate: localDateSchema.nullable(),
  /** The latest dates that fired. They stay excluded when the clock is set back. */
  firedDates: z.array(localDateSchema),
});

export type AlarmDraft = z.infer<typeof alarmDraftSchema>;
export type Alarm = z.infer<typeof alarmSchema>;
export type TimeOfDay = Pick<Alarm, "hour" | "minute">;
