import { getTimeZone } from "react-native-localize";

import { clock } from "../../../../src/core/platform/adapters/clock";
import { locale } from "../../../../src/core/platform/adapters/localization";

jest.mock("react-native-localize", () => ({
  getCountry: () => "HK",
  getLocales: () => [{ languageTag: "zh-Hant-HK" }, { languageTag: "en-GB" }],
  getTimeZone: jest.fn(),
  uses24HourClock: () => false,
}));

test("reads the system's time zone on every call", () => {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce("Europe/Berlin")
    .mockReturnValueOnce("Europe/London");

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    "Europe/Berlin",
    "Europe/London",
  ]);
});

test("reports the phone's locale preferences", () => {
  expect(locale.getPreferences()).toEqual({
    languageTags: ["zh-Hant-HK", "en-GB"],
    regionCode: "HK",
    uses24HourClock: false,
  });
});
