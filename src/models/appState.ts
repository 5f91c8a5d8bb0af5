import type { Alarm } from "./alarm";
import type { RecordSummary } from "./records";
import type { MissedAlarm, PendingRing } from "./ring";
import type { SquatSession } from "./session";
import { DEFAULT_SETTINGS, type Settings } from "./settings";
import type { TimerRun } from "./timerRun";

/** Each field is one storage record. Past sessions and daily stats load on demand. */
export interface StoredState {
  settings: Settings;
  alarms: Alarm[];
  /** Newest first. Only the first run can be unfinished. */
  timerRuns: TimerRun[];
  /** The open session. */
  session: SquatSession | null;
  /** Sorted by `dueAt`. */
  pendingRings: PendingRing[];
  missedAlarms: MissedAlarm[];
  recordSummary: RecordSummary;
  /** True from when a corrupt record is quarantined until the user dismisses the notice. */
  hasQuarantineNotice: boolean;
}

export interface AppState extends StoredState {
  /** Ended sessions that the next successful write adds to the records. */
  unrecordedSessions: SquatSession[];
}

export const INITIAL_STATE: AppState = {
  settings: DEFAULT_SETTINGS,
  alarms: [],
  timerRuns: [],
  session: null,
  pendingRings: [],
  missedAlarms: [],
  recordSummary: { bestDayReps: 0, streaks: [] },
  hasQuarantineNotice: false,
  unrecordedSessions: [],
};
