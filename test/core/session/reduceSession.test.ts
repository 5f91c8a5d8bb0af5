import { reduceSession } from "../../../src/core/session/reduceSession";
import {
  createCompletedSession,
  createSession,
  NOW,
  NOW_MS,
} from "../../fakes/factories";

test.each(["ringing", "reRinging"] as const)(
  "starts a 60 s idle timeout when a %s session is silenced",
  (state) => {
    const session = createSession({ state });

    const result = reduceSession(session, {
      type: "ringSilenced",
      nowMs: NOW_MS,
    });

    expect(result).toMatchObject({
      state: "active",
      idleDeadlineAt: "2027-01-11T07:00:00.000Z",
    });
  },
);

test("counts a rep and restarts the idle timeout", () => {
  const session = createSession({ state: "active", reps: 1 });

  const result = reduceSession(session, {
    type: "repCounted",
    nowMs: NOW_MS + 5000,
  });

  expect(result).toMatchObject({
    state: "active",
    reps: 2,
    lastRepAt: "2027-01-11T06:59:05.000Z",
    idleDeadlineAt: "2027-01-11T07:00:05.000Z",
  });
});

test("completes on the last rep", () => {
  const session = createSession({ state: "active", reps: 4, target: 5 });

  const result = reduceSession(session, { type: "repCounted", nowMs: NOW_MS });

  expect(result).toMatchObject({
    state: "completed",
    reps: 5,
    endedAt: NOW,
    idleDeadlineAt: null,
  });
});

test("rings again and keeps the rep count when the idle timeout expires", () => {
  const session = createSession({ state: "active", reps: 2 });

  const result = reduceSession(session, {
    type: "idleTimeoutExpired",
    nowMs: NOW_MS,
  });

  expect(result).toMatchObject({ state: "reRinging", reps: 2, ringCount: 2 });
});

test.each(["emergencyCodeAccepted", "resumeTimeoutExpired"] as const)(
  "force-stops with the reps done on %s",
  (type) => {
    const session = createSession({ state: "active", reps: 2 });

    const result = reduceSession(session, { type, nowMs: NOW_MS });

    expect(result).toMatchObject({
      state: "forceStopped",
      reps: 2,
      endedAt: NOW,
    });
  },
);

test.each([
  ["ringSilenced", "active"],
  ["repCounted", "ringing"],
  ["repCounted", "reRinging"],
  ["idleTimeoutExpired", "reRinging"],
] as const)("ignores %s while %s", (type, state) => {
  const session = createSession({ state });

  expect(reduceSession(session, { type, nowMs: NOW_MS })).toBe(session);
});

test.each(["ringSilenced", "emergencyCodeAccepted"] as const)(
  "ignores %s after the end",
  (type) => {
    const session = createCompletedSession(NOW, 5);

    expect(reduceSession(session, { type, nowMs: NOW_MS })).toBe(session);
  },
);
