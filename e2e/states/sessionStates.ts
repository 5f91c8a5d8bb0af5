import { createWakeUpRing } from "../../src/core/rings/createRing";
import type { SquatSession } from "../../src/models/session";
import { createAlarms, createSession } from "../../test/fakes/factories";
import { readEmergencyCode } from "../support/emergencyCode";
import { HISTORY, LONGEST_LABEL } from "./sampleRecords";
import type { ScreenState } from "./screenState";

const NOW = "2027-01-11T07:00:35.000Z";

function createRingingSetup(
  overrides: Partial<SquatSession> = {},
): ScreenState["setup"] {
  const session = createSession({
    label: "Work",
    target: 15,
    startedAt: "2027-01-11T07:00:00.000Z",
    ...overrides,
  });
  return { now: NOW, state: { session }, history: HISTORY };
}

function createChallengeSetup(
  overrides: Partial<SquatSession> = {},
): ScreenState["setup"] {
  return createRingingSetup({
    state: "active",
    idleDeadlineAt: "2027-01-11T07:01:35.000Z",
    ...overrides,
  });
}

const performSquat: ScreenState["enter"] = ({ panel }) =>
  panel.playMotion("1 squat");

export const SESSION_STATES: ScreenState[] = [
  {
    name: "ringing",
    setup: createRingingSetup(),
    getExpectedText: (t) => t("session.squatsToFinish", { count: 15 }),
  },
  {
    name: "ringing-again-long-label-12-hour",
    setup: {
      ...createRingingSetup({
        state: "reRinging",
        ringCount: 2,
        label: LONGEST_LABEL,
        reps: 42,
        target: 100,
      }),
      conditions: ["twelveHourClock"],
    },
    getExpectedText: (t) => t("session.ringingAgain"),
  },
  {
    name: "ringing-timer-sound-failed",
    setup: {
      ...createRingingSetup({ source: "timer", label: "", target: 1 }),
      conditions: ["soundsFail"],
    },
    getExpectedText: (t) => t("session.soundFailed"),
  },
  {
    name: "ringing-wake-up-check",
    setup: createRingingSetup({ isWakeUpCheck: true }),
    getExpectedText: (t) => t("wakeUpCheck.unanswered"),
  },
  {
    name: "ringing-queued",
    setup: {
      now: NOW,
      state: {
        alarms: createAlarms(1),
        session: createChallengeSetup({ target: 1 }).state?.session,
      },
    },
    enter: performSquat,
    getExpectedText: (t) => t("session.queued"),
  },
  {
    name: "challenge-1-squat",
    setup: createChallengeSetup({ target: 1 }),
    getExpectedText: (t) => t("session.holdAtChest"),
  },
  {
    name: "challenge",
    setup: createChallengeSetup({ reps: 9 }),
    enter: ({ panel }) => panel.pressButton("1 squat"),
    getExpectedText: (t) => t("session.holdAtChest"),
  },
  {
    name: "challenge-100-squats-shallow",
    setup: createChallengeSetup({ reps: 88, target: 100 }),
    enter: ({ panel }) => panel.playMotion("Shallow bend"),
    getExpectedText: (t) => t("session.goLower"),
  },
  {
    name: "challenge-sensor-unavailable",
    setup: { ...createChallengeSetup(), conditions: ["sensorRemoved"] },
    getExpectedText: (t) => t("session.sensorUnavailableTitle"),
  },
  {
    name: "emergency-mismatch",
    setup: createRingingSetup(),
    async enter({ app, press, t }) {
      await press(t("emergency.title"));
      await app.getByRole("textbox").fill("K7MX40");
      await press(t("emergency.submit"));
    },
    getExpectedText: (t) => t("emergency.mismatch"),
  },
  {
    name: "summary",
    setup: createChallengeSetup({ reps: 14 }),
    enter: performSquat,
    getExpectedText: (t) => t("summary.morningBody"),
  },
  {
    name: "summary-wake-up-check-unsaved",
    setup: {
      ...createChallengeSetup({ reps: 99, target: 100, hasWakeUpCheck: true }),
      conditions: ["writesFail"],
    },
    enter: performSquat,
    getExpectedText: (t) => t("faults.unsaved.title"),
  },
  {
    name: "summary-timer",
    setup: createChallengeSetup({ source: "timer", target: 1 }),
    enter: performSquat,
    getExpectedText: (t) => t("summary.timerTitle"),
  },
  {
    name: "summary-test",
    setup: createChallengeSetup({ source: "test", target: 1 }),
    enter: performSquat,
    getExpectedText: (t) => t("summary.testTitle"),
  },
  {
    name: "summary-stopped",
    setup: createChallengeSetup({ reps: 3 }),
    async enter({ app, press, t }) {
      await press(t("emergency.title"));
      await app.getByRole("textbox").fill(await readEmergencyCode(app));
      await press(t("emergency.submit"));
    },
    getExpectedText: (t) => t("summary.stoppedBody"),
  },
  {
    name: "wake-up-check",
    setup: {
      now: NOW,
      state: {
        pendingRings: [
          createWakeUpRing(
            createSession({ label: "Work" }),
            Date.parse(NOW) - 305_000,
          ),
        ],
      },
    },
    getExpectedText: (t) => t("wakeUpCheck.question"),
  },
];
