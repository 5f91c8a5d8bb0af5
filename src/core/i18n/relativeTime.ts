import type { TFunction } from "i18next";

import type { LocalDate } from "../../models/fields";
import { countDaysBetween } from "../time/localDate";
import { getLocalDate } from "../time/timeZone";
import { MINUTE_MS } from "../time/units";
import type { Formats } from "./formats";

/** Formats as "7 h 42 min", rounding up so that a future time is never "0 min". */
export function formatTimeUntil(durationMs: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return hours > 0
      ? t("time.daysAndHours", { days, hours })
      : t("time.days", { days });
  }
  if (hours > 0) {
    return minutes > 0
      ? t("time.hoursAndMinutes", { hours, minutes })
      : t("time.hours", { hours });
  }
  return t("time.minutes", { minutes });
}

export function formatDay(
  date: LocalDate,
  today: LocalDate,
  formats: Formats,
  t: TFunction,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t("time.yesterday");
    case 0:
      return t("time.today");
    case 1:
      return t("time.tomorrow");
    default:
      return formats.formatDate(date, "short");
  }
}

/** Formats as "Tomorrow, 07:00". */
export function formatDayAndTime(
  epochMs: number,
  today: LocalDate,
  formats: Formats,
  t: TFunction,
): string {
  return t("time.dayAndTime", {
    day: formatDay(getLocalDate(epochMs, formats.timeZone), today, formats, t),
    time: formats.formatTimeAt(epochMs),
  });
}
