import {
  resolveFormatLocale,
  resolveLanguage,
} from "../../../src/core/i18n/language";

describe("resolveLanguage", () => {
  test.each([
    ["ja-JP", "ja"],
    ["en-GB", "en"],
    ["zh", "zh-Hans"],
    ["zh-CN", "zh-Hans"],
    ["zh-SG", "zh-Hans"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-TW", "zh-Hant"],
    ["zh-HK", "zh-Hant"],
    ["zh-MO", "zh-Hant"],
    ["zh-Hant-CN", "zh-Hant"],
    ["ko-KR", "ko"],
    ["es-419", "es"],
    ["es-UN", "es"],
    ["pt-BR", "pt"],
    ["pt-PT", "pt"],
    ["fr-CA", "fr"],
    ["de-CH", "de"],
    ["id-ID", "id"],
    ["in", "id"],
    ["in-ID", "id"],
  ])("maps the system tag %s to %s", (languageTag, expected) => {
    expect(resolveLanguage("system", [languageTag])).toBe(expected);
  });

  test.each(["it-IT", "kok-IN", "inh-RU", ""])(
    "falls back to English for the unsupported tag '%s'",
    (languageTag) => {
      expect(resolveLanguage("system", [languageTag])).toBe("en");
    },
  );

  test("falls back to English for an empty tag list", () => {
    expect(resolveLanguage("system", [])).toBe("en");
  });

  test("selects the first supported system language", () => {
    expect(resolveLanguage("system", ["it-IT", "fr-FR", "de-DE"])).toBe("fr");
  });

  test("prefers an explicit setting to the system language", () => {
    expect(resolveLanguage("ko", ["de-DE"])).toBe("ko");
  });
});

describe("resolveFormatLocale", () => {
  test("returns the system's regional variant of the language", () => {
    expect(resolveFormatLocale("es", ["en-US", "es-MX"])).toBe("es-MX");
  });

  test("returns the language when the system has no variant of it", () => {
    expect(resolveFormatLocale("de", ["en-US"])).toBe("de");
  });

  test("ignores a Chinese variant in the other script", () => {
    expect(resolveFormatLocale("zh-Hant", ["zh-CN"])).toBe("zh-Hant");
  });

  test("restores region 419, which react-native-localize reports as UN", () => {
    expect(resolveFormatLocale("es", ["es-UN"])).toBe("es-419");
  });

  test("replaces the legacy Indonesian code", () => {
    expect(resolveFormatLocale("id", ["in-ID"])).toBe("id-ID");
  });
});
