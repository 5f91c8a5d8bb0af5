import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { createI18n } from "../../src/core/i18n/createI18n";
import type { Language } from "../../src/models/settings";
import type { ErrorLog } from "../support/ErrorLog";
import type { Preview } from "../support/Preview";

interface StateContext extends Pick<Preview, "app" | "panel"> {
  page: Page;
  preview: Preview;
  t: TFunction;
  /** Clicks the first control of `role` whose accessible name contains `name`. */
  press(name: string, role?: "button" | "tab" | "radio"): Promise<void>;
}

/** One screen in one state. The screenshots and the accessibility checks both visit each. */
export interface ScreenState {
  name: string;
  setup: NonNullable<Parameters<Preview["open"]>[0]>;
  /** The tab to open before `enter`. */
  tab?: "timer" | "records" | "settings";
  enter?(context: StateContext): Promise<void>;
  /** Returns a text that is visible only when the state has been reached. */
  getExpectedText(t: TFunction): string;
  expectedError?: RegExp;
  /** Package names and licence texts have words that are longer than a line. */
  hasThirdPartyText?: boolean;
}

interface Visit {
  page: Page;
  preview: Preview;
  errorLog: ErrorLog;
  language: Language;
  hasLargeFont: boolean;
}

/** Longer than any entrance animation. */
const SETTLE_DURATION_MS = 1200;

/** Opens the preview in `state` and pauses the clock, so that the state persists. */
export async function enterState(
  state: ScreenState,
  { page, preview, errorLog, language, hasLargeFont }: Visit,
): Promise<void> {
  const { app, panel } = preview;
  const t = createI18n().getFixedT(language);
  const conditions = state.setup.conditions ?? [];
  if (state.expectedError) {
    errorLog.allowError(state.expectedError);
  }

  await preview.open({
    ...state.setup,
    conditions: hasLargeFont ? [...conditions, "largeFont"] : conditions,
  });
  if (state.tab) {
    await app.getByRole("tab", { name: t(`tabs.${state.tab}`) }).click();
  }
  await state.enter?.({
    page,
    preview,
    app,
    panel,
    t,
    press: (name, role = "button") =>
      app.getByRole(role, { name }).first().click(),
  });
  const expectedText = state.getExpectedText(t);
  await app
    .getByText(expectedText)
    .or(app.getByLabel(expectedText))
    .filter({ visible: true })
    .first()
    .waitFor();
  await page.mouse.move(0, 0);
  await page.clock.pauseAt(
    (await page.evaluate(() => Date.now())) + SETTLE_DURATION_MS,
  );
  await settleLayout(page);
}

/** Runs the timers that layout measurements wait for while the clock is paused. */
export async function settleLayout(page: Page): Promise<void> {
  for (let pass = 0; pass < 2; pass++) {
    await page.waitForTimeout(50);
    await page.clock.runFor(50);
  }
}
