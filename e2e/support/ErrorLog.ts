import type { Page } from "@playwright/test";

import { PREVIEW_URL } from "../../dev/server/address";

/** Harmless errors that libraries log on react-native-web only. */
const LIBRARY_ERROR_PATTERNS = [
  /BackHandler is not supported on web/,
  /Accessing element\.ref was removed/,
  /Invalid DOM property.*transform-origin/s,
];

/** Collects a page's console errors, uncaught exceptions and requests to other servers. */
export class ErrorLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...LIBRARY_ERROR_PATTERNS];

  constructor(page: Page) {
    page.on("console", (message) => {
      if (message.type() === "error") {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    page.on("pageerror", (error) =>
      this.messages.push(error.stack || error.message),
    );
    page.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol.startsWith("http") && origin !== PREVIEW_URL) {
        this.messages.push(
          `A request's origin must be ${PREVIEW_URL}, received ${origin}`,
        );
      }
    });
  }

  /** Accepts an error that the test causes on purpose. */
  allowError(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedErrors(): string[] {
    return this.messages.filter(
      (message) =>
        !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
