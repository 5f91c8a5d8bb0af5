import { createAlarm } from "../test/fakes/factories";
import { createSquatMotion } from "../test/fakes/syntheticMotion";
import { expect, test } from "./support/fixtures";
import type { Preview } from "./support/Preview";
import { VIEWPORTS } from "./support/viewports";

const CSV_HEADER = "timestampMs,ax,ay,az,gx,gy,gz";
const STATE = { alarms: [createAlarm({ label: "Work", squatTarget: 5 })] };

function createSquatCsv(repCount: number): string {
  const rows = createSquatMotion({ repCount }).map(
    ({ timestampMs, acceleration, gravity }) =>
      [
        timestampMs,
        ...[acceleration, gravity!].flatMap(({ x, y, z }) => [x, y, z]),
      ].join(","),
  );
  return [CSV_HEADER, ...rows].join("\n");
}

async function openSquatChallenge(preview: Preview): Promise<void> {
  await preview.open({ state: STATE });
  await preview.panel.pressButton("Jump to next ring");
  await preview.app.getByRole("button", { name: "Stop", exact: true }).click();
}

async function openTimeWheel({ app }: Preview): Promise<void> {
  await app.getByRole("button", { name: "Add alarm" }).click();
  await app.getByRole("button", { name: "Change time" }).click();
}

test.describe("build status", () => {
  test("says that the bundle is building", async ({ page, app }) => {
    await page.route(/main\.bundle/, () => {});

    await page.goto("/", { waitUntil: "commit" });

    await expect(app.getByText("Building Sunsquat…")).toBeVisible();
  });

  test("shows a build error", async ({ page, app, errorLog }) => {
    errorLog.allowError(/status of 500/);
    await page.route(/main\.bundle/, (route) =>
      route.fulfill({
        status: 500,
        json: { message: "Unable to resolve \u001b[31m./Missing\u001b[0m" },
      }),
    );

    await page.goto("/");

    await expect(app.getByText("Unable to resolve ./Missing")).toBeVisible();
  });
});

test.describe("layout", () => {
  test("gives the app a phone-sized window beside the panel", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open();

    await expect(app.getByText("Before you squat")).toBeVisible();
    expect(await preview.frame.boundingBox()).toMatchObject(VIEWPORTS.phone);
    await expect(panel.root).toBeVisible();
    await expect(panel.handle).toBeHidden();
  });

  test("folds the panel away at phone width", async ({
    page,
    preview,
    app,
    panel,
  }) => {
    await page.setViewportSize(VIEWPORTS.smallPhone);
    await preview.open();
    await expect(panel.root).toBeHidden();

    await panel.pressButton("Load sample data");

    await expect(app.getByText("Work", { exact: true })).toBeVisible();
    await expect(panel.root).toBeHidden();
    expect(await preview.frame.boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...VIEWPORTS.smallPhone,
    });
  });

  test("scales body text to 200% and back", async ({ preview, app, panel }) => {
    await preview.open();
    const bodyText = app.getByText("Check that nothing is in your way.");
    const fontSize = await bodyText.evaluate((element) =>
      parseFloat(getComputedStyle(element).fontSize),
    );

    await panel.setCondition("largeFont", true);
    await expect(bodyText).toHaveCSS("font-size", `${2 * fontSize}px`);

    await panel.setCondition("largeFont", false);
    await expect(bodyText).toHaveCSS("font-size", `${fontSize}px`);
  });
});

