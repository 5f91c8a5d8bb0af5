import { z } from "zod";

import { type Alarm, alarmSchema } from "../../models/alarm";
import type { AppState, StoredState } from "../../models/appState";
import { type PendingRing, pendingRingSchema } from "../../models/ring";
import { timerRunSchema } from "../../models/timerRun";
import type { NotificationRecord } from "../platform/notifications";
import { sortByDueTime } from "../rings/ringTiming";
import { parseJson } from "../storage/decoders";
import { isFinished } from "../timer/timerRun";

// Each notification carries a copy of the record that it was planned from.
// Without it, a corrupt record would cancel the alarms that the record held.

const backupSchema = z.object({
  alarm: alarmSchema.optional(),
  timerRun: timerRunSchema.optional(),
  ring: pendingRingSchema.optional(),
});

type Backup = z.infer<typeof backupSchema>;

/** Returns a function that serializes the backup for a ring of `state`. */
export function createBackupSerializer(
  state: AppState,
): (ring: PendingRing) => string {
  const alarmsById = new Map(state.alarms.map((alarm) => [alarm.id, alarm]));
  return (ring) =>
    JSON.stringify(createBackup(state, ring, alarmsById.get(ring.sourceId)));
}

/** Adds the records that `notifications` back up and that `corruptFields` lost. */
export function restoreFromBackups(
  state: AppState,
  corruptFields: (keyof StoredState)[],
  notifications: NotificationRecord[],
): AppState {
  const hasLostRings =
    corruptFields.includes("pendingRings") || corruptFields.includes("session");
  const earliestFirst = [...notifications].sort(
    (first, second) => first.payload.dueAtMs - second.payload.dueAtMs,
  );
  let { alarms, timerRuns, pendingRings } = state;

  for (const { payload } of earliestFirst) {
    const { alarm, timerRun, ring } =
      backupSchema.safeParse(parseJson(payload.backup)).data ?? {};
    if (alarm && corruptFields.includes("alarms") && !hasId(alarms, alarm.id)) {
      alarms = [...alarms, alarm];
    }
    if (
      timerRun &&
      corruptFields.includes("timerRuns") &&
      timerRuns.every(isFinished)
    ) {
      timerRuns = [timerRun, ...timerRuns];
    }
    if (
      ring &&
      hasLostRings &&
      !hasId(pendingRings, ring.id) &&
      ring.sourceId !== state.session?.sourceId
    ) {
      pendingRings = sortByDueTime([...pendingRings, ring]);
    }
  }
  return { ...state, alarms, timerRuns, pendingRings };
}

/** Omits the fields that change without an edit, because a changed backup is rescheduled. */
function createBackup(
  state: AppState,
  ring: PendingRing,
  alarm: Alarm | undefined,
): Backup {
  if (alarm && ring.occurrenceDate !== null) {
    return {
      alarm: {
        ...alarm,
        nextDate: ring.occurrenceDate,
        notificationIds: [],
        skippedDate: null,
        firedDates: [],
      },
      // Once an occurrence has fallen due, its alarm no longer produces it.
      ring: hasId(state.pendingRings, ring.id) ? ring : undefined,
    };
  }
  const timerRun = state.timerRuns.find(({ id }) => id === ring.sourceId);
  return timerRun?.state === "running"
    ? { timerRun: { ...timerRun, notificationId: null } }
    : { ring };
}

function hasId(records: { id: string }[], id: string): boolean {
  return records.some((record) => record.id === id);
}
