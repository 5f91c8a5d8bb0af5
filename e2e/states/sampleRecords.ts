import { addDays } from "../../src/core/time/localDate";
import {
  createAlarm,
  createCompletedSession,
  createTimerRun,
} from "../../test/fakes/factories";

export const LONGEST_LABEL = "Wednesday swim with Maximilian";

export const ALARMS = [
  createAlarm({
    id: "work",
    label: "Work",
    repeatDays: [1, 2, 3, 4, 5],
    squatTarget: 15,
  }),
  createAlarm({
    id: "run",
    label: "Long run",
    hour: 8,
    minute: 30,
    repeatDays: [6],
    squatTarget: 25,
  }),
  createAlarm({
    id: "nap",
    label: "Nap",
    hour: 14,
    minute: 45,
    squatTarget: 10,
    enabled: false,
  }),
];

export const TIMER_HISTORY = (
  ["completed", "cancelled", "forceStopped", "missed"] as const
).map((state, index) => {
  const startedAt = `${addDays("2027-01-10", -index)}T10:25:00.000Z`;
  return createTimerRun({
    id: state,
    state,
    durationSec: 1500 * (index + 1),
    squatTarget: 10,
    startedAt,
    finishedAt: startedAt,
  });
});

const REPS_BY_DAYS_AGO = [
  15, 30, 25, 45, 35, 15, 0, 20, 15, 40, 15, 25, 15, 0, 0, 15, 30, 15, 60, 20,
  0, 25, 15, 15,
];

/** Sessions up to 10 January, the day before the preview's date. */
export const HISTORY = REPS_BY_DAYS_AGO.map((reps, index) =>
  createCompletedSession(
    `${addDays("2027-01-10", -index)}T07:00:00.000Z`,
    reps,
  ),
)
  .filter(({ reps }) => reps > 0)
  .reverse();
