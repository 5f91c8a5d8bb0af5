import { defineConfig } from "@playwright/test";

import { PREVIEW_URL } from "./dev/server/address";
import { findChromium } from "./e2e/support/chromium";
import { VIEWPORTS } from "./e2e/support/viewports";

const isCi = Boolean(process.env.CI);

export default defineConfig({
  testDir: "e2e",
  outputDir: "output/e2e",
  globalSetup: "./e2e/support/buildBundle.ts",
  forbidOnly: isCi,
  fullyParallel: true,
  // The app's clock runs in real time, so a stalled machine can outlast a snackbar.
  retries: isCi ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.desktop,
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "npm run dev",
    url: PREVIEW_URL,
    reuseExistingServer: !isCi,
    timeout: 120_000,
  },
});
