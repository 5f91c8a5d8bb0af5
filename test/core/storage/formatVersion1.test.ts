import {
  readDailyStats,
  readSessions,
} from "../../../src/core/storage/history";
import { loadState } from "../../../src/core/storage/loadState";
import { createRecordStore } from "../../../src/core/storage/recordStore";
import { setUpPhone } from "../../support/startApp";
import RECORDS from "./formatVersion1.json";

// formatVersion1.json is what released apps have stored, so it must never be
// edited. If a model change fails these tests, add a default or a migration.

function openFixture() {
  const { clock, scheduler, storage } = setUpPhone();
  storage.entries = Object.fromEntries(
    Object.entries(RECORDS).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return { scheduler, store: createRecordStore(storage, clock) };
}

test("loads every state record of format version 1", async () => {
  const { scheduler, store } = openFixture();

  const state = await loadState(store, scheduler);

  expect(state).toMatchObject({
    settings: RECORDS["v1:settings"],
    alarms: RECORDS["v1:alarms"],
    timerRuns: RECORDS["v1:timerRuns"],
    session: RECORDS["v1:session"],
    pendingRings: RECORDS["v1:pendingRings"],
    missedAlarms: RECORDS["v1:missedAlarms"],
    recordSummary: RECORDS["v1:recordSummary"],
    hasQuarantineNotice: true,
  });
  expect(store.hasQueuedRepairs()).toBe(false);
});

test.each(["2026-12", "2027-01"] as const)(
  "loads the history of %s from format version 1",
  async (month) => {
    const { store } = openFixture();

    const sessions = await readSessions(store, month);
    const stats = await readDailyStats(store, month);

    expect(sessions).toMatchObject(RECORDS[`v1:sessions:${month}`]);
    expect(stats).toMatchObject(RECORDS[`v1:dailyStats:${month}`]);
    expect(store.hasQueuedRepairs()).toBe(false);
  },
);
