import { ALARM_STATES } from "./alarmStates";
import { FAULT_STATES } from "./faultStates";
import { RECORD_STATES } from "./recordStates";
import { SESSION_STATES } from "./sessionStates";
import { SETTINGS_STATES } from "./settingsStates";
import { TIMER_STATES } from "./timerStates";

export const ALL_STATES = [
  ...ALARM_STATES,
  ...SESSION_STATES,
  ...TIMER_STATES,
  ...RECORD_STATES,
  ...SETTINGS_STATES,
  ...FAULT_STATES,
];
