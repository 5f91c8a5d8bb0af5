import { createAlarm, createSession } from "../test/fakes/factories";
import { readEmergencyCode } from "./support/emergencyCode";
import { expect, test } from "./support/fixtures";

const RINGING = {
  now: "2027-01-11T07:00:00.000Z",
  state: { session: createSession() },
};

test("an alarm is set, rings, and is ended by squats", async ({
  preview,
  app,
  panel,
}) => {
  await preview.open();
  await app.getByRole("button", { name: "Understood" }).click();
  await app.getByRole("button", { name: "Add alarm" }).click();
  await app.getByRole("button", { name: "Change time" }).click();
  await preview.fillTimeWheel({ hour: 6, minute: 45 });
  await app.getByRole("button", { name: "Done" }).click();
  await app.getByRole("textbox", { name: "Squats" }).fill("5");
  await app.getByRole("button", { name: "Save" }).click();
  await expect(app.getByRole("button", { name: "06:45" })).toContainText(
    "06:45 · Once · 5 squats",
  );

  await panel.pressButton("Jump to next ring");
  await app.getByRole("button", { name: "Stop", exact: true }).click();
  await panel.playMotion("5 squats");

  await expect(app.getByRole("heading", { name: "You’re up!" })).toBeVisible();
});

test("the figure bends with the measured depth", async ({
  preview,
  app,
  panel,
}) => {
  await preview.open(RINGING);
  await app.getByRole("button", { name: "Stop", exact: true }).click();
  const legs = app.locator("g[stroke-linecap=round] path").first();
  await expect(legs).toHaveAttribute("d", /^M/);
  const standingPath = (await legs.getAttribute("d"))!;

  await panel.pressButton("5 squats");

  await expect(legs).not.toHaveAttribute("d", standingPath);
});

test("the emergency code is submitted from the keyboard", async ({
  page,
  preview,
  app,
}) => {
  await preview.open(RINGING);
  await app.getByRole("button", { name: "Emergency stop" }).click();

  await page.keyboard.type(await readEmergencyCode(app));
  await page.keyboard.press("Enter");

  await expect(app.getByRole("heading", { name: "Ring ended" })).toBeVisible();
});

test("a swipe deletes an alarm", async ({ page, preview, app }) => {
  await preview.open({ state: { alarms: [createAlarm()] } });
  const { x, y } = (await app.getByText("Once · 5 squats").boundingBox())!;

  await page.mouse.move(x + 120, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();

  await expect(app.getByText("No alarms yet")).toBeVisible();
});

test("holding the plus button raises the squat count up to 100", async ({
  page,
  preview,
  app,
}) => {
  await preview.open({ state: { alarms: [createAlarm({ squatTarget: 90 })] } });
  await app.getByRole("button", { name: "07:00" }).click();

  await app.getByRole("button", { name: "More squats" }).hover();
  await page.mouse.down();

  await expect(app.getByRole("textbox", { name: "Squats" })).toHaveValue("100");
});

for (const [reducedMotion, isPulsing] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`Ringing ${isPulsing ? "pulses" : "is still"} with reducedMotion ${reducedMotion}`, async ({
    page,
    preview,
    app,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await preview.open(RINGING);
    const sun = app
      .locator("circle[cx='50%']")
      .filter({ visible: true })
      .last();
    await sun.waitFor();
    await page.clock.runFor(1000);

    const widths = new Set<number>();
    for (let sample = 0; sample < 3; sample++) {
      await page.clock.runFor(250);
      widths.add((await sun.boundingBox())!.width);
    }

    expect(widths.size > 1).toBe(isPulsing);
  });
}
