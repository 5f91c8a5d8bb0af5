import { createTimerRun } from "../../test/fakes/factories";
import { TIMER_HISTORY } from "./sampleRecords";
import type { ScreenState } from "./screenState";

const RUNNING_RUN = createTimerRun({
  durationSec: 1500,
  squatTarget: 10,
  endsAt: "2027-01-11T06:18:30.000Z",
});

export const TIMER_STATES: ScreenState[] = [
  {
    name: "timer-empty-rejected",
    setup: { state: {} },
    tab: "timer",
    enter: ({ press, t }) => press(t("timer.start")),
    getExpectedText: (t) => t("timer.errors.empty"),
  },
  {
    name: "timer",
    setup: { state: { timerRuns: TIMER_HISTORY } },
    tab: "timer",
    enter: ({ press, t }) => press(t("time.minutes", { minutes: 25 }), "radio"),
    getExpectedText: (t) => t("timer.duration", { duration: "25:00" }),
  },
  {
    name: "timer-too-long",
    setup: { state: {} },
    tab: "timer",
    async enter({ app }) {
      await app
        .getByRole("button", { name: "9", exact: true })
        .click({ clickCount: 6 });
    },
    getExpectedText: (t) => t("timer.errors.tooLong"),
  },
  {
    name: "timer-running",
    setup: { state: { timerRuns: [RUNNING_RUN, ...TIMER_HISTORY] } },
    tab: "timer",
    getExpectedText: (t) => t("timer.pause"),
  },
  {
    name: "timer-paused",
    setup: {
      state: {
        timerRuns: [
          createTimerRun({
            state: "paused",
            durationSec: 86_399,
            squatTarget: 100,
            endsAt: null,
            remainingSec: 80_000,
          }),
        ],
      },
    },
    tab: "timer",
    getExpectedText: (t) => t("timer.resume"),
  },
];
