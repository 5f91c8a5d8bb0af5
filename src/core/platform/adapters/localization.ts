import { getCountry, getLocales, uses24HourClock } from "react-native-localize";

import type { DeviceLocale } from "../services";

export const locale: DeviceLocale = {
  getPreferences: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
