import { getRingTitle } from "../../../src/core/i18n/ringTitle";
import { createTranslator } from "./support";

test.each([
  ["en", "alarm", "Alarm"],
  ["en", "timer", "Timer"],
  ["en", "test", "Test alarm"],
  ["de", "alarm", "Wecker"],
  ["ja", "timer", "タイマー"],
] as const)(
  "%s titles an unlabelled %s ring as %s",
  (language, source, expected) => {
    const t = createTranslator(language);

    expect(getRingTitle({ label: "", source }, t)).toBe(expected);
  },
);

test.each(["Work", "tabs.alarms", "$t(tabs.alarms)", "{{count}} <b>&"])(
  "returns the label %s verbatim",
  (label) => {
    const t = createTranslator("de");

    expect(getRingTitle({ label, source: "alarm" }, t)).toBe(label);
  },
);
