import { fireEvent, screen } from "@testing-library/react-native";

import { createCompletedSession } from "../../fakes/factories";
import {
  advanceClockAndRender,
  renderApp,
  reportLayout,
} from "../../support/renderApp";
import { openTab, pressButton, pressControl } from "../../support/userActions";

const HISTORY = [
  createCompletedSession("2026-12-13T07:00:00.000Z", 60),
  createCompletedSession("2027-01-10T07:00:00.000Z", 30),
  createCompletedSession("2027-01-11T07:00:00.000Z", 15),
  createCompletedSession("2027-01-11T10:25:00.000Z", 4, {
    source: "timer",
    state: "forceStopped",
  }),
];

async function renderRecords(now = "2027-01-11T12:00:00.000Z") {
  const phone = await renderApp({ now, history: HISTORY });
  await openTab("Records");
  return phone;
}

function getChart() {
  return screen.getByLabelText("Squats per day");
}

test("shows the empty state before the first session", async () => {
  await renderApp();

  await openTab("Records");

  expect(
    screen.getByText("Your first squats will appear here"),
  ).toBeOnTheScreen();
});

test("shows today, the streak, the total and the best day", async () => {
  await renderRecords();

  expect(screen.getByLabelText("Today, 19, 2-day streak")).toBeOnTheScreen();
  expect(screen.getByLabelText("All time, 109, Best day 60")).toBeOnTheScreen();
});

test("lists a session with its time, source, outcome and reps", async () => {
  await renderRecords();

  expect(screen.getByText("10:25")).toBeOnTheScreen();
  expect(screen.getByText("Timer · Stopped early")).toBeOnTheScreen();
  expect(screen.getByText("4")).toBeOnTheScreen();
});

test("lists the sessions of a day tapped in the 30-day chart", async () => {
  await renderRecords();
  await pressControl("radio", "30 days");
  reportLayout(getChart(), 300, 150);

  fireEvent(getChart(), "responderRelease", { nativeEvent: { locationX: 5 } });
  await advanceClockAndRender();

  expect(screen.getByText(/Sunday,? 13 December/)).toBeOnTheScreen();
  expect(screen.getByText("60")).toBeOnTheScreen();
});

test("selects a day with a screen reader's adjust gesture", async () => {
  await renderRecords();

  fireEvent(getChart(), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(getChart()).toHaveAccessibilityValue({
    text: /Sunday,? 10 January: 30 squats/,
  });
});

test("steps to a day without sessions", async () => {
  await renderRecords();

  await pressButton("Previous day");
  await pressButton("Previous day");

  expect(screen.getByText("No squats on this day")).toBeOnTheScreen();
});

test("rolls over at midnight while open", async () => {
  await renderRecords("2027-01-11T23:59:30.000Z");

  await advanceClockAndRender(30_000);

  expect(screen.getByLabelText("Today, 0, 2-day streak")).toBeOnTheScreen();
});

test("loads on retry after a failed read", async () => {
  const phone = await renderApp({ history: HISTORY });
  phone.storage.failsReads = true;
  await openTab("Records");
  phone.storage.failsReads = false;

  await pressButton("Try again");

  expect(screen.getByLabelText("All time, 109, Best day 60")).toBeOnTheScreen();
});
