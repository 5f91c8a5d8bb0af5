import { atom } from "jotai";

import type { PendingRing } from "../models/ring";
import type { SquatSession } from "../models/session";
import { appStateAtom } from "./stateAtoms";

export const sessionAtom = atom((get) => get(appStateAtom).session);

/** The session whose summary is on screen. */
export const endedSessionAtom = atom<SquatSession | null>(null);

/** The wake-up check that is waiting for an answer. */
export const wakeUpPromptAtom = atom<PendingRing | null>(null);

export const isSessionRouteRequiredAtom = atom(
  (get) =>
    get(sessionAtom) !== null ||
    get(endedSessionAtom) !== null ||
    get(wakeUpPromptAtom) !== null,
);

/** Also true in the background, before the ring has a session. */
export const isRingDueAtom = atom(false);

/** The session that started the moment that another ended, in place of its summary. */
export const queuedSessionIdAtom = atom<string | null>(null);
