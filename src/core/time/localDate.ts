import type { LocalDate } from "../../models/fields";
import { DAY_MS } from "./units";

// `Date.parse` reads a LocalDate as midnight UTC, where every day has 24 hours.

/** A calendar month, as YYYY-MM. */
export type LocalMonth = string;

/** Each reconciliation formats the same few dates for every alarm. */
const datesByEpochDay: Record<number, LocalDate> = {};

/** Returns the date of a wall time, which is expressed as if its zone were UTC. */
export function toLocalDate(wallMs: number): LocalDate {
  const epochDay = Math.floor(wallMs / DAY_MS);
  return (datesByEpochDay[epochDay] ??= new Date(wallMs)
    .toISOString()
    .slice(0, 10));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Lists `dayCount` consecutive dates that end with `lastDate`. */
export function listDatesUntil(
  lastDate: LocalDate,
  dayCount: number,
): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(lastDate, index + 1 - dayCount),
  );
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}
