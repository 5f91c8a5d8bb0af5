import fc from "fast-check";

import type { AppEvent } from "../../src/core/state/reduceAppState";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../../src/core/time/units";
import type { AlarmDraft, TimeOfDay } from "../../src/models/alarm";
import { EVERY_DAY, WEEKDAYS } from "../fakes/factories";
import { TIME_ZONES } from "./oracle/calendar";

export type Fault = "write" | "read" | "reject" | "hang";

/** What the user does in the app. It opens the app first. */
export type UserCommand =
  | {
      type: "saveAlarm";
      fields: Omit<AlarmDraft, keyof TimeOfDay>;
      time: TimeOfDay | { minutesAhead: number };
    }
  | { type: "undoDelete" }
  | { type: "startTimer"; durationSec: number }
  | { type: "edit"; event: AppEvent }
  | { type: "squat"; repCount: number }
  | { type: "enterCode" };

export type PhoneCommand =
  | { type: "open" | "background" | "kill" | "forceStop" | "repair" }
  | { type: "wait" | "waitForRing" | "suspend" | "reboot"; durationMs: number }
  | { type: "moveClock"; offsetMs: number }
  | { type: "setTimeZone"; timeZone: string }
  | { type: "fail"; fault: Fault };

export interface Sequence {
  now: string;
  timeZone: string;
  /** The duration of each storage and scheduler call. */
  latencyMs: number;
  isServiceRefused: boolean;
  /** If `isInterrupted`, the next command starts while this one's native calls are running. */
  commands: { command: UserCommand | PhoneCommand; isInterrupted: boolean }[];
}

const alarmId = fc.constantFrom("a", "b", "c", "d", "e");

function createDurationMs(shortWeight: number): fc.Arbitrary<number> {
  return fc.oneof(
    {
      weight: shortWeight,
      arbitrary: fc.integer({ min: 1, max: 100 * SECOND_MS }),
    },
    {
      weight: 3,
      arbitrary: fc.integer({ min: 5 * MINUTE_MS, max: 15 * MINUTE_MS }),
    },
    { weight: 1, arbitrary: fc.integer({ min: HOUR_MS, max: 26 * HOUR_MS }) },
  );
}

/** Time is expensive to simulate while the app runs, so those waits are mostly short. */
const uptimeMs = createDurationMs(30);
const downtimeMs = createDurationMs(1);

const offsetMs = fc.oneof(
  fc.integer({ min: -15 * MINUTE_MS, max: 15 * MINUTE_MS }),
  fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }),
);

function createCommand<
  const Type extends string,
  Fields extends object = object,
>(
  type: Type,
  fields = {} as { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return fc.record<Fields>(fields).map((values) => ({ type, ...values }));
}

const saveAlarm = createCommand("saveAlarm", {
  fields: fc.record({
    id: alarmId,
    label: fc.constantFrom("", "Work"),
    repeatDays: fc.constantFrom<number[]>(
      [],
      EVERY_DAY,
      EVERY_DAY,
      WEEKDAYS,
      [0],
    ),
    squatTarget: fc.integer({ min: 1, max: 4 }),
    soundId: fc.constantFrom("morning_bells", "siren"),
    hasWakeUpCheck: fc.constantFrom(false, false, true),
  }),
  time: fc.oneof(
    {
      weight: 5,
      arbitrary: fc.record({ minutesAhead: fc.integer({ min: 0, max: 6 }) }),
    },
    {
      weight: 1,
      // Midnight, and the times that daylight saving skips or repeats.
      arbitrary: fc.constantFrom(
        { hour: 0, minute: 0 },
        { hour: 1, minute: 30 },
        { hour: 2, minute: 30 },
      ),
    },
  ),
});

const editEvent: fc.Arbitrary<AppEvent> = fc.oneof(
  createCommand("alarmToggled", { alarmId, enabled: fc.boolean() }),
  createCommand("alarmSkipToggled", { alarmId, isSkipped: fc.boolean() }),
  createCommand("alarmDeleted", { alarmId }),
  fc.constantFrom<AppEvent>(
    { type: "timerPaused" },
    { type: "timerResumed" },
    { type: "timerExtended" },
    { type: "timerCancelled" },
  ),
  fc.constantFrom<AppEvent>(
    { type: "wakeUpConfirmed" },
    { type: "testAlarmRequested" },
    { type: "historyCleared" },
  ),
);

const WEIGHTED_COMMANDS: [number, fc.Arbitrary<UserCommand | PhoneCommand>][] =
  [
    [8, saveAlarm],
    [1, createCommand("undoDelete")],
    [
      4,
      createCommand("startTimer", {
        durationSec: fc.constantFrom(1, 45, 150, 1500),
      }),
    ],
    [8, createCommand("edit", { event: editEvent })],
    [12, createCommand("squat", { repCount: fc.integer({ min: 0, max: 4 }) })],
    [3, createCommand("enterCode")],
    [4, createCommand("open")],
    [3, createCommand("background")],
    [6, createCommand("kill")],
    [1, createCommand("forceStop")],
    [8, createCommand("wait", { durationMs: uptimeMs })],
    [
      10,
      createCommand("waitForRing", {
        durationMs: fc.constantFrom(0, 20, 29_990, MINUTE_MS),
      }),
    ],
    [2, createCommand("suspend", { durationMs: downtimeMs })],
    [2, createCommand("reboot", { durationMs: downtimeMs })],
    [4, createCommand("moveClock", { offsetMs })],
    [
      2,
      createCommand("setTimeZone", {
        timeZone: fc.constantFrom(...TIME_ZONES),
      }),
    ],
    [
      3,
      createCommand("fail", {
        fault: fc.constantFrom<Fault>(
          "write",
          "write",
          "read",
          "reject",
          "hang",
        ),
      }),
    ],
    [8, createCommand("repair")],
  ];

const command = fc.oneof(
  ...WEIGHTED_COMMANDS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
);
const isInterrupted = fc.constantFrom(false, false, true);

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.record({
  // An ordinary day, a month's end, and shortly before each transition in Berlin and New York.
  now: fc.constantFrom(
    "2027-01-11T06:59:00Z",
    "2027-01-31T23:55:00Z",
    "2027-03-14T06:55:00Z",
    "2027-03-28T00:55:00Z",
    "2027-10-31T00:25:00Z",
    "2027-11-07T05:55:00Z",
  ),
  timeZone: fc.constantFrom(...TIME_ZONES),
  latencyMs: fc.constantFrom(0, 0, 25),
  isServiceRefused: fc.boolean(),
  commands: fc
    .tuple(
      fc.array(fc.record({ command: saveAlarm, isInterrupted }), {
        minLength: 1,
        maxLength: 3,
      }),
      fc.array(fc.record({ command, isInterrupted }), {
        maxLength: 30,
        size: "max",
      }),
    )
    .map(([initialCommands, commands]) => [...initialCommands, ...commands]),
});
