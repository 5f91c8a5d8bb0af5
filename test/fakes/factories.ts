import type {
  NotificationPayload,
  ScheduledNotification,
} from "../../src/core/platform/notifications";
import type { Alarm, AlarmDraft } from "../../src/models/alarm";
import { type AppState, INITIAL_STATE } from "../../src/models/appState";
import type { PendingRing, RingDetails } from "../../src/models/ring";
import type { SquatSession } from "../../src/models/session";
import { DEFAULT_SETTINGS, type Settings } from "../../src/models/settings";
import type { TimerRun } from "../../src/models/timerRun";

/** A Monday, one minute before the default alarm in UTC. */
export const NOW = "2027-01-11T06:59:00.000Z";
export const NOW_MS = Date.parse(NOW);

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];

export function createAlarmDraft(
  overrides: Partial<AlarmDraft> = {},
): AlarmDraft {
  return {
    id: "alarm-1",
    hour: 7,
    minute: 0,
    label: "",
    repeatDays: [],
    squatTarget: 5,
    soundId: "morning_bells",
    hasWakeUpCheck: false,
    ...overrides,
  };
}

export function createAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...createAlarmDraft(),
    enabled: true,
    notificationIds: [],
    createdAt: NOW,
    nextDate: overrides.enabled === false ? null : "2027-01-11",
    skippedDate: null,
    firedDates: [],
    ...overrides,
  };
}

/** Creates "alarm-1" at 07:00, "alarm-2" at 07:01, and so on. */
export function createAlarms(
  count: number,
  overrides: Partial<Alarm> = {},
): Alarm[] {
  return Array.from({ length: count }, (_, index) =>
    createAlarm({
      id: `alarm-${index + 1}`,
      hour: 7 + Math.floor(index / 60),
      minute: index % 60,
      ...overrides,
    }),
  );
}

export function createNotification(
  id: string,
  fireAtMs: number,
  payload: Partial<NotificationPayload> = {},
): ScheduledNotification {
  return {
    id,
    fireAtMs,
    soundId: "morning_bells",
    payload: {
      kind: "ring",
      group: id,
      dueAtMs: fireAtMs,
      title: "Alarm",
      body: "Open Sunsquat and do 5 squats to stop it.",
      channelName: "Alarm sound: Morning bells",
      backup: "{}",
      ...payload,
    },
  };
}

const RING_DETAILS: RingDetails = {
  source: "alarm",
  sourceId: "alarm-1",
  label: "",
  target: 5,
  soundId: "morning_bells",
  hasWakeUpCheck: false,
};

/** The ring of the default alarm. */
export function createPendingRing(
  overrides: Partial<PendingRing> = {},
): PendingRing {
  return {
    id: "alarm:alarm-1:2027-01-11",
    ...RING_DETAILS,
    createdAt: "2027-01-11T07:00:00.000Z",
    dueAt: "2027-01-11T07:00:00.000Z",
    occurrenceDate: "2027-01-11",
    isWakeUpCheck: false,
    ...overrides,
  };
}

export function createSession(
  overrides: Partial<SquatSession> = {},
): SquatSession {
  return {
    id: "session-1",
    ...RING_DETAILS,
    isWakeUpCheck: false,
    reps: 0,
    state: "ringing",
    ringCount: 1,
    startedAt: NOW,
    lastRepAt: null,
    idleDeadlineAt: null,
    endedAt: null,
    localDate: "2027-01-11",
    ...overrides,
  };
}

/** `localDate` defaults to the UTC date of `startedAt`. */
export function createCompletedSession(
  startedAt: string,
  reps: number,
  overrides: Partial<SquatSession> = {},
): SquatSession {
  const endedAt = new Date(Date.parse(startedAt) + reps * 2500).toISOString();
  return createSession({
    id: `session-${startedAt}`,
    state: "completed",
    target: reps,
    reps,
    startedAt,
    lastRepAt: endedAt,
    endedAt,
    localDate: startedAt.slice(0, 10),
    ...overrides,
  });
}

/** A two-minute timer that started at `NOW`. */
export function createTimerRun(overrides: Partial<TimerRun> = {}): TimerRun {
  return {
    id: "timer-1",
    durationSec: 120,
    squatTarget: 5,
    state: "running",
    addedSec: 0,
    startedAt: NOW,
    endsAt: "2027-01-11T07:01:00.000Z",
    remainingSec: 120,
    roundingMs: 0,
    finishedAt: null,
    notificationId: null,
    ...overrides,
  };
}

export type StateOverrides = Partial<Omit<AppState, "settings">> & {
  settings?: Partial<Settings>;
};

/** The state of an app whose safety notice is acknowledged. */
export function createAppState(overrides: StateOverrides = {}): AppState {
  return {
    ...INITIAL_STATE,
    ...overrides,
    settings: {
      ...DEFAULT_SETTINGS,
      safetyAcknowledged: true,
      ...overrides.settings,
    },
  };
}
