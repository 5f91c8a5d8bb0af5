import { screen } from "@testing-library/react-native";

import type { SquatSession } from "../../../src/models/session";
import { createSession } from "../../fakes/factories";
import { advanceTime, renderApp } from "../../support/renderApp";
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
    await advanceTime(5 * 60_000);
  }

  test("asks five minutes after the squats", async () => {
    await renderPrompt();

    expect(screen.getByText("Still awake?")).toBeOnTheScreen();
  });

  test("does not ring after an answer", async () => {
    await renderPrompt();

    await pressButton("I’m awake");
    await advanceTime(120_000);

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  });

  test("rings again after 60 s without an answer", async () => {
    await renderPrompt();

    await advanceTime(60_000);

    expect(screen.getByText("2 squats to finish")).toBeOnTheScreen();
  });
});
