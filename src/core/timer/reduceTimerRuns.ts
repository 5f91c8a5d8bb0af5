import {
  type TimerDraft,
  timerDraftSchema,
  type TimerRun,
} from "../../models/timerRun";
import { mapItems } from "../lists";
import { toInstant } from "../time/instant";
import { SECOND_MS } from "../time/units";
import {
  canExtend,
  EXTENSION_SEC,
  finishRun,
  getRemainingMs,
  isFinished,
} from "./timerRun";

type TimerCommand =
  "timerPaused" | "timerResumed" | "timerExtended" | "timerCancelled";

export type TimerEvent =
  { type: "timerStarted"; draft: TimerDraft } | { type: TimerCommand };

export function reduceTimerRuns(
  runs: TimerRun[],
  event: TimerEvent,
  nowMs: number,
): TimerRun[] {
  if (event.type === "timerStarted") {
    return runs.every(isFinished)
      ? [startRun(timerDraftSchema.parse(event.draft), nowMs), ...runs]
      : runs;
  }
  return mapItems(runs, (run) =>
    run.state === "running" || run.state === "paused"
      ? applyCommand(run, event.type, nowMs)
      : run,
  );
}

function startRun(draft: TimerDraft, nowMs: number): TimerRun {
  return {
    ...draft,
    state: "running",
    addedSec: 0,
    startedAt: toInstant(nowMs),
    endsAt: toInstant(nowMs + draft.durationSec * SECOND_MS),
    remainingSec: draft.durationSec,
    roundingMs: 0,
    finishedAt: null,
    notificationId: null,
  };
}

function applyCommand(
  run: TimerRun,
  command: TimerCommand,
  nowMs: number,
): TimerRun {
  const remainingMs = getRemainingMs(run, nowMs);
  switch (command) {
    case "timerPaused":
      return setRemainingMs({ ...run, state: "paused" }, remainingMs, nowMs);
    case "timerResumed":
      return setRemainingMs({ ...run, state: "running" }, remainingMs, nowMs);
    case "timerExtended":
      return canExtend(run, nowMs)
        ? setRemainingMs(
            { ...run, addedSec: run.addedSec + EXTENSION_SEC },
            remainingMs + EXTENSION_SEC * SECOND_MS,
            nowMs,
          )
        : run;
    case "timerCancelled":
      return finishRun(run, "cancelled", nowMs);
  }
}

function setRemainingMs(
  run: TimerRun,
  remainingMs: number,
  nowMs: number,
): TimerRun {
  if (run.state === "running") {
    return { ...run, endsAt: toInstant(nowMs + remainingMs) };
  }
  const remainingSec = Math.ceil(remainingMs / SECOND_MS);
  return {
    ...run,
    endsAt: null,
    remainingSec,
    roundingMs: remainingSec * SECOND_MS - remainingMs,
  };
}
