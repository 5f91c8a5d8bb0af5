import type { AppState } from "../../models/appState";
import type { PendingRing, RingDetails } from "../../models/ring";
import { getPromptMs, isDue } from "./ringTiming";

/** Returns what must be sounding now. An open session takes precedence over queued rings. */
export function getAudibleRing(
  state: AppState,
  nowMs: number,
): RingDetails | null {
  if (state.session) {
    return state.session.state === "active" ? null : state.session;
  }
  return state.pendingRings.find((ring) => isDue(ring, nowMs)) ?? null;
}

/** At most one wake-up check is pending. */
export function findWakeUpCheck(rings: PendingRing[]): PendingRing | undefined {
  return rings.find((ring) => ring.isWakeUpCheck);
}

/** Returns the wake-up check that is waiting for an answer. */
export function getWakeUpPrompt(
  state: AppState,
  nowMs: number,
): PendingRing | null {
  const ring = findWakeUpCheck(state.pendingRings);
  if (!ring || state.session) {
    return null;
  }
  return getPromptMs(ring) <= nowMs && !isDue(ring, nowMs) ? ring : null;
}

/** Whether an occurrence of the alarm or timer `sourceId` has fallen due and not ended. */
export function hasOpenOccurrence(state: AppState, sourceId: string): boolean {
  return (
    state.session?.sourceId === sourceId ||
    state.pendingRings.some(
      (ring) => ring.sourceId === sourceId && !ring.isWakeUpCheck,
    )
  );
}
