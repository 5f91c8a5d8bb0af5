import type { Instant } from "../../models/fields";

/** The inverse of `Date.parse`. */
export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}
