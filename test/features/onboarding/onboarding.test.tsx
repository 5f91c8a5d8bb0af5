import { screen } from "@testing-library/react-native";

import { killApp, launchApp, renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

function renderFirstLaunch(promptAnswer: "granted" | "denied" = "granted") {
  return renderApp({
    configure({ scheduler, storage }) {
      storage.entries = {};
      scheduler.permission = "undetermined";
      scheduler.promptAnswer = promptAnswer;
    },
  });
}

test("explains notifications before asking for them", async () => {
  const phone = await renderFirstLaunch();

  expect(
    screen.getByText("They let alarms ring when the app is closed."),
  ).toBeOnTheScreen();
  expect(phone.scheduler.permission).toBe("undetermined");
});

test("asks for notifications when the notice is acknowledged", async () => {
  const phone = await renderFirstLaunch();

  await pressButton("Understood");

  expect(phone.scheduler.permission).toBe("granted");
});

test("opens Alarms with a banner when notifications are refused", async () => {
  await renderFirstLaunch("denied");

  await pressButton("Understood");

  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
});

test("does not show the notice on the next launch", async () => {
  const phone = await renderFirstLaunch();
  await pressButton("Understood");

  killApp(phone);
  await launchApp(phone);

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});
