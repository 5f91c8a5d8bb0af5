import { updateNextDate } from "../../src/core/alarms/reduceAlarms";
import { toInstant } from "../../src/core/time/instant";
import {
  addDays,
  getWeekday,
  listDatesUntil,
} from "../../src/core/time/localDate";
import { getEpochMs, getLocalDate } from "../../src/core/time/timeZone";
import { MINUTE_MS, SECOND_MS } from "../../src/core/time/units";
import type { LocalDate } from "../../src/models/fields";
import type { SquatSession } from "../../src/models/session";
import type { TimerRun } from "../../src/models/timerRun";
import {
  createAlarm,
  createAppState,
  createCompletedSession,
  createTimerRun,
} from "../../test/fakes/factories";
import { createStorageEntries } from "../../test/fakes/storageEntries";

const HISTORY_DAY_COUNT = 49;
const COMPLETED_TIMER_RUN_COUNT = 3;
const TIMER_DURATION_SEC = 25 * 60;
const TIMER_SQUAT_TARGET = 10;
const TIMER_END_TIMES = [
  { hour: 10, minute: 25 },
  { hour: 14, minute: 25 },
  { hour: 17, minute: 40 },
];
/** Timers a day, repeated through the history. A Sunday without one ends a streak. */
const TIMER_COUNTS = [1, 2, 0, 3, 1, 1, 0, 2, 1, 1];

const ALARMS = [
  createAlarm({
    id: "work",
    label: "Work",
    hour: 7,
    minute: 0,
    repeatDays: [1, 2, 3, 4, 5],
    squatTarget: 15,
  }),
  createAlarm({
    id: "long-run",
    label: "Long run",
    hour: 8,
    minute: 30,
    repeatDays: [6],
    squatTarget: 25,
    soundId: "birdsong",
  }),
  createAlarm({
    id: "early-train",
    label: "Early train",
    hour: 5,
    minute: 45,
    squatTarget: 10,
    enabled: false,
  }),
];

/** Returns the storage of an app that has been in daily use until `nowMs`. */
export function createSampleEntries(
  nowMs: number,
  timeZone: string,
): Record<string, string> {
  const today = getLocalDate(nowMs, timeZone);
  const history = listDatesUntil(today, HISTORY_DAY_COUNT)
    .flatMap((date, index) => [
      ...createAlarmSessions(date, timeZone),
      ...createTimerSessions(date, timeZone).slice(
        0,
        TIMER_COUNTS[index % TIMER_COUNTS.length],
      ),
    ])
    .filter(({ endedAt }) => endedAt !== null && Date.parse(endedAt) <= nowMs);
  const timerRuns = history
    .filter(({ source }) => source === "timer")
    .slice(-COMPLETED_TIMER_RUN_COUNT)
    .map(createCompletedRun)
    .concat(createCancelledRun(addDays(today, -1), timeZone))
    .sort((first, second) => second.startedAt.localeCompare(first.startedAt));
  const alarms = ALARMS.map((alarm) =>
    updateNextDate({ ...alarm, createdAt: toInstant(nowMs) }, nowMs, timeZone),
  );
  return createStorageEntries(createAppState({ alarms, timerRuns }), history);
}

function createAlarmSessions(
  localDate: LocalDate,
  timeZone: string,
): SquatSession[] {
  return ALARMS.filter(({ repeatDays }) =>
    repeatDays.includes(getWeekday(localDate)),
  ).map((alarm) =>
    createCompletedSession(
      toInstant(getEpochMs(localDate, alarm, timeZone)),
      alarm.squatTarget,
      { sourceId: alarm.id, label: alarm.label, localDate },
    ),
  );
}

function createTimerSessions(
  localDate: LocalDate,
  timeZone: string,
): SquatSession[] {
  return TIMER_END_TIMES.map((time, index) =>
    createCompletedSession(
      toInstant(getEpochMs(localDate, time, timeZone)),
      TIMER_SQUAT_TARGET,
      { source: "timer", sourceId: `timer-${localDate}-${index}`, localDate },
    ),
  );
}

function createCompletedRun(session: SquatSession): TimerRun {
  return createTimerRun({
    id: session.sourceId,
    state: "completed",
    durationSec: TIMER_DURATION_SEC,
    squatTarget: session.target,
    startedAt: toInstant(
      Date.parse(session.startedAt) - TIMER_DURATION_SEC * SECOND_MS,
    ),
    endsAt: session.startedAt,
    remainingSec: 0,
    finishedAt: session.endedAt,
  });
}

function createCancelledRun(date: LocalDate, timeZone: string): TimerRun {
  const finishedMs = getEpochMs(date, { hour: 16, minute: 2 }, timeZone);
  return createTimerRun({
    id: "timer-cancelled",
    state: "cancelled",
    durationSec: 50 * 60,
    squatTarget: 20,
    startedAt: toInstant(finishedMs - 12 * MINUTE_MS),
    endsAt: null,
    remainingSec: 38 * 60,
    finishedAt: toInstant(finishedMs),
  });
}
