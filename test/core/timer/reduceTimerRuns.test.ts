import { reduceTimerRuns } from "../../../src/core/timer/reduceTimerRuns";
import { createTimerRun, NOW, NOW_MS } from "../../fakes/factories";

const DRAFT = { id: "timer-2", durationSec: 90, squatTarget: 5 };
const PAUSED_RUN = createTimerRun({
  state: "paused",
  endsAt: null,
  remainingSec: 90,
});

test("starts a run in front of the history", () => {
  const history = [createTimerRun({ state: "cancelled", finishedAt: NOW })];

  const result = reduceTimerRuns(
    history,
    { type: "timerStarted", draft: DRAFT },
    NOW_MS,
  );

  expect(result).toMatchObject([
    { id: "timer-2", state: "running", endsAt: "2027-01-11T07:00:30.000Z" },
    { id: "timer-1" },
  ]);
});

test("does not start a second run while one is unfinished", () => {
  const result = reduceTimerRuns(
    [PAUSED_RUN],
    { type: "timerStarted", draft: DRAFT },
    NOW_MS,
  );

  expect(result).toEqual([PAUSED_RUN]);
});

test.each([0, 86_400])("rejects a duration of %d s", (durationSec) => {
  const draft = { ...DRAFT, durationSec };

  expect(() =>
    reduceTimerRuns([], { type: "timerStarted", draft }, NOW_MS),
  ).toThrow("durationSec");
});

test("stores the remaining seconds, rounded up, on pause", () => {
  const result = reduceTimerRuns(
    [createTimerRun()],
    { type: "timerPaused" },
    NOW_MS + 30_400,
  );

  expect(result).toMatchObject([
    { state: "paused", endsAt: null, remainingSec: 90, roundingMs: 400 },
  ]);
});

test("ends the remaining time after a resume", () => {
  const result = reduceTimerRuns(
    [PAUSED_RUN],
    { type: "timerResumed" },
    Date.parse("2027-01-11T08:00Z"),
  );

  expect(result).toMatchObject([
    { state: "running", endsAt: "2027-01-11T08:01:30.000Z" },
  ]);
});

test("adds a minute to a paused run without changing its duration", () => {
  const result = reduceTimerRuns(
    [PAUSED_RUN],
    { type: "timerExtended" },
    NOW_MS,
  );

  expect(result).toMatchObject([
    { state: "paused", remainingSec: 150, durationSec: 120, addedSec: 60 },
  ]);
});

test("does not extend beyond 23:59:59", () => {
  const runs = [{ ...PAUSED_RUN, remainingSec: 86_340 }];

  expect(reduceTimerRuns(runs, { type: "timerExtended" }, NOW_MS)).toBe(runs);
});

test.each(["timerPaused", "timerExtended", "timerCancelled"] as const)(
  "ignores %s once the timer rings",
  (type) => {
    const runs = [createTimerRun({ state: "ringing" })];

    expect(reduceTimerRuns(runs, { type }, NOW_MS)).toBe(runs);
  },
);
