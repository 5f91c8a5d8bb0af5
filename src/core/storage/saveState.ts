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
  const result = store.hasQueuedRepairs()
    ? { ...recorded.state, hasQuarantineNotice: true }
    : recorded.state;
  const changedEntries = STATE_FIELDS.filter(
    (field) => result[field] !== storedState[field],
  ).map((field) => [getStateKey(field), result[field]]);

  await store.writeValues({
    ...clearedValues,
    ...recorded.values,
    ...Object.fromEntries(changedEntries),
  });
  return result;
}
