import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";

export default defineConfig({
  ...baseConfig,
  testMatch: "captureScreenshots.ts",
  outputDir: "output/screenshot-failures",
});
