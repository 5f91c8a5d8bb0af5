import {
  expireInterruptedSession,
  startDueSession,
} from "../../../src/core/session/sessionLifecycle";
import {
  createAppState,
  createPendingRing,
  createSession,
  NOW_MS,
} from "../../fakes/factories";

test("starts a session with a copy of the ring's details on the local date", () => {
  const state = createAppState({
    pendingRings: [
      createPendingRing({ label: "Work", target: 8, soundId: "siren" }),
    ],
  });

  const result = startDueSession(
    state,
    "session-1",
    Date.parse("2027-01-11T07:02Z"),
    "America/Los_Angeles",
  );

  expect(result.pendingRings).toEqual([]);
  expect(result.session).toEqual({
    isWakeUpCheck: false,
    id: "session-1",
    source: "alarm",
    sourceId: "alarm-1",
    label: "Work",
    target: 8,
    soundId: "siren",
    hasWakeUpCheck: false,
    reps: 0,
    state: "ringing",
    ringCount: 1,
    startedAt: "2027-01-11T07:02:00.000Z",
    lastRepAt: null,
    idleDeadlineAt: null,
    endedAt: null,
    localDate: "2027-01-10",
  });
});

test("resumes an interrupted session that is just under 10 minutes old", () => {
  const state = createAppState({ session: createSession() });

  expect(expireInterruptedSession(state, NOW_MS + 599_999)).toBe(state);
});

test("force-stops an interrupted session 10 minutes after its start, despite a recent rep", () => {
  const state = createAppState({
    session: createSession({ reps: 2, lastRepAt: "2027-01-11T07:08:50.000Z" }),
  });

  expect(expireInterruptedSession(state, NOW_MS + 600_000)).toMatchObject({
    session: null,
    unrecordedSessions: [{ state: "forceStopped", reps: 2 }],
  });
});
