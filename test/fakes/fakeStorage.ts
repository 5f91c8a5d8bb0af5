import { runWithLatency } from "./fakeLatency";

export function createFakeStorage() {
  function assertReadable(): void {
    if (storage.failsReads) {
      throw new Error("Storage read failed because failsReads is true");
    }
  }

  const storage = {
    entries: {} as Record<string, string>,
    failsReads: false,
    failsWrites: false,
    /** How long each call takes. */
    latencyMs: 0,
    writeCount: 0,

    getMany: (keys: string[]): Promise<Record<string, string | null>> =>
      runWithLatency(storage.latencyMs, () => {
        assertReadable();
        return Object.fromEntries(
          keys.map((key) => [key, storage.entries[key] ?? null]),
        );
      }),
    getAllKeys: (): Promise<string[]> =>
      runWithLatency(storage.latencyMs, () => {
        assertReadable();
        return Object.keys(storage.entries);
      }),
    setMany: (entries: Record<string, string>): Promise<void> =>
      runWithLatency(storage.latencyMs, () => {
        if (storage.failsWrites) {
          throw new Error("Storage write failed because failsWrites is true");
        }
        storage.writeCount += 1;
        Object.assign(storage.entries, entries);
      }),
  };
  return storage;
}
