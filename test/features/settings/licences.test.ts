import { dependencies } from "../../../package.json";
import { unwrapText } from "../../../scripts/licences/unwrapText";
import licences from "../../../src/features/settings/licences.json";

const names = licences.map(({ name }) => name);

describe("the output of npm run generate:licences", () => {
  test("lists every runtime dependency", () => {
    const missingNames = Object.keys(dependencies).filter(
      (name) => !names.includes(name),
    );

    expect(missingNames).toEqual([]);
  });

  test.each(["Material Design Icons", "Outfit", "Unicode CLDR"])(
    "lists %s",
    (name) => {
      expect(names).toContain(name);
    },
  );

  test("lists each name once", () => {
    expect(names).toEqual([...new Set(names)]);
  });

  test("has a full licence text in every entry", () => {
    expect(licences.filter(({ text }) => !/warrant/i.test(text))).toEqual([]);
  });
});

describe("unwrapText", () => {
  test.each([
    ["joins hard-wrapped lines", "  free of\r\n  charge\r\n", "free of charge"],
    ["keeps paragraphs apart", "First.\n \n\nSecond.", "First.\n\nSecond."],
    [
      "keeps each copyright notice on its own line",
      "Copyright 2021 A\nCopyright (c) 2025 B",
      "Copyright 2021 A\nCopyright (c) 2025 B",
    ],
    ["keeps each list item on its own line", "* a\n  b\n* c", "* a b\n* c"],
    [
      "keeps a heading on its own line",
      "PREAMBLE\nThe goals",
      "PREAMBLE\n\nThe goals",
    ],
    ["removes horizontal rules", "Title\n-----\nBody", "Title\n\nBody"],
  ])("%s", (_behaviour, text, expected) => {
    expect(unwrapText(text)).toBe(expected);
  });
});