test.describe("lifecycle", () => {
  test("keeps the data, the clock and the conditions across a reload", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open({ state: STATE });
    await panel.setCondition("sensorRemoved", true);
    await panel.pressButton("Jump to next ring");

    await preview.reload();

    await expect(panel.getStatus("Clock")).toContainText("11 Jan, 07:0");
    await app.getByRole("button", { name: "Stop", exact: true }).click();
    await expect(app.getByText("Can’t count squats")).toBeVisible();
  });

  test("keeps an unsaved form in the background", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open({ state: STATE });
    await app.getByRole("button", { name: "Add alarm" }).click();
    const labelField = app.getByRole("textbox", { name: "Label" });
    await labelField.fill("Gym");

    await panel.pressButton("Background");
    await expect(labelField).toBeHidden();
    await preview.lockScreen
      .getByRole("button", { name: "Open Sunsquat" })
      .click();

    await expect(labelField).toHaveValue("Gym");
  });

  test("starts from the stored data after a kill and relaunch", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open({ state: STATE });
    await app.getByRole("button", { name: "Add alarm" }).click();
    await expect(app.getByText("New alarm")).toBeVisible();

    await panel.pressButton("Kill and relaunch");

    await expect(app.getByText("Work", { exact: true })).toBeVisible();
    await expect(app.getByText("New alarm")).toBeHidden();
  });

  for (const platform of ["android", "ios"] as const) {
    test(`rings on the ${platform} lock screen after a kill`, async ({
      preview,
      app,
      panel,
    }) => {
      await preview.open({ state: STATE, platform });
      await panel.pressButton("Kill");

      await panel.pressButton("Jump to next ring");

      await expect(panel.getStatus("Phone")).toHaveText(
        "Playing morning_bells",
      );
      await preview.notifications.getByText("Work").click();
      await expect(app.getByText("5 squats to finish")).toBeVisible();
    });
  }

  test("keeps the data when the platform changes", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open();
    await panel.pressButton("Load sample data");

    await panel.selectPlatform("ios");

    await expect(panel.root.getByLabel("Platform")).toHaveValue("ios");
    await expect(app.getByText("Long run", { exact: true })).toBeVisible();
  });

  test("returns to the first launch after a reset", async ({
    preview,
    app,
    panel,
  }) => {
    await preview.open({ state: STATE });
    await panel.pressButton("Newer format");
    await expect(app.getByText("Please update Sunsquat")).toBeVisible();

    await panel.pressButton("Reset data");

    await expect(app.getByText("Before you squat")).toBeVisible();
  });
});

test.describe("system stand-ins", () => {
  test("allows notifications from the settings page", async ({
    preview,
    app,
  }) => {
    await preview.open({ state: STATE, conditions: ["notificationsDenied"] });

    await app.getByRole("button", { name: "Open settings" }).click();
    await app.getByLabel("Allow notifications").check();
    await app.getByRole("button", { name: "Back to Sunsquat" }).click();

    await expect(app.getByText("Work", { exact: true })).toBeVisible();
    await expect(app.getByText("Notifications are off")).toBeHidden();
  });

  test("wraps the time wheel from 59 to 00", async ({ preview, app }) => {
    await preview.open({ state: STATE });
    await openTimeWheel(preview);
    await preview.fillTimeWheel({ hour: 6, minute: 59 });
    const minuteField = app.getByRole("spinbutton", { name: "Minute" });

    await minuteField.press("ArrowUp");

    await expect(app.getByRole("spinbutton", { name: "Hour" })).toHaveValue(
      "06",
    );
    await expect(minuteField).toHaveValue("00");
  });
});

test.describe("motion", () => {
  for (const [motion, reps] of [
    ["1 squat", 2],
    ["Shallow bend", 1],
    ["Shake", 1],
  ] as const) {
    test(`counts ${reps} for "${motion}" followed by a squat`, async ({
      preview,
      app,
      panel,
    }) => {
      await openSquatChallenge(preview);

      await panel.playMotion(motion);
      await panel.playMotion("1 squat");

      await expect(app.getByText(`${reps} / 5`)).toBeVisible();
    });
  }

  test("completes a session from a CSV recording", async ({
    preview,
    app,
    panel,
  }) => {
    await openSquatChallenge(preview);

    await panel.replayRecording(createSquatCsv(5));

    await expect(app.getByText("You’re up!")).toBeVisible();
  });

  test("names the invalid line and value of a CSV recording", async ({
    preview,
    panel,
  }) => {
    await openSquatChallenge(preview);

    await panel.selectRecording(`${CSV_HEADER}\n0,0,up,1,0,0,1`);

    await expect(panel.root.getByRole("alert")).toHaveText(
      'Cannot replay recording.csv. Line 2: ay must be a finite number, received "up"',
    );
  });
});
