import {
  type Alarm,
  type AlarmDraft,
  alarmDraftSchema,
  MAX_ALARM_COUNT,
} from "../../models/alarm";
import { mapItems, removeItems } from "../lists";
import { toInstant } from "../time/instant";
import { getNextOccurrenceDate } from "../time/occurrence";
import { hasSameSchedule, hasSameTime } from "./alarmQueries";

export type AlarmEvent =
  | { type: "alarmSaved"; draft: AlarmDraft }
  | { type: "alarmToggled"; alarmId: string; enabled: boolean }
  | { type: "alarmSkipToggled"; alarmId: string; isSkipped: boolean }
  | { type: "alarmDeleted"; alarmId: string }
  | { type: "alarmRestored"; alarm: Alarm };

export function reduceAlarms(
  alarms: Alarm[],
  event: AlarmEvent,
  nowMs: number,
  timeZone: string,
): Alarm[] {
  const updateAlarm = (
    alarmId: string,
    update: (alarm: Alarm) => Alarm,
  ): Alarm[] =>
    mapItems(alarms, (alarm) =>
      alarm.id === alarmId
        ? updateNextDate(update(alarm), nowMs, timeZone)
        : alarm,
    );

  switch (event.type) {
    case "alarmSaved": {
      const alarm = applyDraft(
        alarms,
        alarmDraftSchema.parse({
          ...event.draft,
          label: event.draft.label.trim(),
        }),
        nowMs,
      );
      return upsertAlarm(alarms, updateNextDate(alarm, nowMs, timeZone));
    }
    case "alarmToggled":
      return updateAlarm(event.alarmId, (alarm) =>
        setEnabled(alarm, event.enabled),
      );
    case "alarmSkipToggled":
      return updateAlarm(event.alarmId, (alarm) =>
        setSkipped(alarm, event.isSkipped),
      );
    case "alarmDeleted":
      return removeItems(alarms, (alarm) => alarm.id === event.alarmId);
    case "alarmRestored":
      return upsertAlarm(alarms, updateNextDate(event.alarm, nowMs, timeZone));
  }
}

/** Returns the enabled alarm that saving `draft` produces, before `updateNextDate`. */
export function applyDraft(
  alarms: Alarm[],
  draft: AlarmDraft,
  nowMs: number,
): Alarm {
  const stored = alarms.find((alarm) => alarm.id === draft.id);
  if (!stored) {
    return {
      ...draft,
      enabled: true,
      notificationIds: [],
      createdAt: toInstant(nowMs),
      nextDate: null,
      skippedDate: null,
      firedDates: [],
    };
  }
  const alarm = setEnabled(stored, true);
  return {
    ...alarm,
    ...draft,
    skippedDate: hasSameSchedule(alarm, draft) ? alarm.skippedDate : null,
    firedDates: hasSameTime(alarm, draft) ? alarm.firedDates : [],
  };
}

/** Points `nextDate` at the first occurrence after `nowMs`. */
export function updateNextDate(
  alarm: Alarm,
  nowMs: number,
  timeZone: string,
): Alarm {
  const nextDate = alarm.enabled
    ? getNextOccurrenceDate(alarm, nowMs, timeZone)
    : null;
  return nextDate === alarm.nextDate ? alarm : { ...alarm, nextDate };
}

/** Switching an alarm on requests its very next time, so no date stays excluded. */
function setEnabled(alarm: Alarm, enabled: boolean): Alarm {
  return enabled === alarm.enabled
    ? alarm
    : { ...alarm, enabled, skippedDate: null, firedDates: [] };
}

function setSkipped(alarm: Alarm, isSkipped: boolean): Alarm {
  const isRepeating = alarm.repeatDays.length > 0;
  return {
    ...alarm,
    skippedDate:
      isSkipped && isRepeating ? (alarm.skippedDate ?? alarm.nextDate) : null,
  };
}

function upsertAlarm(alarms: Alarm[], alarm: Alarm): Alarm[] {
  const result = [...alarms.filter(({ id }) => id !== alarm.id), alarm];
  if (result.length > MAX_ALARM_COUNT) {
    throw new RangeError(
      `The alarm count must be at most ${MAX_ALARM_COUNT}, received ${result.length}`,
    );
  }
  return result;
}
