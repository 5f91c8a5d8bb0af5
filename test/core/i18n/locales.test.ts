import { createI18n } from "../../../src/core/i18n/createI18n";
import { type Language, LANGUAGES } from "../../../src/models/settings";

interface MessageTree {
  [key: string]: string | MessageTree;
}

interface Message {
  /** The dotted path without a plural suffix. */
  key: string;
  pluralCategory: string | undefined;
  text: string;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;

/** The CLDR cardinal categories, sorted alphabetically. */
const PLURAL_CATEGORIES: Record<Language, string[]> = {
  ja: ["other"],
  en: ["one", "other"],
  "zh-Hans": ["other"],
  "zh-Hant": ["other"],
  ko: ["other"],
  es: ["many", "one", "other"],
  pt: ["many", "one", "other"],
  fr: ["many", "one", "other"],
  de: ["one", "other"],
  id: ["other"],
};

/** Words and unit symbols that a language shares with English. */
const SHARED_WORDS: Partial<Record<Language, string[]>> = {
  es: ["d", "h", "min", "s", "General"],
  pt: ["d", "h", "min", "s", "Timer"],
  fr: ["h", "min", "s", "Pause", "squat", "squats", "Squats", "Version"],
  de: ["h", "s", "Code", "Countdown", "Pause", "Timer", "Version"],
  id: ["m", "Alarm", "Label", "Timer"],
};

function flattenMessages(tree: MessageTree, prefix = ""): Message[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string"
      ? {
          key: prefix + name.replace(PLURAL_SUFFIX, ""),
          pluralCategory: PLURAL_SUFFIX.exec(name)?.[1],
          text: value,
        }
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function listMessages(language: Language): Message[] {
  return flattenMessages(
    createI18n().getResourceBundle(language, "translation"),
  );
}

function listKeys(messages: Message[]): string[] {
  return [...new Set(messages.map(({ key }) => key))].sort();
}

function listPlaceholders(text: string): string[] {
  return [...(text.match(PLACEHOLDER) ?? [])].sort();
}

function listWords(text: string): string[] {
  return text.replace(PLACEHOLDER, "").match(/[a-z]+/gi) ?? [];
}

const ENGLISH_MESSAGES = listMessages("en");

function getEnglishText({ key, pluralCategory }: Message): string {
  const forms = ENGLISH_MESSAGES.filter((message) => message.key === key);
  const matchingForm =
    forms.find((form) => form.pluralCategory === pluralCategory) ??
    forms.find((form) => form.pluralCategory === "other");
  return matchingForm?.text ?? "";
}

describe.each(LANGUAGES)("the %s locale", (language) => {
  const messages = listMessages(language);

  test("has exactly its CLDR plural categories for every plural key", () => {
    const pluralKeys = listKeys(
      [...ENGLISH_MESSAGES, ...messages].filter(
        ({ pluralCategory }) => pluralCategory !== undefined,
      ),
    );

    for (const key of pluralKeys) {
      const categories = messages
        .filter((message) => message.key === key)
        .map(({ pluralCategory }) => pluralCategory)
        .sort();
      expect({ [key]: categories }).toEqual({
        [key]: PLURAL_CATEGORIES[language],
      });
    }
  });

  test("has no empty text", () => {
    expect(messages.filter(({ text }) => text.trim() === "")).toEqual([]);
  });

  test("has no duplicate sound names", () => {
    const names = messages
      .filter(({ key }) => key.startsWith("sounds.names."))
      .map(({ text }) => text);

    expect(names).toEqual([...new Set(names)]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== "en"))(
  "the %s translation",
  (language) => {
    const messages = listMessages(language);

    test("has the keys of the English locale", () => {
      expect(listKeys(messages)).toEqual(listKeys(ENGLISH_MESSAGES));
    });

    test("has the placeholders of the English locale", () => {
      for (const message of messages) {
        expect({ [message.key]: listPlaceholders(message.text) }).toEqual({
          [message.key]: listPlaceholders(getEnglishText(message)),
        });
      }
    });

    test("has no untranslated text", () => {
      const allowedWords = ["Sunsquat", ...(SHARED_WORDS[language] ?? [])];

      const untranslatedMessages = messages.filter(
        (message) =>
          message.text === getEnglishText(message) &&
          listWords(message.text).some((word) => !allowedWords.includes(word)),
      );

      expect(untranslatedMessages).toEqual([]);
    });
  },
);

test.each(["ja", "zh-Hans", "zh-Hant"] as const)(
  "%s has no ASCII sentence punctuation",
  (language) => {
    const invalidMessages = listMessages(language).filter(({ text }) =>
      /[,.?!]/.test(text.replace(PLACEHOLDER, "")),
    );

    expect(invalidMessages).toEqual([]);
  },
);

test("fr has a no-break space before two-part punctuation", () => {
  const invalidMessages = listMessages("fr").filter(({ text }) =>
    /[^\u00a0][?!;:»](?!\d)/.test(text),
  );

  expect(invalidMessages).toEqual([]);
});
