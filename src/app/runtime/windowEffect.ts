import { atom } from "jotai";

import { isAppActiveAtom } from "../../atoms/deviceAtoms";
import {
  isRingDueAtom,
  isSessionRouteRequiredAtom,
  sessionAtom,
} from "../../atoms/sessionAtoms";
import type { RuntimeContext } from "./types";

const showsWhenLockedAtom = atom(
  (get) => get(isRingDueAtom) || get(isSessionRouteRequiredAtom),
);
/** Android sets the flag on the current activity, which a headless launch does not have. */
const keepsAwakeAtom = atom(
  (get) => get(sessionAtom) !== null && get(isAppActiveAtom),
);

/** Shows only the session's screens over the lock screen, and keeps them lit. */
export function subscribeAlarmWindow({
  services: { alarmWindow },
  store,
}: RuntimeContext): void {
  store.sub(showsWhenLockedAtom, () =>
    alarmWindow.setShowWhenLocked(store.get(showsWhenLockedAtom)),
  );
  store.sub(keepsAwakeAtom, () =>
    alarmWindow.setKeepAwake(store.get(keepsAwakeAtom)),
  );
}
