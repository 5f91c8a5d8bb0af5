import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ preview, app }) => {
  await preview.open({ state: {} });
  await app.getByRole("tab", { name: "Timer" }).click();
  await app.getByRole("radio", { name: "25 min" }).click();
  await app.getByRole("textbox", { name: "Squats" }).fill("1");
  await app.getByRole("button", { name: "Start" }).click();
  await expect(app.getByText("Ends at 06:25")).toBeVisible();
});

test("a timer rings, is ended by a squat and enters the history", async ({
  app,
  panel,
}) => {
  await panel.pressButton("Jump to next ring");
  await app.getByRole("button", { name: "Stop", exact: true }).click();
  await panel.playMotion("1 squat");
  await app.getByRole("button", { name: "Done" }).click();

  await expect(
    app.getByRole("button", { name: "25:00 · 1 squat" }),
  ).toContainText("Completed");
});

test("a timer keeps its end time across a kill", async ({ app, panel }) => {
  await panel.pressButton("Skip 60 s");

  await panel.pressButton("Kill and relaunch");
  await app.getByRole("tab", { name: "Timer" }).click();

  await expect(app.getByText("Ends at 06:25")).toBeVisible();
});

test("a double tap on Pause leaves the timer paused", async ({ page, app }) => {
  await page.clock.pauseAt("2027-01-11T06:10:00.000Z");

  await app.getByRole("button", { name: "Pause" }).dblclick({ delay: 50 });

  await expect(app.getByRole("button", { name: "Resume" })).toBeVisible();
});
