import { HISTORY } from "./states/sampleRecords";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ preview, app }) => {
  await preview.open({ history: HISTORY });
  await app.getByRole("tab", { name: "Records" }).click();
});

test("a tap on the 7-day chart lists that day's sessions", async ({ app }) => {
  await app
    .getByRole("slider", { name: "Squats per day" })
    .click({ position: { x: 20, y: 100 } });

  await expect(
    app.getByRole("heading", { name: /Tuesday,? 5 January/ }),
  ).toBeVisible();
  await expect(app.getByText("Alarm · Completed")).toBeVisible();
});

test("a drag across the 30-day chart selects the day under the pointer", async ({
  page,
  app,
}) => {
  await app.getByRole("radio", { name: "30 days" }).click();
  const { x, y } = (await app
    .getByRole("slider", { name: "Squats per day" })
    .boundingBox())!;

  await page.mouse.move(x + 200, y + 80);
  await page.mouse.down();
  await page.mouse.move(x + 4, y + 80, { steps: 5 });

  await expect(
    app.getByRole("heading", { name: /Sunday,? 13 December/ }),
  ).toBeVisible();
});
