import { getNextDeadlineMs } from "../../../src/core/state/nextDeadline";
import {
  createAlarm,
  createAppState,
  createPendingRing,
  createSession,
  createTimerRun,
  NOW,
  NOW_MS,
  type StateOverrides,
} from "../../fakes/factories";

test.each<[string, StateOverrides, number]>([
  ["nothing", { alarms: [createAlarm({ enabled: false })] }, Infinity],
  ["an alarm", { alarms: [createAlarm()] }, 60_000],
  [
    "the end of a skip",
    {
      alarms: [
        createAlarm({ skippedDate: "2027-01-11", nextDate: "2027-01-12" }),
      ],
    },
    60_000,
  ],
  ["a timer", { timerRuns: [createTimerRun()] }, 120_000],
  [
    "the idle warning",
    {
      session: createSession({
        state: "active",
        idleDeadlineAt: "2027-01-11T07:00:00.000Z",
      }),
    },
    50_000,
  ],
  [
    "the idle deadline",
    {
      session: createSession({
        state: "active",
        idleDeadlineAt: "2027-01-11T06:59:10.000Z",
      }),
    },
    10_000,
  ],
  ["a ringing session's next follow-up", { session: createSession() }, 30_000],
  [
    "the expiry of a ring",
    { pendingRings: [createPendingRing({ dueAt: NOW })] },
    630_000,
  ],
])("waits for %s", (_, state, expectedDelayMs) => {
  const deadlineMs = getNextDeadlineMs(createAppState(state), NOW_MS, "UTC");

  expect(deadlineMs - NOW_MS).toBe(expectedDelayMs);
});
