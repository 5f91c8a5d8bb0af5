import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ preview, app }) => {
  await preview.open({ state: {} });
  await app.getByRole("tab", { name: "Settings" }).click();
});

test("a language change applies at once and after a reload", async ({
  preview,
  app,
}) => {
  await app.getByRole("button", { name: "Language" }).click();

  await app.getByRole("radio", { name: "Deutsch" }).click();
  await expect(app.getByRole("heading", { name: "Sprache" })).toBeVisible();

  await preview.reload();
  await expect(app.getByRole("tab", { name: "Wecker" })).toBeVisible();
});

test("the slider sets the sensitivity", async ({ page, app }) => {
  const slider = app.getByRole("slider", { name: "Sensitivity" });
  await slider.hover();
  const { x, y, width } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width, y, { steps: 5 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute("aria-valuenow", "5");
});
