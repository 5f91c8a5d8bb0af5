import { expect, test as baseTest } from "@playwright/test";

import { ErrorLog } from "./ErrorLog";
import { Preview } from "./Preview";

interface Fixtures extends Pick<Preview, "app" | "panel"> {
  preview: Preview;
  errorLog: ErrorLog;
}

export const test = baseTest.extend<Fixtures>({
  preview: ({ page }, provide) => provide(new Preview(page)),
  app: ({ preview }, provide) => provide(preview.app),
  panel: ({ preview }, provide) => provide(preview.panel),
  errorLog: [
    async ({ page }, provide) => {
      const errorLog = new ErrorLog(page);
      await provide(errorLog);
      expect(errorLog.listUnexpectedErrors()).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
