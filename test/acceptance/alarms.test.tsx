import { screen } from "@testing-library/react-native";

import { createAlarm } from "../fakes/factories";
import { renderApp } from "../support/renderApp";
import { readStoredValue } from "../support/startApp";
import {
  enterText,
  pressButton,
  pressControl,
  swipeAlarm,
} from "../support/userActions";

test("check 1: creating an alarm", async () => {
  await renderApp({
    configure({ scheduler, storage }) {
      storage.entries = {};
      scheduler.permission = "undetermined";
    },
  });

  await pressButton("Understood");
  await pressButton("Add alarm");
  await pressControl("radio", "Weekdays");
  await enterText("Squats", "15");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /07:00/ })).toHaveTextContent(
    /07:00 · Mon–Fri · 15/,
  );
});

test("check 10: alarm without sound", async () => {
  const phone = await renderApp();
  await pressButton("Add alarm");
  await pressButton("Sound");
  await pressControl("radio", "None");
  await pressButton("Back");

  await pressButton("Save");

  expect(
    screen.getByText("Choose a sound to save this alarm."),
  ).toBeOnTheScreen();
  expect(readStoredValue(phone, "v1:alarms")).toEqual([]);
});

test("check 12: deleting an alarm", async () => {
  const phone = await renderApp({ state: { alarms: [createAlarm()] } });
  expect(phone.scheduler.pending.size).toBe(21);

  await swipeAlarm();

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  expect(phone.scheduler.pending.size).toBe(0);
});
