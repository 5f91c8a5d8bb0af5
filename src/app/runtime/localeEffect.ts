import {
  firstWeekdayAtom,
  formatLocaleAtom,
  uses24HourClockAtom,
} from "../../atoms/deviceAtoms";
import { settingsAtom } from "../../atoms/stateAtoms";
import { getFirstWeekday } from "../../core/i18n/firstWeekday";
import { resolveFormatLocale, resolveLanguage } from "../../core/i18n/language";
import type { RuntimeContext } from "./types";

/** Applies the language setting and the phone's regional preferences. */
export function applyLocale({ services, store, i18n }: RuntimeContext): void {
  const { languageTags, regionCode, uses24HourClock } =
    services.locale.getPreferences();
  const language = resolveLanguage(
    store.get(settingsAtom).language,
    languageTags,
  );
  if (i18n.language !== language) {
    // The translations are bundled, so the change is synchronous.
    i18n.changeLanguage(language);
  }
  store.set(formatLocaleAtom, resolveFormatLocale(language, languageTags));
  store.set(uses24HourClockAtom, uses24HourClock);
  store.set(firstWeekdayAtom, getFirstWeekday(regionCode));
}
