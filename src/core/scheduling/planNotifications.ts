import type { Alarm } from "../../models/alarm";
import type { AppState } from "../../models/appState";
import type { LocalDate } from "../../models/fields";
import type { PendingRing } from "../../models/ring";
import { createAlarmRing, createTimerRing } from "../rings/createRing";
import { isDue, sortByDueTime } from "../rings/ringTiming";
import { addDays } from "../time/localDate";
import { isScheduledOn } from "../time/occurrence";
import { getLocalDate } from "../time/timeZone";
import { getEndMs } from "../timer/timerRun";
import {
  listFollowUps,
  listMainNotifications,
  listReRings,
  type PlannedNotification,
} from "./notificationSeries";

const NEAR_HORIZON_DAYS = 7;
const FAR_HORIZON_DAYS = 28;

/** Returns the notifications that should be pending for a reconciled `state`, most important first. */
export function planNotifications(
  state: AppState,
  nowMs: number,
  timeZone: string,
  limit: number,
): PlannedNotification[] {
  const plan = new Map<string, PlannedNotification>();
  for (const notification of generateByPriority(state, nowMs, timeZone)) {
    if (plan.size === limit) {
      break;
    }
    if (notification.fireAtMs > nowMs && !plan.has(notification.id)) {
      plan.set(notification.id, notification);
    }
  }
  return [...plan.values()];
}

/** Yields lazily, so that nothing beyond the limit is computed. May repeat a notification. */
function* generateByPriority(
  state: AppState,
  nowMs: number,
  timeZone: string,
): Generator<PlannedNotification> {
  const today = getLocalDate(nowMs, timeZone);
  const nextRings = listNextRings(state, nowMs, timeZone);

  // 1. The full series of whatever rings first.
  const [nearestRing] = sortByDueTime(nextRings);
  if (state.session) {
    yield* listReRings(state.session, nowMs);
  } else if (nearestRing) {
    yield* listMainNotifications(nearestRing);
    yield* listFollowUps(nearestRing);
  }

  // 2. The timer's end and each alarm's next occurrence.
  yield* nextRings.flatMap(listMainNotifications);

  // 3. The coming week, so that an ignored occurrence does not lose the next.
  const nearRings = [...nextRings];
  for (let dayOffset = 0; dayOffset <= NEAR_HORIZON_DAYS; dayOffset++) {
    const rings = listRepeatRingsOn(
      state.alarms,
      addDays(today, dayOffset),
      timeZone,
    );
    nearRings.push(...rings);
    yield* rings.flatMap(listMainNotifications);
  }

  // 4. The other follow-ups.
  for (const ring of sortByDueTime(nearRings)) {
    yield* listFollowUps(ring);
  }

  // 5. Later days.
  for (
    let dayOffset = NEAR_HORIZON_DAYS + 1;
    dayOffset <= FAR_HORIZON_DAYS;
    dayOffset++
  ) {
    yield* listRepeatRingsOn(
      state.alarms,
      addDays(today, dayOffset),
      timeZone,
    ).flatMap(listMainNotifications);
  }
}

/** Lists pending rings and the timer first, so that many alarms cannot displace them. */
function listNextRings(
  state: AppState,
  nowMs: number,
  timeZone: string,
): PendingRing[] {
  const isWaitingForSession = (ring: PendingRing): boolean =>
    state.session !== null && (ring.isWakeUpCheck || isDue(ring, nowMs));
  const timerRings = state.timerRuns.flatMap((run) => {
    const endMs = getEndMs(run);
    return endMs === null
      ? []
      : [createTimerRing(run, endMs, state.settings.defaultSoundId)];
  });
  const alarmRings = state.alarms.flatMap((alarm) =>
    alarm.nextDate === null
      ? []
      : [createAlarmRing(alarm, alarm.nextDate, timeZone)],
  );
  return [
    ...state.pendingRings.filter((ring) => !isWaitingForSession(ring)),
    ...timerRings,
    ...sortByDueTime(alarmRings),
  ];
}

/** Lists the occurrences on `date` that follow an alarm's next one. */
function listRepeatRingsOn(
  alarms: Alarm[],
  date: LocalDate,
  timeZone: string,
): PendingRing[] {
  const repeatingAlarms = alarms.filter(
    (alarm) =>
      alarm.repeatDays.length > 0 &&
      alarm.nextDate !== null &&
      date > alarm.nextDate &&
      isScheduledOn(alarm, date),
  );
  return sortByDueTime(
    repeatingAlarms.map((alarm) => createAlarmRing(alarm, date, timeZone)),
  );
}
