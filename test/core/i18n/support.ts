import type { TFunction } from "i18next";

import { createI18n } from "../../../src/core/i18n/createI18n";
import {
  createFormats,
  type FormatOptions,
  type Formats,
} from "../../../src/core/i18n/formats";
import type { Language } from "../../../src/models/settings";

export function createTranslator(language: Language): TFunction {
  return createI18n().getFixedT(language);
}

export function createTestFormats(
  overrides: Partial<FormatOptions> = {},
): Formats {
  return createFormats({
    locale: "en-US",
    timeZone: "UTC",
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  });
}

/** ICU versions differ in their use of U+0020, U+00A0 and U+202F. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, " ");
}
