import type { Alarm } from "../../models/alarm";
import type { LocalDate } from "../../models/fields";
import type { PendingRing } from "../../models/ring";
import { createAlarmRing } from "../rings/createRing";
import { isExpired } from "../rings/ringTiming";
import { listDatesUntil } from "../time/localDate";
import { isScheduledOn } from "../time/occurrence";
import { getEpochMs, getLocalDate } from "../time/timeZone";
import { updateNextDate } from "./reduceAlarms";

/** Covers the last two occurrences of a weekly alarm with one week skipped. */
const LOOKBACK_DAYS = 22;
const MAX_FIRED_DATE_COUNT = 14;

interface AlarmAdvance {
  alarm: Alarm;
  /** The latest occurrence that fell due. */
  dueRing?: PendingRing;
  /** The occurrence before `dueRing`, if the app did not run in between. */
  supersededRing?: PendingRing;
}

/** Moves an alarm past the occurrences that have fallen due by `nowMs`. */
export function advanceAlarm(
  alarm: Alarm,
  nowMs: number,
  timeZone: string,
  isSessionOpen: boolean,
): AlarmAdvance {
  if (alarm.nextDate === null) {
    return { alarm };
  }
  const [dueDate, supersededDate] = listDueDates(
    alarm,
    alarm.nextDate,
    nowMs,
    timeZone,
  ).reverse();
  const current = clearPastSkip(alarm, nowMs, timeZone);
  if (dueDate === undefined) {
    // The next occurrence moves earlier when the clock or the zone goes back.
    return { alarm: updateNextDate(current, nowMs, timeZone) };
  }

  const dueRing = createAlarmRing(alarm, dueDate, timeZone);
  // An expired occurrence may result from a clock that was set forward by
  // mistake. It must still ring after the clock is corrected.
  const hasFired = isSessionOpen || !isExpired(dueRing, nowMs);
  const firedDates = hasFired
    ? [...alarm.firedDates, dueDate].slice(-MAX_FIRED_DATE_COUNT)
    : alarm.firedDates;
  return {
    alarm:
      alarm.repeatDays.length > 0
        ? updateNextDate({ ...current, firedDates }, nowMs, timeZone)
        : { ...current, firedDates, nextDate: null },
    dueRing,
    supersededRing:
      supersededDate === undefined
        ? undefined
        : createAlarmRing(alarm, supersededDate, timeZone),
  };
}

function listDueDates(
  alarm: Alarm,
  nextDate: LocalDate,
  nowMs: number,
  timeZone: string,
): LocalDate[] {
  const isDue = (date: LocalDate): boolean =>
    getEpochMs(date, alarm, timeZone) <= nowMs;
  if (!isDue(nextDate)) {
    return [];
  }
  if (alarm.repeatDays.length === 0) {
    return [nextDate];
  }
  return listDatesUntil(getLocalDate(nowMs, timeZone), LOOKBACK_DAYS).filter(
    (date) => date >= nextDate && isScheduledOn(alarm, date) && isDue(date),
  );
}

function clearPastSkip(alarm: Alarm, nowMs: number, timeZone: string): Alarm {
  const isPast =
    alarm.skippedDate !== null &&
    getEpochMs(alarm.skippedDate, alarm, timeZone) <= nowMs;
  return isPast ? { ...alarm, skippedDate: null } : alarm;
}
