import { screen } from "@testing-library/react-native";

import type { SquatSession } from "../../../src/models/session";
import { createSession } from "../../fakes/factories";
import { advanceClockAndRender, renderApp } from "../../support/renderApp";
import { performSquats, pressButton } from "../../support/userActions";

async function renderSummary(overrides: Partial<SquatSession> = {}) {
  const phone = await renderApp({
    now: overrides.startedAt,
    state: { session: createSession({ target: 2, ...overrides }) },
  });
  await pressButton("Stop");
  await performSquats(phone, 2);
  return phone;
}

test("shows the reps and the time taken", async () => {
  await renderSummary();

  expect(screen.getByText("2")).toBeOnTheScreen();
  expect(screen.getByText(/^0:0[5-7]$/)).toBeOnTheScreen();
});

test.each([
  ["alarm", "2027-01-11T07:00:00.000Z", "Good morning"],
  ["alarm", "2027-01-11T15:00:00.000Z", "Wide awake and moving"],
  ["timer", "2027-01-11T07:00:00.000Z", "Fresh legs, fresh mind"],
] as const)(
  "for source %s at %s says %s",
  async (source, startedAt, expectedText) => {
    await renderSummary({ source, startedAt });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("stops showing over the lock screen when it is closed", async () => {
  const phone = await renderSummary();

  await pressButton("Done");

  expect(phone.alarmWindow.showsWhenLocked).toBe(false);
});

describe("wake-up check", () => {
  async function renderPrompt() {
    await renderSummary({ hasWakeUpCheck: true });
    await advanceClockAndRender(5 * 60_000);
  }

  test("is shown on Alarms while it is pending", async () => {
    await renderSummary({ hasWakeUpCheck: true });

    await pressButton("Done");

    expect(screen.getByText("Wake-up check at 07:04")).toBeOnTheScreen();
  });

  test("asks five minutes after the squats", async () => {
    await renderPrompt();

    expect(screen.getByText("Still awake?")).toBeOnTheScreen();
  });

  test("does not ring after an answer", async () => {
    await renderPrompt();

    await pressButton("I’m awake");
    await advanceClockAndRender(120_000);

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  });

  test("rings again after 60 s without an answer", async () => {
    await renderPrompt();

    await advanceClockAndRender(60_000);

    expect(screen.getByText("2 squats to finish")).toBeOnTheScreen();
    expect(
      screen.getByText("The wake-up check got no answer"),
    ).toBeOnTheScreen();
  });
});
