import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { runtimeAtom } from "../../../atoms/runtimeAtoms";
import { recordSummaryAtom } from "../../../atoms/stateAtoms";
import { readDailyStats, readSessions } from "../../../core/storage/history";
import type { RecordStore } from "../../../core/storage/recordStore";
import {
  getMonth,
  listDatesUntil,
  type LocalMonth,
} from "../../../core/time/localDate";
import type { LocalDate } from "../../../models/fields";
import type { DailyStat } from "../../../models/records";
import type { SquatSession } from "../../../models/session";

export const CHART_RANGES_DAYS = [7, 30] as const;

export interface StoredRecords {
  /** Covers at least the longest chart range. */
  dailyStats: DailyStat[];
  /** The month that `sessions` belongs to. */
  month: LocalMonth;
  sessions: SquatSession[];
}

interface StoredRecordsResult {
  records: StoredRecords | "loading" | "failed";
  retryRead(): void;
}

/** Reads the months on screen, and again after each session. The previous result stays meanwhile. */
export function useStoredRecords(
  today: LocalDate,
  month: LocalMonth,
): StoredRecordsResult {
  const { readRecords } = useAtomValue(runtimeAtom);
  const recordSummary = useAtomValue(recordSummaryAtom);
  const [records, setRecords] =
    useState<StoredRecordsResult["records"]>("loading");
  const [attemptCount, setAttemptCount] = useState(0);

  // The reads are queued, so their results arrive in order.
  useEffect(() => {
    readRecords((store) => readVisibleRecords(store, today, month)).then(
      setRecords,
      () => setRecords("failed"),
    );
  }, [attemptCount, month, readRecords, recordSummary, today]);

  return { records, retryRead: () => setAttemptCount(attemptCount + 1) };
}

async function readVisibleRecords(
  store: RecordStore,
  today: LocalDate,
  month: LocalMonth,
): Promise<StoredRecords> {
  const chartMonths = new Set(
    listDatesUntil(today, Math.max(...CHART_RANGES_DAYS)).map(getMonth),
  );
  const statsByMonth = await Promise.all(
    [...chartMonths].map((chartMonth) => readDailyStats(store, chartMonth)),
  );
  return {
    dailyStats: statsByMonth.flat(),
    month,
    sessions: await readSessions(store, month),
  };
}
