import { useAtomValue } from "jotai";

import { permissionsAtom, ringProblemsAtom } from "../../../atoms/faultAtoms";
import { isBlocking } from "../../../core/scheduling/permissions";

const RING_STATUSES = {
  checking: { name: "checking", icon: "shield-outline", color: "outline" },
  ready: { name: "ready", icon: "shield-check-outline", color: "primary" },
  limited: { name: "limited", icon: "shield-half-full", color: "accent" },
  blocked: { name: "blocked", icon: "shield-alert-outline", color: "error" },
} as const;

type RingStatus = (typeof RING_STATUSES)[keyof typeof RING_STATUSES];

/** Summarises whether alarms can ring. */
export function useRingStatus(): RingStatus {
  const permissions = useAtomValue(permissionsAtom);
  const problems = useAtomValue(ringProblemsAtom);
  if (problems.length > 0) {
    return problems.some(isBlocking)
      ? RING_STATUSES.blocked
      : RING_STATUSES.limited;
  }
  return permissions ? RING_STATUSES.ready : RING_STATUSES.checking;
}
