import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/units";
import type { TimeOfDay } from "../../../src/models/alarm";

// The rules of 2027 as literals, so that no expected time depends on `Intl` or
// on src/core/time. A day number counts local days from 1970-01-01.

interface Period {
  startMs: number;
  offsetMs: number;
}

function createPeriod(offsetHours: number, start?: string): Period {
  return {
    startMs: start ? Date.parse(start) : -Infinity,
    offsetMs: offsetHours * HOUR_MS,
  };
}

const PERIODS: Record<string, Period[]> = {
  UTC: [createPeriod(0)],
  "Europe/Berlin": [
    createPeriod(1),
    createPeriod(2, "2027-03-28T01:00Z"),
    createPeriod(1, "2027-10-31T01:00Z"),
  ],
  "America/New_York": [
    createPeriod(-5),
    createPeriod(-4, "2027-03-14T07:00Z"),
    createPeriod(-5, "2027-11-07T06:00Z"),
  ],
  "Asia/Kathmandu": [createPeriod(5.75)],
  "Pacific/Kiritimati": [createPeriod(14)],
  "Pacific/Pago_Pago": [createPeriod(-11)],
};

export const TIME_ZONES = Object.keys(PERIODS);

function getWallMs(epochMs: number, timeZone: string): number {
  const startedPeriods = PERIODS[timeZone]!.filter(
    ({ startMs }) => startMs <= epochMs,
  );
  return epochMs + startedPeriods.at(-1)!.offsetMs;
}

export function getDayNumber(epochMs: number, timeZone: string): number {
  return Math.floor(getWallMs(epochMs, timeZone) / DAY_MS);
}

export function getWallTime(epochMs: number, timeZone: string): TimeOfDay {
  const minuteCount = Math.floor(getWallMs(epochMs, timeZone) / MINUTE_MS);
  return { hour: Math.floor(minuteCount / 60) % 24, minute: minuteCount % 60 };
}

/** 0 is Sunday. Day 0 was a Thursday. */
export function getWeekday(dayNumber: number): number {
  return (dayNumber + 4) % 7;
}

/** A wall time that a transition skips or repeats takes the offset from before the transition. */
export function getOccurrenceMs(
  dayNumber: number,
  { hour, minute }: TimeOfDay,
  timeZone: string,
): number {
  const wallMs = dayNumber * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  const { offsetMs } = PERIODS[timeZone]!.reduce((current, next) =>
    wallMs >= next.startMs + Math.max(current.offsetMs, next.offsetMs)
      ? next
      : current,
  );
  return wallMs - offsetMs;
}
