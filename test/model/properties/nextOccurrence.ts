import { DAY_MS } from "../../../src/core/time/units";
import { createAlarmOracle } from "../oracle/alarms";
import { getLastSync } from "../oracle/scheduling";
import type { Step } from "../trace";

/** What 60 notifications cover for five daily alarms while the app cannot run. */
const HORIZON_MS = 5 * DAY_MS;

/** Checks each enabled alarm's next occurrence, which includes the nearest of all. */
export function* findMissingOccurrences(steps: Step[]): Generator<string> {
  const oracle = createAlarmOracle();
  let lastSync: Step | null = null;

  for (const [index, step] of steps.entries()) {
    oracle.applyStep(step);
    lastSync = getLastSync(lastSync, step);
    if (!lastSync) {
      continue;
    }
    const horizonEndMs =
      lastSync === step ? Infinity : lastSync.after.nowMs + HORIZON_MS;

    for (const { alarmId, timesMs } of oracle.listNextTimes(step.after)) {
      const isPending = step.after.notifications.some(
        ({ id, fireAtMs }) =>
          timesMs.includes(fireAtMs) && id.startsWith(`alarm:${alarmId}:`),
      );
      const latestMs = Math.max(...timesMs);
      if (!isPending && latestMs <= horizonEndMs) {
        yield `Step ${index}: alarm ${alarmId} has no notification at ${new Date(latestMs).toISOString()}`;
      }
    }
  }
}
