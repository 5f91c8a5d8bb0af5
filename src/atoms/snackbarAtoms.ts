import { atom } from "jotai";

import { createId } from "../core/createId";

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** `id` differs for each message, so that a repeated text restarts the timeout. */
export const snackbarAtom = atom<(SnackbarMessage & { id: string }) | null>(
  null,
);

export const showSnackbarAtom = atom(
  null,
  (_get, set, message: SnackbarMessage) => {
    set(snackbarAtom, { ...message, id: createId() });
  },
);
