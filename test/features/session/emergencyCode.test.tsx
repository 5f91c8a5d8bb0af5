import { screen } from "@testing-library/react-native";

import { advanceClockAndRender, renderRinging } from "../../support/renderApp";
import {
  pressButton,
  readEmergencyCode,
  spyOnBackButton,
  submitEmergencyCode,
} from "../../support/userActions";

async function renderEmergencyCode() {
  const phone = await renderRinging();
  await pressButton("Emergency stop");
  return phone;
}

test("silences the ring when it opens", async () => {
  const phone = await renderEmergencyCode();

  expect(phone.sound.playingSoundId).toBeNull();
});

test("accepts the code in lower case with spaces", async () => {
  await renderEmergencyCode();

  await submitEmergencyCode(` ${readEmergencyCode().toLowerCase()} `);

  expect(screen.getByText("Ring ended")).toBeOnTheScreen();
});

test("gives way to Ringing after the idle timeout", async () => {
  await renderEmergencyCode();

  await advanceClockAndRender(60_000);

  expect(screen.getByText("Ringing again")).toBeOnTheScreen();
});

test("goes to Squat Challenge on Android's Back", async () => {
  const pressBackButton = spyOnBackButton();
  await renderEmergencyCode();

  await pressBackButton();

  expect(screen.getByText("Hold phone at chest")).toBeOnTheScreen();
});

test("does not restart the idle timeout when it is reopened", async () => {
  await renderEmergencyCode();
  await advanceClockAndRender(20_000);

  await pressButton("Back");
  await pressButton("Emergency stop");

  expect(screen.getByRole("timer")).toHaveTextContent("Rings again in 40 s");
});

test("does not count an empty entry as a failure", async () => {
  await renderEmergencyCode();

  await submitEmergencyCode(" ");

  expect(screen.queryByText("Code does not match")).toBeNull();
});
