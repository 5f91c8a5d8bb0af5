import { screen } from "@testing-library/react-native";

import { createAlarm } from "../../fakes/factories";
import {
  advanceClockAndRender,
  renderApp,
  renderRinging,
} from "../../support/renderApp";
import {
  enterText,
  openTab,
  performSquats,
  pressButton,
  pressControl,
  spyOnBackButton,
} from "../../support/userActions";

test("shows the label, the time and the squat count", async () => {
  await renderRinging({
    state: { alarms: [createAlarm({ label: "Work", squatTarget: 15 })] },
  });

  expect(screen.getByRole("heading", { name: "Work" })).toBeOnTheScreen();
  expect(screen.getByText("07:00")).toBeOnTheScreen();
  expect(screen.getByText("15 squats to finish")).toBeOnTheScreen();
});

test("stays open on Android's Back", async () => {
  const pressBackButton = spyOnBackButton();
  await renderRinging();

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("says so when no sound can be played", async () => {
  await renderRinging({
    configure({ sound }) {
      sound.loadFaults.morning_bells = "hang";
    },
  });

  await advanceClockAndRender(3000);

  expect(screen.getByText("The sound could not be played.")).toBeOnTheScreen();
});

test("is not covered by a dialog that was open", async () => {
  await renderApp({ state: { alarms: [createAlarm()] } });
  await openTab("Settings");
  await pressButton("Clear history");

  await advanceClockAndRender(60_000);

  expect(
    screen.queryByText("Clear history?", { includeHiddenElements: true }),
  ).toBeNull();
});

test("keeps ringing when it interrupts a sound preview", async () => {
  const phone = await renderApp({
    state: { alarms: [createAlarm({ soundId: "siren" })] },
  });
  await openTab("Settings");
  await pressButton("Default sound");
  await pressControl("radio", "Birdsong");

  await advanceClockAndRender(60_000);

  expect(phone.sound.playingSoundId).toBe("siren");
});

test("returns to the editor that it interrupted, with the typed text", async () => {
  const phone = await renderApp({
    state: { alarms: [createAlarm({ squatTarget: 1 })] },
  });
  await pressButton("Add alarm");
  await enterText("Label", "Flight");
  await advanceClockAndRender(60_000);

  await pressButton("Stop");
  await performSquats(phone, 1);
  await pressButton("Done");

  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Flight");
});

test("explains a ring that waited for the previous session", async () => {
  const alarms = [
    createAlarm({ squatTarget: 1 }),
    createAlarm({ id: "alarm-2" }),
  ];
  const phone = await renderRinging({ state: { alarms } });

  await pressButton("Stop");
  await performSquats(phone, 1);

  expect(
    screen.getByText("That one’s done. This one was waiting."),
  ).toBeOnTheScreen();
});
