import { ALL_STATES } from "./states/allStates";
import { enterState, settleLayout } from "./states/screenState";
import { test } from "./support/fixtures";
import { VIEWPORTS } from "./support/viewports";

const PROFILES = [
  { name: "en", locale: "en-GB", language: "en", hasLargeFont: false },
  { name: "de", locale: "de-DE", language: "de", hasLargeFont: false },
  { name: "ja", locale: "ja-JP", language: "ja", hasLargeFont: false },
  {
    name: "de-large-font",
    locale: "de-DE",
    language: "de",
    hasLargeFont: true,
  },
] as const;

for (const profile of PROFILES) {
  test.describe(`profile ${profile.name}:`, () => {
    test.use({
      locale: profile.locale,
      viewport: VIEWPORTS.phone,
      hasTouch: true,
    });

    for (const state of ALL_STATES) {
      test(state.name, async ({ page, preview, errorLog }) => {
        await enterState(state, { page, preview, errorLog, ...profile });
        await preview.panel.handle.evaluate((handle) =>
          handle.style.setProperty("visibility", "hidden"),
        );

        for (const viewport of [VIEWPORTS.phone, VIEWPORTS.smallPhone]) {
          await page.setViewportSize(viewport);
          for (const colorScheme of ["light", "dark"] as const) {
            await page.emulateMedia({ colorScheme });
            await settleLayout(page);
            const directory = `output/screenshots/${profile.name}-${viewport.width}-${colorScheme}`;
            await page.screenshot({
              path: `${directory}/${state.name}.png`,
              animations: "disabled",
            });
          }
        }
      });
    }
  });
}
