import { createI18n } from "../../../src/core/i18n/createI18n";

test("starts in English", () => {
  expect(createI18n().t("common.save")).toBe("Save");
});

test.each([
  ["ja", "記録"],
  ["en", "Records"],
  ["zh-Hans", "记录"],
  ["zh-Hant", "紀錄"],
  ["ko", "기록"],
  ["es", "Progreso"],
  ["pt", "Progresso"],
  ["fr", "Progrès"],
  ["de", "Statistik"],
  ["id", "Catatan"],
])("changes to %s synchronously", (language, expected) => {
  const i18n = createI18n();

  i18n.changeLanguage(language);

  expect(i18n.t("tabs.records")).toBe(expected);
});

test("falls back to English for a missing key", () => {
  const i18n = createI18n();
  i18n.removeResourceBundle("de", "translation");
  i18n.addResourceBundle("de", "translation", { common: { back: "Zurück" } });

  i18n.changeLanguage("de");

  expect(i18n.t("common.back")).toBe("Zurück");
  expect(i18n.t("common.save")).toBe("Save");
});

test("uses the English plural rules for a missing plural key", () => {
  const i18n = createI18n();
  i18n.removeResourceBundle("ja", "translation");
  i18n.addResourceBundle("ja", "translation", { common: { back: "戻る" } });

  i18n.changeLanguage("ja");

  expect(i18n.t("common.squats", { count: 1 })).toBe("1 squat");
});

test("does not HTML-escape interpolated values", () => {
  expect(createI18n().t("alarms.skipped", { day: "11/1 & 12/1" })).toBe(
    "Skipped: 11/1 & 12/1",
  );
});

// Uses the native Intl.PluralRules: intl-pluralrules 2.0.1 selects "other" for 1,000,000.
test.each([
  ["es", "1.000.000 de sentadillas"],
  ["pt", "1.000.000 de agachamentos"],
  ["fr", "1\u202f000\u202f000 de squats"],
])("resolves the many category of %s", (language, expected) => {
  const t = createI18n().getFixedT(language);

  expect(t("common.squats", { count: 1_000_000 })).toBe(expected);
});
