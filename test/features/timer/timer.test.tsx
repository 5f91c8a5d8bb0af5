import { screen } from "@testing-library/react-native";

import type { TimerRun } from "../../../src/models/timerRun";
import { createTimerRun } from "../../fakes/factories";
import {
  advanceClockAndRender,
  renderApp,
  runSystemAction,
} from "../../support/renderApp";
import { readStoredValue } from "../../support/startApp";
import {
  openTab,
  pressButton,
  pressControl,
  pressKeys,
} from "../../support/userActions";

async function renderTimer(timerRuns: TimerRun[] = []) {
  const phone = await renderApp({ state: { timerRuns } });
  await openTab("Timer");
  return phone;
}

describe("keypad", () => {
  test("starts 90 seconds as 1:30", async () => {
    await renderTimer();

    await pressKeys("90");
    await pressButton("Start");

    expect(screen.getByRole("timer")).toHaveTextContent("1:30");
  });

  test("deletes the last digit", async () => {
    await renderTimer();
    await pressKeys("123");

    await pressButton("Delete last digit");

    expect(screen.getByLabelText("Duration 0:12")).toBeOnTheScreen();
  });

  test("fills in a preset", async () => {
    await renderTimer();

    await pressControl("radio", "25 min");

    expect(screen.getByLabelText("Duration 25:00")).toBeOnTheScreen();
  });

  test("replaces a preset with the next digit", async () => {
    await renderTimer();
    await pressControl("radio", "25 min");

    await pressKeys("7");

    expect(screen.getByLabelText("Duration 0:07")).toBeOnTheScreen();
  });

  test.each([
    ["0", "Enter at least 1 second."],
    ["235960", "The longest timer is 23:59:59."],
  ])("refuses %s with a message", async (keys, expectedMessage) => {
    const phone = await renderTimer();

    await pressKeys(keys);
    await pressButton("Start");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredValue(phone, "v1:timerRuns")).toEqual([]);
  });
});

describe("countdown", () => {
  test("ticks each second", async () => {
    await renderTimer([createTimerRun()]);

    await advanceClockAndRender(1000);

    expect(screen.getByRole("timer")).toHaveTextContent("1:59");
  });

  test("moves the end time by a minute on +1:00", async () => {
    await renderTimer([createTimerRun()]);

    await pressButton("+1:00");

    expect(screen.getByText("Ends at 07:02")).toBeOnTheScreen();
  });

  test("refuses +1:00 beyond 23:59:59", async () => {
    await renderTimer([
      createTimerRun({
        state: "paused",
        endsAt: null,
        durationSec: 86_399,
        remainingSec: 86_399,
      }),
    ]);

    await pressButton("+1:00");

    expect(
      screen.getByText("The longest timer is 23:59:59."),
    ).toBeOnTheScreen();
  });

  test("shows the right time after a stay in the background", async () => {
    const phone = await renderTimer([createTimerRun()]);

    await runSystemAction(phone.sendToBackground);
    await advanceClockAndRender(45_000);
    await runSystemAction(phone.openApp);

    expect(screen.getByRole("timer")).toHaveTextContent("1:15");
  });

  test("ends in Ringing, titled Timer", async () => {
    await renderTimer([createTimerRun()]);

    await advanceClockAndRender(120_000);

    expect(screen.getByRole("heading", { name: "Timer" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
  });
});

describe("history", () => {
  test("starts empty", async () => {
    await renderTimer();

    expect(screen.getByText("No timers yet")).toBeOnTheScreen();
  });

  test("lists a cancelled timer", async () => {
    await renderTimer([createTimerRun()]);

    await pressButton("Cancel");

    expect(
      screen.getByRole("button", { name: "2:00 · 5 squats" }),
    ).toHaveTextContent(/Cancelled · Today, 06:59/);
  });
});
