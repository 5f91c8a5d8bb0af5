import type { Clock, KeyValueStorage } from "../platform/services";
import { SECOND_MS } from "../time/units";
import { withTimeout } from "../time/withTimeout";
import { FORMAT_VERSION, FORMAT_VERSION_KEY, getQuarantineKey } from "./keys";

/** Writes have no timeout, because one that is reported as failed must not take effect later. */
const READ_TIMEOUT_MS = 15 * SECOND_MS;

/** JSON records by key. It never overwrites a corrupt record without keeping a copy. */
export interface RecordStore {
  readTexts(keys: string[]): Promise<Record<string, string | null>>;
  listKeys(prefix: string): Promise<string[]>;
  /** Makes the next write move `corruptText` to a quarantine key and store `repairedValue`. */
  queueRepair(key: string, corruptText: string, repairedValue: unknown): void;
  hasQueuedRepairs(): boolean;
  /** Writes `values` and the queued repairs atomically. */
  writeValues(values: Record<string, unknown>): Promise<void>;
}

export function createRecordStore(
  storage: KeyValueStorage,
  clock: Clock,
): RecordStore {
  const repairs = new Map<
    string,
    { corruptText: string; repairedValue: unknown }
  >();

  return {
    readTexts: (keys) => withTimeout(storage.getMany(keys), READ_TIMEOUT_MS),

    async listKeys(prefix) {
      const keys = await withTimeout(storage.getAllKeys(), READ_TIMEOUT_MS);
      return keys.filter((key) => key.startsWith(prefix));
    },

    queueRepair(key, corruptText, repairedValue) {
      repairs.set(key, { corruptText, repairedValue });
    },

    hasQueuedRepairs: () => repairs.size > 0,

    async writeValues(values) {
      const entries: Record<string, string> = {};
      for (const [key, { corruptText, repairedValue }] of repairs) {
        entries[getQuarantineKey(key, clock.getNowMs())] = corruptText;
        entries[key] = JSON.stringify(repairedValue);
      }
      for (const [key, value] of Object.entries(values)) {
        entries[key] = JSON.stringify(value);
      }
      if (Object.keys(entries).length > 0) {
        await storage.setMany({
          ...entries,
          [FORMAT_VERSION_KEY]: String(FORMAT_VERSION),
        });
        repairs.clear();
      }
    },
  };
}
