import { z } from "zod";

import {
  countSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from "./fields";
import { ringDetailsSchema } from "./ring";

export const squatSessionSchema = ringDetailsSchema.extend({
  id: idSchema,
  /** Whether an unanswered wake-up check started the session. */
  isWakeUpCheck: z.boolean(),
  reps: countSchema,
  state: z.enum([
    "ringing",
    "active",
    "reRinging",
    "completed",
    "forceStopped",
  ]),
  ringCount: z.int().min(1),
  startedAt: instantSchema,
  lastRepAt: instantSchema.nullable(),
  /** When an `active` session rings again. Null in every other state. */
  idleDeadlineAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  localDate: localDateSchema,
});

export type SquatSession = z.infer<typeof squatSessionSchema>;
