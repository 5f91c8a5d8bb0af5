import type { Alarm } from "../../models/alarm";
import type { LocalDate } from "../../models/fields";
import {
  type PendingRing,
  type RingDetails,
  ringDetailsSchema,
} from "../../models/ring";
import type { SquatSession } from "../../models/session";
import type { TimerRun } from "../../models/timerRun";
import { toInstant } from "../time/instant";
import { getEpochMs } from "../time/timeZone";
import {
  TEST_ALARM_DELAY_MS,
  WAKE_UP_ANSWER_TIMEOUT_MS,
  WAKE_UP_PROMPT_DELAY_MS,
} from "./ringTiming";

/** Enough to prove that counting works. */
const TEST_ALARM_TARGET = 1;

export function createAlarmRing(
  alarm: Alarm,
  date: LocalDate,
  timeZone: string,
): PendingRing {
  const dueAt = toInstant(getEpochMs(date, alarm, timeZone));
  return {
    id: `alarm:${alarm.id}:${date}`,
    source: "alarm",
    sourceId: alarm.id,
    label: alarm.label,
    target: alarm.squatTarget,
    soundId: alarm.soundId,
    hasWakeUpCheck: alarm.hasWakeUpCheck,
    createdAt: dueAt,
    dueAt,
    occurrenceDate: date,
    isWakeUpCheck: false,
  };
}

export function createTimerRing(
  run: TimerRun,
  endMs: number,
  soundId: string,
): PendingRing {
  const details: RingDetails = {
    source: "timer",
    sourceId: run.id,
    label: "",
    target: run.squatTarget,
    soundId,
    hasWakeUpCheck: false,
  };
  return createRing(`timer:${run.id}`, details, endMs);
}

export function createTestRing(soundId: string, nowMs: number): PendingRing {
  const details: RingDetails = {
    source: "test",
    sourceId: "test",
    label: "",
    target: TEST_ALARM_TARGET,
    soundId,
    hasWakeUpCheck: false,
  };
  return createRing("test", details, nowMs, TEST_ALARM_DELAY_MS);
}

/** Creates the ring that sounds unless the user answers "Still awake?". */
export function createWakeUpRing(
  details: RingDetails,
  nowMs: number,
): PendingRing {
  const delayMs = WAKE_UP_PROMPT_DELAY_MS + WAKE_UP_ANSWER_TIMEOUT_MS;
  return {
    ...createRing("wakeUpCheck", pickRingDetails(details), nowMs, delayMs),
    isWakeUpCheck: true,
  };
}

/** Describes an open session as the ring that its notifications belong to. */
export function createSessionRing(session: SquatSession): PendingRing {
  return createRing(
    `session:${session.id}`,
    pickRingDetails(session),
    Date.parse(session.startedAt),
  );
}

/** Drops every field of a ring or a session that is not part of `RingDetails`. */
export function pickRingDetails(details: RingDetails): RingDetails {
  return ringDetailsSchema.parse(details);
}

function createRing(
  id: string,
  details: RingDetails,
  createdAtMs: number,
  delayMs = 0,
): PendingRing {
  return {
    ...details,
    id,
    createdAt: toInstant(createdAtMs),
    dueAt: toInstant(createdAtMs + delayMs),
    occurrenceDate: null,
    isWakeUpCheck: false,
  };
}
