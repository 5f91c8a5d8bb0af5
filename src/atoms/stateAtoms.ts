import { atom } from "jotai";

import { sortByTimeOfDay } from "../core/alarms/alarmQueries";
import type { LoadFailure } from "../core/state/stateQueue";
import { isFinished } from "../core/timer/timerRun";
import { INITIAL_STATE } from "../models/appState";

export const loadStatusAtom = atom<"loading" | "ready" | LoadFailure>(
  "loading",
);

/** Only the runtime sets this atom. Screens read the derived atoms and use `dispatchAtom`. */
export const appStateAtom = atom(INITIAL_STATE);

export const settingsAtom = atom((get) => get(appStateAtom).settings);
export const themeModeAtom = atom((get) => get(settingsAtom).theme);
export const sensitivityAtom = atom((get) => get(settingsAtom).sensitivity);
export const isSafetyAcknowledgedAtom = atom(
  (get) => get(settingsAtom).safetyAcknowledged,
);

export const alarmsAtom = atom((get) => get(appStateAtom).alarms);
export const sortedAlarmsAtom = atom((get) => sortByTimeOfDay(get(alarmsAtom)));
export const missedAlarmsAtom = atom((get) => get(appStateAtom).missedAlarms);
export const pendingRingsAtom = atom((get) => get(appStateAtom).pendingRings);

const timerRunsAtom = atom((get) => get(appStateAtom).timerRuns);
export const openTimerRunAtom = atom((get) =>
  get(timerRunsAtom).find((run) => !isFinished(run)),
);
export const timerHistoryAtom = atom((get) =>
  get(timerRunsAtom).filter(isFinished),
);

export const recordSummaryAtom = atom((get) => get(appStateAtom).recordSummary);
