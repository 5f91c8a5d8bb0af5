import { atom } from "jotai";

import type { Permissions, RingProblem } from "../core/scheduling/permissions";
import { appStateAtom } from "./stateAtoms";

/** Null until the first read succeeds. */
export const permissionsAtom = atom<Permissions | null>(null);
export const hasSchedulingFailedAtom = atom(false);
export const hasSoundFailedAtom = atom(false);
export const hasUnsavedStateAtom = atom(false);
export const hasQuarantineNoticeAtom = atom(
  (get) => get(appStateAtom).hasQuarantineNotice,
);

export const ringProblemsAtom = atom((get): RingProblem[] => {
  const deniedIds = (get(permissionsAtom)?.checks ?? [])
    .filter((check) => !check.isAllowed)
    .map((check) => check.id);
  // iOS rejects scheduling while notifications are off, which is the same problem.
  const hasSchedulingProblem =
    get(hasSchedulingFailedAtom) && !deniedIds.includes("notifications");
  return hasSchedulingProblem ? [...deniedIds, "scheduling"] : deniedIds;
});
