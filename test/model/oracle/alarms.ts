import type { AppEvent } from "../../../src/core/state/reduceAppState";
import type { AlarmDraft } from "../../../src/models/alarm";
import type { Observation, Step } from "../trace";
import { getDayNumber, getOccurrenceMs, getWeekday } from "./calendar";

interface ExpectedAlarm extends AlarmDraft {
  isEnabled: boolean;
  /** Changes whenever the user sets the alarm anew, which lets a day ring a second time. */
  revision: number;
  /** Whether a one-off alarm has reached its time. */
  isElapsed: boolean;
  /** Days whose time the clock has passed. If it is set back, they may have fired or not. */
  passedDays: number[];
  skippedDays: number[];
}

interface Occurrence {
  alarmId: string;
  key: string;
}

/** Follows the alarms from the user's edits and the clock alone. */
export function createAlarmOracle() {
  const alarms = new Map<string, ExpectedAlarm>();
  let deletedAlarm: ExpectedAlarm | undefined;
  let revisionCount = 0;

  function setAnew(draft: AlarmDraft, passedDays: number[] = []): void {
    revisionCount += 1;
    alarms.set(draft.id, {
      ...draft,
      isEnabled: true,
      revision: revisionCount,
      isElapsed: false,
      passedDays,
      skippedDays: [],
    });
  }

  function saveAlarm(draft: AlarmDraft): void {
    const alarm = alarms.get(draft.id);
    if (
      !alarm?.isEnabled ||
      alarm.hour !== draft.hour ||
      alarm.minute !== draft.minute
    ) {
      setAnew(draft);
    } else if (alarm.isElapsed) {
      setAnew(draft, alarm.passedDays);
    } else {
      const hasSameDays = alarm.repeatDays.join() === draft.repeatDays.join();
      alarms.set(draft.id, {
        ...alarm,
        ...draft,
        skippedDays: hasSameDays ? alarm.skippedDays : [],
      });
    }
  }

  function applyEvent(event: AppEvent, { before, after }: Step): void {
    const alarm = "alarmId" in event ? alarms.get(event.alarmId) : undefined;
    if (event.type === "alarmSaved") {
      saveAlarm(event.draft);
    } else if (event.type === "alarmDeleted") {
      deletedAlarm = alarm;
      alarms.delete(event.alarmId);
    } else if (event.type === "alarmRestored" && deletedAlarm) {
      alarms.set(deletedAlarm.id, deletedAlarm);
    } else if (event.type === "alarmToggled" && alarm) {
      if (event.enabled) {
        saveAlarm(alarm);
      } else {
        alarm.isEnabled = false;
      }
    } else if (event.type === "alarmSkipToggled" && alarm?.repeatDays.length) {
      const nextDays = [before, after].flatMap((observation) =>
        listNextDays(alarm, alarm.passedDays, observation),
      );
      alarm.skippedDays = event.isSkipped
        ? [...alarm.skippedDays, ...nextDays]
        : [];
    }
  }

  function advanceAlarms(step: Step): Occurrence[] {
    return [...alarms.values()]
      .filter(({ isEnabled }) => isEnabled)
      .flatMap((alarm) => {
        const isOneOff = alarm.repeatDays.length === 0;
        const days = listPassedDays(alarm, step);
        alarm.passedDays = [...alarm.passedDays, ...days];
        alarm.isElapsed ||= isOneOff && days.length > 0;
        return days.map((day) => ({
          alarmId: alarm.id,
          key: `${alarm.id}:${alarm.revision}:${isOneOff ? "once" : day}`,
        }));
      });
  }

  return {
    /** Returns the occurrences that fell due in `step`, before or after its event. */
    applyStep(step: Step): Occurrence[] {
      const occurrences = advanceAlarms(step);
      if (!step.event) {
        return occurrences;
      }
      applyEvent(step.event, step);
      return [...occurrences, ...advanceAlarms(step)];
    },

    /** For each alarm that must ring, the times of which one is its next. Usually there is one. */
    listNextTimes(observation: Observation) {
      return [...alarms.values()]
        .filter(({ isEnabled, isElapsed }) => isEnabled && !isElapsed)
        .map((alarm) => ({
          alarmId: alarm.id,
          timesMs: listNextDays(
            alarm,
            [...alarm.passedDays, ...alarm.skippedDays],
            observation,
          ).map((day) => getOccurrenceMs(day, alarm, observation.timeZone)),
        }));
    },
  };
}

function isUpcoming(
  alarm: AlarmDraft,
  day: number,
  { nowMs, timeZone }: Observation,
): boolean {
  const isAlarmDay =
    alarm.repeatDays.length === 0 || alarm.repeatDays.includes(getWeekday(day));
  return isAlarmDay && getOccurrenceMs(day, alarm, timeZone) > nowMs;
}

function listPassedDays(alarm: AlarmDraft, { before, after }: Step): number[] {
  const days: number[] = [];
  const lastDay = getDayNumber(after.nowMs, after.timeZone);
  for (
    let day = getDayNumber(before.nowMs, before.timeZone);
    day <= lastDay;
    day++
  ) {
    if (isUpcoming(alarm, day, before) && !isUpcoming(alarm, day, after)) {
      days.push(day);
    }
  }
  return days;
}

/** Lists the upcoming days of `alarm`, up to the first that is not in `optionalDays`. */
function listNextDays(
  alarm: AlarmDraft,
  optionalDays: number[],
  observation: Observation,
): number[] {
  const days: number[] = [];
  let day = getDayNumber(observation.nowMs, observation.timeZone);
  while (days.every((listedDay) => optionalDays.includes(listedDay))) {
    if (isUpcoming(alarm, day, observation)) {
      days.push(day);
    }
    day += 1;
  }
  return days;
}
