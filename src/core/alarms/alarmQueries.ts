import type { Alarm, AlarmDraft, TimeOfDay } from "../../models/alarm";
import { getEpochMs } from "../time/timeZone";

export function hasSameTime(first: TimeOfDay, second: TimeOfDay): boolean {
  return first.hour === second.hour && first.minute === second.minute;
}

export function hasSameDays(
  first: readonly number[],
  second: readonly number[],
): boolean {
  return (
    first.length === second.length && first.every((day) => second.includes(day))
  );
}

export function hasSameSchedule(
  first: AlarmDraft,
  second: AlarmDraft,
): boolean {
  return (
    hasSameTime(first, second) &&
    hasSameDays(first.repeatDays, second.repeatDays)
  );
}

export function hasDuplicate(alarms: Alarm[], draft: AlarmDraft): boolean {
  return alarms.some(
    (alarm) => alarm.id !== draft.id && hasSameSchedule(alarm, draft),
  );
}

export function sortByTimeOfDay(alarms: Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) =>
      first.hour - second.hour ||
      first.minute - second.minute ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** Returns when the earliest enabled alarm rings, or null if none will. */
export function getNextAlarmMs(
  alarms: Alarm[],
  timeZone: string,
): number | null {
  const occurrencesMs = alarms.flatMap((alarm) =>
    alarm.nextDate === null
      ? []
      : [getEpochMs(alarm.nextDate, alarm, timeZone)],
  );
  return occurrencesMs.length > 0 ? Math.min(...occurrencesMs) : null;
}
