import type { TimeOfDay } from "../../models/alarm";
import type { LocalDate } from "../../models/fields";
import { toLocalDate } from "./localDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./units";
import { getUtcOffsetMs } from "./utcOffset";

// Hermes caches the zone behind the local fields of `Date`, so every
// conversion takes the zone explicitly.

export function getLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toLocalDate(epochMs + getUtcOffsetMs(epochMs, timeZone));
}

export function getTimeOfDay(epochMs: number, timeZone: string): TimeOfDay {
  const wallTime = new Date(epochMs + getUtcOffsetMs(epochMs, timeZone));
  return { hour: wallTime.getUTCHours(), minute: wallTime.getUTCMinutes() };
}

/**
 * Converts a wall time to an instant. A time that daylight saving skips moves
 * forward by the gap, and a repeated time resolves to its first instance.
 */
export function getEpochMs(
  date: LocalDate,
  time: TimeOfDay,
  timeZone: string,
): number {
  const wallMs =
    Date.parse(date) + time.hour * HOUR_MS + time.minute * MINUTE_MS;
  const earlierOffsetMs = getUtcOffsetMs(wallMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) {
    return wallMs - earlierOffsetMs;
  }
  const isInEffect = (offsetMs: number): boolean =>
    getUtcOffsetMs(wallMs - offsetMs, timeZone) === offsetMs;

  const isAfterTransition =
    !isInEffect(earlierOffsetMs) && isInEffect(laterOffsetMs);
  return wallMs - (isAfterTransition ? laterOffsetMs : earlierOffsetMs);
}
