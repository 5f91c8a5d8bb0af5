import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from "react-native-localize";

import type { Clock, DeviceLocale } from "../services";

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone,
};

export const locale: DeviceLocale = {
  getPreferences: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
