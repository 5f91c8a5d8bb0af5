import type { i18n as I18n } from "i18next";
import { atom } from "jotai";

import type { Services } from "../core/platform/services";
import type { AppEvent } from "../core/state/reduceAppState";
import type { StateQueue } from "../core/state/stateQueue";
import { showSnackbarAtom } from "./snackbarAtoms";

/** What the screens may ask of the runtime. */
export interface RuntimeApi {
  services: Services;
  i18n: I18n;
  /** Resolves to false when the event was discarded because it could not be stored. */
  dispatch(event: AppEvent): Promise<boolean>;
  /** Checks the clock, the zone and the permissions, and resolves when the effects have run. */
  reconcile(): Promise<void>;
  readRecords: StateQueue["readRecords"];
  /** Plays a sound until the returned function is called or a ring starts. */
  previewSound(soundId: string): () => void;
}

export const optionalRuntimeAtom = atom<RuntimeApi | null>(null);

export const runtimeAtom = atom((get): RuntimeApi => {
  const runtime = get(optionalRuntimeAtom);
  if (!runtime) {
    throw new Error("runtimeAtom must be read from the store of createRuntime");
  }
  return runtime;
});

/** Dispatches an event, and reports it to the user if it could not be stored. */
export const dispatchAtom = atom(
  null,
  async (get, set, event: AppEvent): Promise<boolean> => {
    const { dispatch, i18n } = get(runtimeAtom);
    const isApplied = await dispatch(event);
    if (!isApplied) {
      set(showSnackbarAtom, { text: i18n.t("faults.saveFailed") });
    }
    return isApplied;
  },
);
