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
    writeCount: 0,

    async getMany(keys: string[]): Promise<Record<string, string | null>> {
      assertReadable();
      return Object.fromEntries(
        keys.map((key) => [key, storage.entries[key] ?? null]),
      );
    },
    async getAllKeys(): Promise<string[]> {
      assertReadable();
      return Object.keys(storage.entries);
    },
    async setMany(entries: Record<string, string>): Promise<void> {
      if (storage.failsWrites) {
        throw new Error("Storage write failed because failsWrites is true");
      }
      storage.writeCount += 1;
      Object.assign(storage.entries, entries);
    },
  };
  return storage;
}
