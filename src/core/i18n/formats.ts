import type { TimeOfDay } from "../../models/alarm";
import type { LocalDate } from "../../models/fields";
import { getTimeOfDay } from "../time/timeZone";

export interface FormatOptions {
  /** BCP 47 tag. */
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Formats extends FormatOptions {
  /** The seven weekday numbers in display order. */
  weekdays: number[];
  formatTime(time: TimeOfDay): string;
  formatTimeAt(epochMs: number): string;
  formatWeekday(weekday: number, width: "narrow" | "short" | "long"): string;
  formatDate(date: LocalDate, style: keyof typeof DATE_STYLES): string;
  formatNumber(value: number): string;
}

const DATE_STYLES = {
  monthAndDay: { month: "short", day: "numeric" },
  short: { weekday: "short", month: "short", day: "numeric" },
  long: { weekday: "long", month: "long", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function createFormats(options: FormatOptions): Formats {
  const { locale, timeZone, uses24HourClock, firstWeekday } = options;
  const dateFormatters: Record<string, Intl.DateTimeFormat> = {};
  const numberFormatter = new Intl.NumberFormat(locale);

  function formatWallTime(
    wallMs: number,
    style: Intl.DateTimeFormatOptions,
  ): string {
    const formatter = (dateFormatters[JSON.stringify(style)] ??=
      new Intl.DateTimeFormat(locale, {
        ...style,
        timeZone: "UTC",
      }));
    return formatter.format(wallMs);
  }

  function formatTime({ hour, minute }: TimeOfDay): string {
    // The Japanese 12-hour clock counts from 0 to 11.
    const twelveHourCycle = locale.startsWith("ja") ? "h11" : "h12";
    return formatWallTime(Date.UTC(2023, 0, 1, hour, minute), {
      hour: uses24HourClock ? "2-digit" : "numeric",
      minute: "2-digit",
      hourCycle: uses24HourClock ? "h23" : twelveHourCycle,
    });
  }

  return {
    ...options,
    weekdays: Array.from(
      { length: 7 },
      (_, index) => (firstWeekday + index) % 7,
    ),
    formatTime,
    formatTimeAt: (epochMs) => formatTime(getTimeOfDay(epochMs, timeZone)),
    // 1 January 2023 was a Sunday.
    formatWeekday: (weekday, width) =>
      formatWallTime(Date.UTC(2023, 0, 1 + weekday), { weekday: width }),
    formatDate: (date, style) =>
      formatWallTime(Date.parse(date), DATE_STYLES[style]),
    formatNumber: (value) => numberFormatter.format(value),
  };
}

/** Separates the digits of a formatted time from a day period before or after them. */
export function splitFormattedTime(text: string): {
  prefix: string;
  digits: string;
  suffix: string;
} {
  const [, prefix = "", digits = text, suffix = ""] =
    /^(\D*)(\d.*\d)(\D*)$/.exec(text) ?? [];
  return { prefix, digits, suffix };
}
