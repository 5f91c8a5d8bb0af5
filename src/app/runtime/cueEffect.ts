import type { Services } from "../../core/platform/services";
import {
  getIdleDeadlineMs,
  IDLE_WARNING_MS,
} from "../../core/session/reduceSession";
import { playCue } from "../../core/sounds/cues";
import type { Snapshot } from "../../core/state/stateQueue";
import type { SquatSession } from "../../models/session";
import type { CueId } from "../../models/sound";

/** Plays the cue, if any, for the change from `previous` to `snapshot`. */
export function playSessionCue(
  services: Services,
  previous: Snapshot,
  snapshot: Snapshot,
  endedSession: SquatSession | undefined,
): void {
  const cueId =
    endedSession?.state === "completed"
      ? "finish"
      : getProgressCue(previous, snapshot);
  if (cueId) {
    playCue(services, cueId);
  }
}

function getProgressCue(previous: Snapshot, snapshot: Snapshot): CueId | null {
  if (
    (snapshot.state.session?.reps ?? 0) > (previous.state.session?.reps ?? 0)
  ) {
    return "rep";
  }
  return isReRingImminent(snapshot) && !isReRingImminent(previous)
    ? "warning"
    : null;
}

function isReRingImminent({ state, nowMs }: Snapshot): boolean {
  const deadlineMs = getIdleDeadlineMs(state.session);
  return deadlineMs !== null && deadlineMs - nowMs <= IDLE_WARNING_MS;
}
