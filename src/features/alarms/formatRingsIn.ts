import type { TFunction } from "i18next";

import { formatTimeUntil } from "../../core/i18n/relativeTime";
import { getNextOccurrenceMs } from "../../core/time/occurrence";
import type { Alarm } from "../../models/alarm";

/** Formats as "Rings in 7 h 42 min". */
export function formatRingsIn(
  alarm: Alarm,
  nowMs: number,
  timeZone: string,
  t: TFunction,
): string {
  return t("alarms.ringsIn", {
    duration: formatTimeUntil(
      getNextOccurrenceMs(alarm, nowMs, timeZone) - nowMs,
      t,
    ),
  });
}
