import type { TimeOfDay } from "../../models/alarm";
import type { LocalDate } from "../../models/fields";
import { addDays, getWeekday } from "./localDate";
import { getEpochMs, getLocalDate } from "./timeZone";

export interface Recurrence extends TimeOfDay {
  /** 0 is Sunday. Empty for a one-off alarm, which can occur on any day. */
  repeatDays: readonly number[];
  skippedDate?: LocalDate | null;
  firedDates?: readonly LocalDate[];
}

/** More than a weekly alarm needs when all of its excluded dates lie ahead. */
const MAX_SEARCH_DAYS = 366;

/** Returns the first occurrence strictly after `nowMs`. */
export function getNextOccurrenceMs(
  alarm: Recurrence,
  nowMs: number,
  timeZone: string,
): number {
  return getEpochMs(
    getNextOccurrenceDate(alarm, nowMs, timeZone),
    alarm,
    timeZone,
  );
}

/** Returns the scheduled date of the first occurrence strictly after `nowMs`. */
export function getNextOccurrenceDate(
  alarm: Recurrence,
  nowMs: number,
  timeZone: string,
): LocalDate {
  const today = getLocalDate(nowMs, timeZone);
  // A daylight saving gap can shift yesterday's occurrence past midnight.
  for (let dayOffset = -1; dayOffset <= MAX_SEARCH_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    if (
      isScheduledOn(alarm, date) &&
      getEpochMs(date, alarm, timeZone) > nowMs
    ) {
      return date;
    }
  }
  throw new RangeError(
    `No occurrence for hour ${alarm.hour}, minute ${alarm.minute} and repeatDays [${alarm.repeatDays}]`,
  );
}

export function isScheduledOn(alarm: Recurrence, date: LocalDate): boolean {
  if (date === alarm.skippedDate || alarm.firedDates?.includes(date)) {
    return false;
  }
  return (
    alarm.repeatDays.length === 0 || alarm.repeatDays.includes(getWeekday(date))
  );
}
