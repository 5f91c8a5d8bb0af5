import { existsSync } from "node:fs";
import path from "node:path";

/** Returns CHROMIUM_PATH, or else `chromium` on PATH. Undefined selects Playwright's own build. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .map((directory) => path.join(directory, "chromium"))
      .find(existsSync)
  );
}
