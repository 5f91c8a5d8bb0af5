import type { Step } from "../trace";

/**
 * Returns the latest step, up to `step`, in which the app was able to finish scheduling.
 * Returns null if an edit, a time change or a force stop has invalidated that schedule.
 */
export function getLastSync<TrackedStep extends Step>(
  previousSync: TrackedStep | null,
  step: TrackedStep,
): TrackedStep | null {
  const { action, event, after } = step;
  if (
    action === "settle" &&
    after.isRunning &&
    !after.isSuspended &&
    !after.hasSchedulerFault
  ) {
    return step;
  }
  const isInvalidated =
    action === "changeTime" ||
    action === "forceStop" ||
    event?.type.startsWith("alarm");
  return isInvalidated ? null : previousSync;
}
