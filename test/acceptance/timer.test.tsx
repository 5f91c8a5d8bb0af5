import { screen } from "@testing-library/react-native";

import { createTimerRun } from "../fakes/factories";
import { advanceClockAndRender, renderApp } from "../support/renderApp";
import { listPendingTimes } from "../support/startApp";
import {
  openTab,
  performSquats,
  pressButton,
  pressKeys,
} from "../support/userActions";

test("check 7: pausing a timer", async () => {
  const phone = await renderApp({ now: "2027-01-11T10:00:00.000Z" });
  await openTab("Timer");
  await pressKeys("200");
  await pressButton("Start");
  await advanceClockAndRender(30_000);

  await pressButton("Pause");
  await advanceClockAndRender(20_000);
  await pressButton("Resume");

  expect(screen.getByRole("timer")).toHaveTextContent("1:30");
  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T10:02:20.000Z");
});

test("check 8: timer end and history", async () => {
  const phone = await renderApp({
    state: { timerRuns: [createTimerRun({ squatTarget: 2 })] },
  });
  await openTab("Timer");
  await advanceClockAndRender(120_000);

  await pressButton("Stop");
  await performSquats(phone, 2);
  await pressButton("Done");
  await pressButton("Completed · Today, 06:59");

  expect(screen.getByLabelText("Duration 2:00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Squats")).toHaveDisplayValue("2");
});
