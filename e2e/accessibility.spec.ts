import { AxeBuilder } from "@axe-core/playwright";

import { ALL_STATES } from "./states/allStates";
import { enterState, settleLayout } from "./states/screenState";
import { SESSION_STATES } from "./states/sessionStates";
import { listContrastFaults } from "./support/contrastFaults";
import { expect, test } from "./support/fixtures";
import { listLayoutFaults } from "./support/layoutFaults";
import { VIEWPORTS } from "./support/viewports";

const WCAG_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

test.describe("WCAG AA in light and dark", () => {
  test.use({ viewport: VIEWPORTS.phone, hasTouch: true });

  for (const state of ALL_STATES) {
    test(state.name, async ({ page, preview, errorLog }) => {
      await enterState(state, {
        page,
        preview,
        errorLog,
        language: "en",
        hasLargeFont: false,
      });
      // axe needs running timers.
      await page.clock.resume();

      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await settleLayout(page);
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_AA_TAGS)
          .analyze();

        expect(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(
              ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
            ),
          ),
        ).toEqual([]);
      }
    });
  }
});

test.describe("layout in German at 320 dp and 200% font", () => {
  test.use({ viewport: VIEWPORTS.smallPhone, locale: "de-DE" });

  // A swiped row leaves the window by design.
  for (const state of ALL_STATES.filter(
    ({ name }) => name !== "alarms-swipe",
  )) {
    test(state.name, async ({ page, preview, errorLog }) => {
      await enterState(state, {
        page,
        preview,
        errorLog,
        language: "de",
        hasLargeFont: true,
      });

      expect(
        await preview.app
          .locator("body")
          .evaluate(listLayoutFaults, state.hasThirdPartyText),
      ).toEqual([]);
    });
  }
});

test.describe("contrast against the sky", () => {
  test.use({ viewport: VIEWPORTS.phone });
  const skyStates = ALL_STATES.filter(
    (state) => SESSION_STATES.includes(state) || state.name === "alarms",
  );

  for (const state of skyStates) {
    test(state.name, async ({ page, preview, errorLog }) => {
      await enterState(state, {
        page,
        preview,
        errorLog,
        language: "en",
        hasLargeFont: false,
      });

      for (const viewport of [VIEWPORTS.phone, VIEWPORTS.smallPhone]) {
        await page.setViewportSize(viewport);
        await settleLayout(page);

        expect(await listContrastFaults(page, preview.app)).toEqual([]);
      }
    });
  }
});
