import { createAppState } from "../../test/fakes/factories";
import { createStorageEntries } from "../../test/fakes/storageEntries";
import { ALARMS } from "./sampleRecords";
import type { ScreenState } from "./screenState";

export const FAULT_STATES: ScreenState[] = [
  {
    name: "fault-scheduler",
    setup: { state: { alarms: ALARMS }, conditions: ["schedulerFails"] },
    getExpectedText: (t) => t("alarmCheck.problems.scheduling.title"),
  },
  {
    name: "fault-write",
    setup: { state: { alarms: ALARMS }, conditions: ["writesFail"] },
    enter: ({ app }) => app.getByRole("switch").first().click(),
    getExpectedText: (t) => t("faults.saveFailed"),
  },
  {
    name: "fault-corrupt-record",
    setup: {
      permission: "granted",
      storageEntries: {
        ...createStorageEntries(createAppState()),
        "v1:alarms": "[{",
      },
    },
    getExpectedText: (t) => t("faults.quarantine.title"),
  },
  {
    name: "fault-newer-format",
    setup: { storageEntries: { formatVersion: "2" } },
    getExpectedText: (t) => t("faults.newerFormat.title"),
  },
  {
    name: "fault-unreadable-code",
    setup: { conditions: ["readsFail"] },
    enter: ({ press, t }) => press(t("faults.stopRing")),
    getExpectedText: (t) => t("emergency.instructions"),
  },
  {
    name: "fault-render",
    setup: { state: {}, conditions: ["timePickerThrows"] },
    async enter({ press, t }) {
      await press(t("alarms.add"));
      await press("07:00");
    },
    getExpectedText: (t) => t("faults.renderError.title"),
    expectedError: /timePickerThrows/,
  },
];
