import type { DailyStat } from "../../../src/models/records";
import type { SquatSession } from "../../../src/models/session";
import { trackSessions } from "../oracle/sessions";
import { isRollback, type Step } from "../trace";

/** The stored figures must agree at every step, and equal the reps performed once they are saved. */
export function* findWrongTotals(steps: Step[]): Generator<string> {
  let expectedTotal = 0;

  for (const [index, step] of trackSessions(steps).entries()) {
    const { action, event, closedSession, after } = step;
    const entries = after.storageEntries;
    const { totalReps } = JSON.parse(entries["v1:settings"]!);
    const stats = readMonths<DailyStat>(entries, "v1:dailyStats:");
    const sessions = readMonths<SquatSession>(entries, "v1:sessions:");

    if (closedSession && closedSession.source !== "test") {
      expectedTotal += closedSession.reps;
    }
    if (event?.type === "historyCleared") {
      expectedTotal = 0;
    }
    if (isRollback(step)) {
      expectedTotal = totalReps;
    }

    if (sumReps(stats) !== totalReps || sumReps(sessions) !== totalReps) {
      yield `Step ${index}: totalReps is ${totalReps}, the stats have ${sumReps(stats)} and the sessions ${sumReps(sessions)}`;
    }
    for (const stat of stats) {
      const daySessions = sessions.filter(
        ({ localDate }) => localDate === stat.localDate,
      );
      if (
        stat.reps !== sumReps(daySessions) ||
        stat.sessions !== daySessions.length
      ) {
        yield `Step ${index}: the stat of ${stat.localDate} differs from its sessions`;
      }
    }
    const isSaved =
      action === "settle" && after.isRunning && !after.hasStorageFault;
    if (isSaved && totalReps !== expectedTotal) {
      yield `Step ${index}: totalReps is ${totalReps}, expected ${expectedTotal}`;
    }
  }
}

function readMonths<Item>(
  entries: Record<string, string>,
  keyPrefix: string,
): Item[] {
  return Object.entries(entries)
    .filter(([key]) => key.startsWith(keyPrefix))
    .flatMap(([, text]) => JSON.parse(text));
}

function sumReps(items: { reps: number }[]): number {
  return items.reduce((sum, { reps }) => sum + reps, 0);
}
