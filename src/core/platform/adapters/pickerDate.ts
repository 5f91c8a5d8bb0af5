import type { TimeOfDay } from "../../../models/alarm";

/** The pickers work in UTC, which has no DST gap and does not depend on Hermes's cached zone. */
export const PICKER_TIME_ZONE = "UTC";

export function toPickerDate({ hour, minute }: TimeOfDay): Date {
  return new Date(Date.UTC(2001, 0, 1, hour, minute));
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}
