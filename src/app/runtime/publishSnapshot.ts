import { atom } from "jotai";

import { isAppActiveAtom, timeZoneAtom } from "../../atoms/deviceAtoms";
import { hasUnsavedStateAtom } from "../../atoms/faultAtoms";
import {
  endedSessionAtom,
  isRingDueAtom,
  queuedSessionIdAtom,
  wakeUpPromptAtom,
} from "../../atoms/sessionAtoms";
import { appStateAtom, loadStatusAtom } from "../../atoms/stateAtoms";
import { getAudibleRing, getWakeUpPrompt } from "../../core/rings/ringQueries";
import type { Snapshot } from "../../core/state/stateQueue";
import type { SquatSession } from "../../models/session";

/** Sets all atoms of a commit in one write, so that no subscriber sees part of it. */
export const publishSnapshotAtom = atom(
  null,
  (_get, set, snapshot: Snapshot, endedSession?: SquatSession) => {
    const { state, nowMs, isAppActive } = snapshot;
    const wakeUpPrompt = getWakeUpPrompt(state, nowMs);

    set(appStateAtom, state);
    set(loadStatusAtom, "ready");
    set(hasUnsavedStateAtom, !snapshot.isSaved);
    set(isAppActiveAtom, isAppActive);
    set(timeZoneAtom, snapshot.timeZone);
    set(isRingDueAtom, getAudibleRing(state, nowMs) !== null);
    set(wakeUpPromptAtom, wakeUpPrompt);

    if (endedSession) {
      set(queuedSessionIdAtom, state.session?.id ?? null);
    }
    if (state.session || wakeUpPrompt || !isAppActive) {
      set(endedSessionAtom, null);
    } else if (endedSession) {
      set(endedSessionAtom, endedSession);
    }
  },
);
