import { INITIAL_SNAPSHOT, type PhoneSnapshot } from "./snapshot";

export const SNAPSHOT_KEY = "sunsquat-preview";

interface SnapshotStore {
  load(): PhoneSnapshot;
  /** Writes only after a change, so that an idle tab does not overwrite another tab's data. */
  save(snapshot: PhoneSnapshot): void;
}

export function createSnapshotStore(): SnapshotStore {
  let savedText = localStorage.getItem(SNAPSHOT_KEY);
  return {
    load: () => (savedText ? JSON.parse(savedText) : INITIAL_SNAPSHOT),
    save(snapshot) {
      const text = JSON.stringify(snapshot);
      if (text !== savedText) {
        savedText = text;
        localStorage.setItem(SNAPSHOT_KEY, text);
      }
    },
  };
}
