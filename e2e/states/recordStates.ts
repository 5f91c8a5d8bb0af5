import { createCompletedSession } from "../../test/fakes/factories";
import { HISTORY } from "./sampleRecords";
import type { ScreenState } from "./screenState";

const NOON = {
  now: "2027-01-11T12:00:00.000Z",
  history: [
    ...HISTORY,
    createCompletedSession("2027-01-11T07:00:00.000Z", 15),
    createCompletedSession("2027-01-11T10:25:00.000Z", 10, { source: "timer" }),
  ],
};

export const RECORD_STATES: ScreenState[] = [
  {
    name: "records-empty",
    setup: { state: {} },
    tab: "records",
    getExpectedText: (t) => t("records.emptyTitle"),
  },
  {
    name: "records",
    setup: NOON,
    tab: "records",
    getExpectedText: (t) => t("records.allTime"),
  },
  {
    name: "records-30-days",
    setup: NOON,
    tab: "records",
    async enter({ press, t }) {
      await press(t("records.range", { count: 30 }), "radio");
      await press(t("records.previousDay"));
    },
    getExpectedText: (t) => t("common.squats", { count: 15 }),
  },
  {
    name: "records-seven-digits",
    setup: {
      state: {
        settings: { totalReps: 1_234_567 },
        recordSummary: { bestDayReps: 1200, streaks: [] },
      },
    },
    tab: "records",
    getExpectedText: (t) => t("records.noSessions"),
  },
  {
    name: "records-loading",
    setup: NOON,
    async enter({ panel, press, t }) {
      await panel.setCondition("storageSlow", true);
      await press(t("tabs.records"), "tab");
    },
    getExpectedText: (t) => t("common.loading"),
  },
  {
    name: "records-load-failed",
    setup: NOON,
    async enter({ panel, press, t }) {
      await panel.setCondition("readsFail", true);
      await press(t("tabs.records"), "tab");
    },
    getExpectedText: (t) => t("records.loadFailedTitle"),
  },
];
