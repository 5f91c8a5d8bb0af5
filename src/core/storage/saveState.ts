import type { AppState, StoredState } from "../../models/appState";
import { createEmptyHistory, recordSessions } from "./history";
import { getStateKey } from "./keys";
import { STATE_FIELDS } from "./loadState";
import type { RecordStore } from "./recordStore";

/**
 * Writes the fields of `state` that differ from `storedState`, together with the
 * records of its ended sessions, in one transaction. Returns the state as stored.
 */
export async function saveState(
  store: RecordStore,
  storedState: StoredState,
  state: AppState,
  shouldClearHistory: boolean,
): Promise<AppState> {
  const clearedValues = shouldClearHistory
    ? await createEmptyHistory(store)
    : {};
  const recorded = await recordSessions(store, state);
  const isRepairing = store.hasQueuedRepairs();
  const result = isRepairing
    ? { ...recorded.state, hasQuarantineNotice: true }
    : recorded.state;
  // Recovering one record can change another, so a repair writes all of them.
  const changedEntries = STATE_FIELDS.filter(
    (field) => isRepairing || result[field] !== storedState[field],
  ).map((field) => [getStateKey(field), result[field]]);

  await store.writeValues({
    ...clearedValues,
    ...recorded.values,
    ...Object.fromEntries(changedEntries),
  });
  return result;
}
