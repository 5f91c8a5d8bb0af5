import { z } from "zod";

export const MIN_SQUAT_TARGET = 1;
export const MAX_SQUAT_TARGET = 100;
export const DEFAULT_SQUAT_TARGET = 10;
/** In Unicode code points, so that the limit never splits a surrogate pair. */
export const MAX_LABEL_LENGTH = 30;

export const idSchema = z.string().min(1);
export const countSchema = z.int().nonnegative();
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
export const squatTargetSchema = z
  .int()
  .min(MIN_SQUAT_TARGET)
  .max(MAX_SQUAT_TARGET);
export const labelSchema = z
  .string()
  .refine((label) => Array.from(label).length <= MAX_LABEL_LENGTH, {
    error: `label must have at most ${MAX_LABEL_LENGTH} code points`,
  });

/** An ISO 8601 timestamp in UTC. */
export type Instant = z.infer<typeof instantSchema>;
/** A calendar date without a zone, as YYYY-MM-DD. */
export type LocalDate = z.infer<typeof localDateSchema>;
