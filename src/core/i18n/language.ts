import { type Language, LANGUAGES, type Settings } from "../../models/settings";

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ja: "日本語",
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ko: "한국어",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  id: "Bahasa Indonesia",
};

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

/** Resolves "system" to the phone's first supported language, or to English. */
export function resolveLanguage(
  setting: Settings["language"],
  languageTags: string[],
): Language {
  if (setting !== "system") {
    return setting;
  }
  return (
    languageTags
      .map(normalizeLanguageTag)
      .map(matchLanguage)
      .find((language) => language !== undefined) ?? "en"
  );
}

/** Returns the phone's regional variant of `language`, such as es-MX, for dates and numbers. */
export function resolveFormatLocale(
  language: Language,
  languageTags: string[],
): string {
  return (
    languageTags
      .map(normalizeLanguageTag)
      .find((tag) => matchLanguage(tag) === language) ?? language
  );
}

/**
 * Replaces Android's legacy code for Indonesian, and restores region 419 (Latin America).
 * react-native-localize reports it as UN, for which Intl uses the formats of Spain.
 */
function normalizeLanguageTag(languageTag: string): string {
  return languageTag.replace(/^in\b/, "id").replace(/-UN$/, "-419");
}

function matchLanguage(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split("-");
  if (code !== "zh") {
    return LANGUAGES.find((language) => language === code);
  }
  const isTraditional =
    !subtags.includes("hans") &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? "zh-Hant" : "zh-Hans";
}
