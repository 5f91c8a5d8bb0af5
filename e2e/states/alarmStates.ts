import { createWakeUpRing } from "../../src/core/rings/createRing";
import {
  createAlarm,
  createAlarms,
  createSession,
  NOW,
  NOW_MS,
} from "../../test/fakes/factories";
import { ALARMS, LONGEST_LABEL } from "./sampleRecords";
import type { ScreenState } from "./screenState";

const EVENING = { now: "2027-01-10T23:18:00.000Z", state: { alarms: ALARMS } };

export const ALARM_STATES: ScreenState[] = [
  {
    name: "splash",
    setup: { conditions: ["storageSlow"] },
    getExpectedText: (t) => t("common.loading"),
  },
  { name: "onboarding", setup: {}, getExpectedText: (t) => t("safety.title") },
  {
    name: "alarms-empty",
    setup: { state: {} },
    getExpectedText: (t) => t("alarms.emptyTitle"),
  },
  {
    name: "alarms",
    setup: EVENING,
    getExpectedText: (t) => t("alarms.nextAlarmIn"),
  },
  {
    name: "alarms-all-off",
    setup: {
      state: { alarms: [createAlarm({ enabled: false, squatTarget: 1 })] },
    },
    getExpectedText: (t) => t("alarms.allOff"),
  },
  {
    name: "alarms-skipped-long-label-12-hour",
    setup: {
      conditions: ["twelveHourClock"],
      state: {
        alarms: [
          createAlarm({
            label: LONGEST_LABEL,
            hour: 22,
            repeatDays: [0, 1, 3, 5],
            squatTarget: 100,
            skippedDate: "2027-01-11",
          }),
        ],
      },
    },
    getExpectedText: (t) => t("alarms.undoSkip"),
  },
  {
    name: "alarms-wake-up-check",
    setup: {
      now: NOW,
      state: {
        alarms: ALARMS.slice(1),
        pendingRings: [createWakeUpRing(createSession(), NOW_MS)],
      },
    },
    getExpectedText: (t) => t("wakeUpCheck.pending", { time: "07:04" }),
  },
  {
    name: "alarms-missed",
    setup: {
      now: "2027-01-11T09:00:00.000Z",
      state: { alarms: ALARMS.slice(0, 1) },
    },
    getExpectedText: (t) => t("alarms.missed", { time: "07:00" }),
  },
  {
    name: "alarms-notifications-denied",
    setup: { ...EVENING, conditions: ["notificationsDenied"] },
    getExpectedText: (t) => t("alarmCheck.problems.notifications.title"),
  },
  {
    name: "alarms-swipe",
    setup: EVENING,
    async enter({ app, page }) {
      await app.getByText("Work", { exact: true }).scrollIntoViewIfNeeded();
      const { y } = (await app
        .getByText("Work", { exact: true })
        .boundingBox())!;
      const session = await page.context().newCDPSession(page);
      await session.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [{ x: 200, y }],
      });
      for (const x of [180, 150, 100, 50]) {
        await session.send("Input.dispatchTouchEvent", {
          type: "touchMove",
          touchPoints: [{ x, y }],
        });
      }
    },
    getExpectedText: (t) => t("common.delete"),
  },
  {
    name: "alarms-deleted",
    setup: EVENING,
    async enter({ press, t }) {
      await press("Work");
      await press(t("common.delete"));
    },
    getExpectedText: (t) => t("alarms.deleted", { count: 1 }),
  },
  {
    name: "alarms-limit",
    setup: {
      state: {
        alarms: createAlarms(100),
      },
    },
    enter: ({ press, t }) => press(t("alarms.add")),
    getExpectedText: (t) => t("alarms.limitReached", { limit: 100 }),
  },
  {
    name: "editor",
    setup: EVENING,
    enter: ({ press }) => press("Work"),
    getExpectedText: (t) => t("alarmEdit.editTitle"),
  },
  {
    name: "editor-duplicate",
    setup: EVENING,
    async enter({ press, t }) {
      await press(t("alarms.add"));
      await press(t("repeat.weekdays"), "radio");
    },
    getExpectedText: (t) => t("alarmEdit.duplicate"),
  },
  {
    name: "editor-limits-12-hour",
    setup: { ...EVENING, conditions: ["twelveHourClock"] },
    async enter({ app, press, t }) {
      await press(t("alarms.add"));
      await app
        .getByRole("textbox", { name: t("alarmEdit.label") })
        .fill(`${LONGEST_LABEL}!`);
      await app
        .getByRole("textbox", { name: t("squatTarget.title") })
        .fill("250");
      await app.getByRole("textbox", { name: t("squatTarget.title") }).blur();
    },
    getExpectedText: (t) =>
      t("squatTarget.clamped", { min: 1, max: 100, value: 100 }),
  },
  {
    name: "editor-no-sound",
    setup: EVENING,
    async enter({ press, t }) {
      await press("Work");
      await press(t("sounds.names.morning_bells"));
      await press(t("alarmEdit.soundRequired"), "radio");
      await press(t("common.back"));
    },
    getExpectedText: (t) => t("alarmEdit.soundRequired"),
  },
  {
    name: "editor-time-dialog",
    setup: EVENING,
    async enter({ press }) {
      await press("Work");
      await press("07:00");
    },
    getExpectedText: (t) => t("common.done"),
  },
  {
    name: "editor-discard-dialog",
    setup: EVENING,
    async enter({ press, t }) {
      await press("Work");
      await press(t("squatTarget.increase"));
      await press(t("common.close"));
    },
    getExpectedText: (t) => t("alarmEdit.discardTitle"),
  },
  {
    name: "editor-sounds",
    setup: EVENING,
    async enter({ press, t }) {
      await press("Work");
      await press(t("sounds.names.morning_bells"));
      await press(t("sounds.names.birdsong"), "radio");
    },
    getExpectedText: (t) => t("sounds.previewHint"),
  },
];
