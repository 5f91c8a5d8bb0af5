import type { TFunction } from "i18next";

import type { Formats } from "./formats";

const MIN_RANGE_LENGTH = 3;

/** Formats repeat days as "Once", "Every day", "Mon–Fri" or "Mon, Wed". */
export function formatRepeatDays(
  repeatDays: readonly number[],
  formats: Formats,
  t: TFunction,
): string {
  if (repeatDays.length === 0) {
    return t("repeat.once");
  }
  if (repeatDays.length === 7) {
    return t("repeat.everyDay");
  }
  return groupConsecutiveDays(
    formats.weekdays.filter((day) => repeatDays.includes(day)),
  )
    .map((days) => days.map((day) => formats.formatWeekday(day, "short")))
    .flatMap((names) =>
      names.length >= MIN_RANGE_LENGTH
        ? t("repeat.range", { first: names[0], last: names.at(-1) })
        : names,
    )
    .join(t("repeat.separator"));
}

function groupConsecutiveDays(days: number[]): number[][] {
  const groups: number[][] = [];
  for (const day of days) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === (day + 6) % 7) {
      lastGroup.push(day);
    } else {
      groups.push([day]);
    }
  }
  return groups;
}
