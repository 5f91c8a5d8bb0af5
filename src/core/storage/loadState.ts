import { z } from "zod";

import { alarmSchema } from "../../models/alarm";
import {
  type AppState,
  INITIAL_STATE,
  type StoredState,
} from "../../models/appState";
import { recordSummarySchema } from "../../models/records";
import { missedAlarmSchema, pendingRingSchema } from "../../models/ring";
import { squatSessionSchema } from "../../models/session";
import { settingsSchema } from "../../models/settings";
import { timerRunSchema } from "../../models/timerRun";
import type { NotificationScheduler } from "../platform/notifications";
import { rebuildTotals } from "../records/dailyStats";
import { restoreFromBackups } from "../scheduling/notificationBackup";
import { SCHEDULER_TIMEOUT_MS } from "../scheduling/notificationSync";
import { withTimeout } from "../time/withTimeout";
import {
  createListDecoder,
  createValueDecoder,
  type Decoder,
} from "./decoders";
import { readAllDailyStats } from "./history";
import { FORMAT_VERSION, FORMAT_VERSION_KEY, getStateKey } from "./keys";
import type { RecordStore } from "./recordStore";

type StateField = keyof StoredState;

const DECODERS: { [Field in StateField]: Decoder<StoredState[Field]> } = {
  settings: createValueDecoder(settingsSchema, INITIAL_STATE.settings),
  alarms: createListDecoder(alarmSchema),
  timerRuns: createListDecoder(timerRunSchema),
  session: createValueDecoder(squatSessionSchema.nullable(), null),
  pendingRings: createListDecoder(pendingRingSchema),
  missedAlarms: createListDecoder(missedAlarmSchema),
  recordSummary: createValueDecoder(
    recordSummarySchema,
    INITIAL_STATE.recordSummary,
  ),
  hasQuarantineNotice: createValueDecoder(z.boolean(), false),
};

export const STATE_FIELDS = Object.keys(DECODERS) as StateField[];

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
}

/** Reads the state, recovering what it can of corrupt records. Rejects if storage is unreadable. */
export async function loadState(
  store: RecordStore,
  scheduler: NotificationScheduler,
): Promise<AppState> {
  const texts = await store.readTexts([
    FORMAT_VERSION_KEY,
    ...STATE_FIELDS.map(getStateKey),
  ]);
  const storedVersion = Number(texts[FORMAT_VERSION_KEY]);
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }

  const corruptTexts = new Map<StateField, string>();
  function decodeField<Field extends StateField>(
    field: Field,
  ): StoredState[Field] {
    const text = texts[getStateKey(field)] ?? null;
    const { value, isCorrupt } = DECODERS[field](text);
    if (isCorrupt && text !== null) {
      corruptTexts.set(field, text);
    }
    return value;
  }
  const state: AppState = {
    settings: decodeField("settings"),
    alarms: decodeField("alarms"),
    timerRuns: decodeField("timerRuns"),
    session: decodeField("session"),
    pendingRings: decodeField("pendingRings"),
    missedAlarms: decodeField("missedAlarms"),
    recordSummary: decodeField("recordSummary"),
    hasQuarantineNotice: decodeField("hasQuarantineNotice"),
    unrecordedSessions: [],
  };
  if (corruptTexts.size === 0) {
    return state;
  }

  const recoveredState = await recoverState(
    state,
    [...corruptTexts.keys()],
    store,
    scheduler,
  );
  for (const [field, text] of corruptTexts) {
    store.queueRepair(getStateKey(field), text, recoveredState[field]);
  }
  return recoveredState;
}

async function recoverState(
  state: AppState,
  corruptFields: StateField[],
  store: RecordStore,
  scheduler: NotificationScheduler,
): Promise<AppState> {
  const notifications = await withTimeout(
    scheduler.getPending(),
    SCHEDULER_TIMEOUT_MS,
  );
  const restoredState = restoreFromBackups(state, corruptFields, notifications);
  const hasLostTotals =
    corruptFields.includes("settings") ||
    corruptFields.includes("recordSummary");
  return hasLostTotals
    ? rebuildTotals(restoredState, await readAllDailyStats(store))
    : restoredState;
}
