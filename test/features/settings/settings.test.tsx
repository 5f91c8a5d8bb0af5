import { fireEvent, screen } from "@testing-library/react-native";

import { createAlarm, createCompletedSession } from "../../fakes/factories";
import { renderApp, runSystemAction } from "../../support/renderApp";
import type { PhoneSetup } from "../../support/startApp";
import { listPendingTimes, readStoredValue } from "../../support/startApp";
import {
  openTab,
  performSquats,
  pressButton,
  pressControl,
  setSensitivity,
} from "../../support/userActions";

async function renderSettings(rowName: string, setup?: PhoneSetup) {
  const phone = await renderApp(setup);
  await openTab("Settings");
  await pressButton(rowName);
  return phone;
}

describe("sensor test", () => {
  test("records nothing", async () => {
    const phone = await renderSettings("Sensor test");

    await performSquats(phone, 2);

    expect(screen.getByLabelText("2 squats")).toBeOnTheScreen();
    expect(phone.storage.writeCount).toBe(0);
  });

  test("stores the sensitivity", async () => {
    const phone = await renderSettings("Sensor test");

    await setSensitivity(2);

    expect(readStoredValue(phone, "v1:settings").sensitivity).toBe(2);
  });

  test("stops the sensor on leaving", async () => {
    const phone = await renderSettings("Sensor test");

    await pressButton("Back");

    expect(phone.motion.isRunning()).toBe(false);
  });
});

describe("default sound", () => {
  test("offers 30 sounds", async () => {
    await renderSettings("Default sound");

    expect(screen.getAllByRole("radio")).toHaveLength(30);
  });

  test("previews a sound until the screen is left", async () => {
    const phone = await renderSettings("Default sound");

    await pressControl("radio", "Birdsong");
    await pressButton("Back");

    expect(phone.sound.calls).toEqual(["play:birdsong", "stop"]);
  });

  test("stops the preview in the background", async () => {
    const phone = await renderSettings("Default sound");
    await pressControl("radio", "Birdsong");

    await runSystemAction(phone.sendToBackground);

    expect(phone.sound.playingSoundId).toBeNull();
  });

  test("applies to a new alarm", async () => {
    await renderSettings("Default sound");
    await pressControl("radio", "Birdsong");
    await pressButton("Back");

    await openTab("Alarms");
    await pressButton("Add alarm");

    expect(screen.getByText("Birdsong")).toBeOnTheScreen();
  });
});

describe("alarm check", () => {
  test("lists only notifications on iOS", async () => {
    await renderSettings("Alarm check", { platform: "ios" });

    expect(screen.getAllByHintText("Open settings")).toHaveLength(1);
  });

  test.each(["exactAlarms", "fullScreen", "battery"] as const)(
    "opens the system page for %s",
    async (settingId) => {
      const phone = await renderSettings("Alarm check", {
        configure: ({ systemSettings }) =>
          systemSettings.deniedIds.add(settingId),
      });

      await pressButton("Open settings");

      expect(phone.systemSettings.openedPages).toEqual([settingId]);
    },
  );

  test("updates when the user returns from the system page", async () => {
    const phone = await renderSettings("Alarm check", {
      configure: ({ systemSettings }) =>
        systemSettings.deniedIds.add("exactAlarms"),
    });
    expect(screen.getByText("Alarms may not ring")).toBeOnTheScreen();

    phone.systemSettings.deniedIds.clear();
    await runSystemAction(phone.openApp);

    expect(screen.getByText("Ready to ring")).toBeOnTheScreen();
  });

  test("schedules the test alarm 10 seconds ahead", async () => {
    const phone = await renderSettings("Alarm check");

    await pressButton("Ring a test alarm in 10 seconds");

    expect(listPendingTimes(phone)[0]).toBe("2027-01-11T06:59:10.000Z");
  });
});

describe("clear history", () => {
  const history = [createCompletedSession("2027-01-10T07:00:00.000Z", 30)];

  test("keeps the records when cancelled", async () => {
    const phone = await renderSettings("Clear history", { history });

    await pressButton("Cancel");

    expect(readStoredValue(phone, "v1:settings").totalReps).toBe(30);
  });

  test("empties Records when confirmed", async () => {
    await renderSettings("Clear history", { history });

    await pressButton("Clear");
    await openTab("Records");

    expect(
      screen.getByText("Your first squats will appear here"),
    ).toBeOnTheScreen();
  });
});

test("applies the dark theme at once", async () => {
  await renderSettings("Theme");

  await pressControl("radio", "Dark");

  expect(screen.getByRole("heading", { name: "Theme" })).toHaveStyle({
    color: "#E7E3F2",
  });
});

test("translates pending notifications when the language changes", async () => {
  const phone = await renderSettings("Language", {
    state: { alarms: [createAlarm()] },
  });

  await pressControl("radio", "日本語");

  const titles = [...phone.scheduler.pending.values()].map(
    ({ payload }) => payload.title,
  );
  expect(new Set(titles)).toEqual(new Set(["アラーム"]));
});

test("shows the safety notice again", async () => {
  await renderSettings("Safety notice");

  expect(screen.getByText("Find a clear space")).toBeOnTheScreen();
});

test("explains that silent mode can quieten alarms", async () => {
  await renderApp();

  await openTab("Settings");

  expect(
    screen.getByText(/Alarms may be quiet when your phone is silenced/),
  ).toBeOnTheScreen();
});

test("shows the version and the privacy statement", async () => {
  await renderSettings("About");

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(
    screen.getByText(/no account, ads, tracking or analytics/),
  ).toBeOnTheScreen();
});

test("expands a licence to its text", async () => {
  await renderSettings("About");
  await pressButton("Open-source licences");

  fireEvent.press(screen.getAllByRole("button", { name: "MIT" })[0]);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test("applies the theme to native controls", async () => {
  const phone = await renderSettings("Theme");

  await pressControl("radio", "Dark");

  expect(phone.appearance.theme).toBe("dark");
});
