import { screen } from "@testing-library/react-native";

import { createAlarm } from "../fakes/factories";
import {
  advanceClockAndRender,
  killApp,
  launchApp,
  renderApp,
  renderRinging,
} from "../support/renderApp";
import { listPendingTimes } from "../support/startApp";
import {
  performSquats,
  pressButton,
  readEmergencyCode,
  submitEmergencyCode,
} from "../support/userActions";

test("warns when scheduling fails, until a retry succeeds", async () => {
  const phone = await renderApp({
    state: { alarms: [createAlarm()] },
    configure({ scheduler }) {
      scheduler.scheduleFault = "reject";
    },
  });
  expect(screen.getByText("Couldn’t schedule your alarms")).toBeOnTheScreen();

  phone.scheduler.scheduleFault = null;
  await pressButton("Try again");

  expect(screen.queryByText("Couldn’t schedule your alarms")).toBeNull();
});

test("ends a session and says that it is not saved while writes fail", async () => {
  const phone = await renderRinging();
  phone.storage.failsWrites = true;

  await pressButton("Stop");
  await performSquats(phone, 5);

  expect(screen.getByText("You’re up!")).toBeOnTheScreen();
  expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
});

test("reports a corrupt record and shows the alarm that it held", async () => {
  const phone = await renderApp({
    state: { alarms: [createAlarm({ label: "Work" })] },
  });
  killApp(phone);
  phone.storage.entries["v1:alarms"] = "[{";

  await launchApp(phone);

  expect(screen.getByText("Some saved data was damaged")).toBeOnTheScreen();
  expect(screen.getByText("Work")).toBeOnTheScreen();
});

test("asks for an update when the data has a newer format", async () => {
  await renderApp({
    configure({ storage }) {
      storage.entries.formatVersion = "2";
    },
  });

  expect(screen.getByText("Please update Sunsquat")).toBeOnTheScreen();
});

describe("unreadable storage during a ring", () => {
  async function renderUnreadable() {
    const phone = await renderApp({
      platform: "ios",
      state: { alarms: [createAlarm({ repeatDays: [1, 2] })] },
    });
    killApp(phone);
    phone.storage.failsReads = true;
    await advanceClockAndRender(70_000);
    await launchApp(phone);
    return phone;
  }

  test("opens Ringing when a retry succeeds", async () => {
    const phone = await renderUnreadable();

    phone.storage.failsReads = false;
    await pressButton("Try again");

    expect(screen.getByText("5 squats to finish")).toBeOnTheScreen();
  });

  test("ends only that ring with the emergency code", async () => {
    const phone = await renderUnreadable();

    await pressButton("Stop a ringing alarm");
    await submitEmergencyCode(readEmergencyCode());

    expect(listPendingTimes(phone)[0]).toBe("2027-01-12T07:00:00.000Z");
  });
});

describe("render error", () => {
  function FailingWheel(): never {
    throw new Error("FailingWheel failed to render");
  }

  async function renderFailedScreen() {
    const phone = await renderApp({
      state: { alarms: [createAlarm()] },
      overrides: { timePicker: { kind: "wheel", Wheel: FailingWheel } },
    });
    await pressButton("Add alarm");
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    await pressButton("Change time, 07:00");
    consoleError.mockRestore();
    return phone;
  }

  test("returns to Alarms on retry", async () => {
    await renderFailedScreen();

    await pressButton("Try again");

    expect(screen.getByText("Next alarm in")).toBeOnTheScreen();
  });

  test("still lets the emergency code end a ring", async () => {
    const phone = await renderFailedScreen();
    await advanceClockAndRender(60_000);

    await submitEmergencyCode(readEmergencyCode());

    expect(phone.sound.calls).toEqual(["play:morning_bells", "stop"]);
  });
});
