import PolyfillPluralRules from "intl-pluralrules/plural-rules";

import { createTranslator } from "./support";

const NativePluralRules = Intl.PluralRules;

beforeAll(() => {
  // The polyfill installs itself only when Intl.PluralRules is missing, as on Hermes.
  Reflect.deleteProperty(Intl, "PluralRules");
  require("intl-pluralrules");
});

afterAll(() => {
  Object.assign(Intl, { PluralRules: NativePluralRules });
});

test("installs the polyfill when Intl.PluralRules is missing", () => {
  expect(Intl.PluralRules).toBe(PolyfillPluralRules);
});

test.each([
  ["en", 0, "0 squats"],
  ["en", 1, "1 squat"],
  ["en", 1284, "1,284 squats"],
  ["de", 0, "0 Kniebeugen"],
  ["de", 1, "1 Kniebeuge"],
  ["de", 1284, "1.284 Kniebeugen"],
  ["es", 0, "0 sentadillas"],
  ["es", 1, "1 sentadilla"],
  ["es", 2, "2 sentadillas"],
  ["es", 12_000, "12.000 sentadillas"],
  ["pt", 0, "0 agachamento"],
  ["pt", 1, "1 agachamento"],
  ["pt", 2, "2 agachamentos"],
  ["pt", 12_000, "12.000 agachamentos"],
  ["fr", 0, "0 squat"],
  ["fr", 1, "1 squat"],
  ["fr", 2, "2 squats"],
  ["fr", 12_000, "12\u202f000 squats"],
  ["ja", 1, "スクワット1回"],
  ["ja", 2, "スクワット2回"],
  ["zh-Hans", 1, "1 个深蹲"],
  ["zh-Hans", 2, "2 个深蹲"],
  ["zh-Hant", 1, "深蹲 1 下"],
  ["zh-Hant", 2, "深蹲 2 下"],
  ["ko", 1, "스쿼트 1회"],
  ["ko", 2, "스쿼트 2회"],
  ["id", 1, "1 squat"],
  ["id", 2, "2 squat"],
] as const)("%s formats count %d as %s", (language, count, expected) => {
  const t = createTranslator(language);

  expect(t("common.squats", { count })).toBe(expected);
});

test("id does not fall back to the English singular for count 1", () => {
  expect(createTranslator("id")("records.range", { count: 1 })).toBe("1 hari");
});
