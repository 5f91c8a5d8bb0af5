import { MAX_TIMER_DURATION_SEC, type TimerRun } from "../../models/timerRun";
import { toInstant } from "../time/instant";
import { SECOND_MS } from "../time/units";

export const EXTENSION_SEC = 60;

export type TimerOutcome = Exclude<
  TimerRun["state"],
  "running" | "paused" | "ringing"
>;
export type FinishedRun = TimerRun & { state: TimerOutcome };

export function isFinished(run: TimerRun): run is FinishedRun {
  return run.finishedAt !== null;
}

export function finishRun(
  run: TimerRun,
  outcome: TimerOutcome,
  nowMs: number,
): TimerRun {
  return { ...run, state: outcome, finishedAt: toInstant(nowMs) };
}

/** Returns when the countdown reaches zero, or null unless it is running. */
export function getEndMs(run: TimerRun): number | null {
  return run.state === "running" && run.endsAt ? Date.parse(run.endsAt) : null;
}

export function getRemainingMs(run: TimerRun, nowMs: number): number {
  return run.endsAt === null
    ? run.remainingSec * SECOND_MS - run.roundingMs
    : Math.max(0, Date.parse(run.endsAt) - nowMs);
}

export function getTotalMs(run: TimerRun): number {
  return (run.durationSec + run.addedSec) * SECOND_MS;
}

export function canExtend(run: TimerRun, nowMs: number): boolean {
  return (
    getRemainingMs(run, nowMs) / SECOND_MS + EXTENSION_SEC <=
    MAX_TIMER_DURATION_SEC
  );
}
