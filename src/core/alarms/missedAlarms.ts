import type { MissedAlarm, PendingRing } from "../../models/ring";

const MAX_MISSED_ALARM_COUNT = 3;

/** Keeps the latest miss of each alarm. A ring from any other source adds nothing. */
export function addMissedAlarm(
  missedAlarms: MissedAlarm[],
  ring: PendingRing,
): MissedAlarm[] {
  if (ring.source !== "alarm") {
    return missedAlarms;
  }
  return [
    ...missedAlarms.filter(({ alarmId }) => alarmId !== ring.sourceId),
    { alarmId: ring.sourceId, label: ring.label, dueAt: ring.dueAt },
  ].slice(-MAX_MISSED_ALARM_COUNT);
}
