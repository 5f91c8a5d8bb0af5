import { request } from "@playwright/test";

import { BUNDLE_URL } from "../../dev/server/address";
import { MINUTE_MS } from "../../src/core/time/units";

const BUILD_TIMEOUT_MS = 15 * MINUTE_MS;

/** Waits for the first bundle outside any test's timeout, and stops the run on a build error. */
export default async function buildBundle(): Promise<void> {
  const context = await request.newContext();
  await context.get(BUNDLE_URL, {
    failOnStatusCode: true,
    timeout: BUILD_TIMEOUT_MS,
  });
  await context.dispose();
}
