import { atom } from "jotai";

import { createFormats } from "../core/i18n/formats";

export const isAppActiveAtom = atom(false);

/** Increases whenever the clock may have jumped, so that displayed times are read again. */
export const clockRevisionAtom = atom(0);

export const timeZoneAtom = atom("UTC");
export const formatLocaleAtom = atom("en");
export const uses24HourClockAtom = atom(true);
export const firstWeekdayAtom = atom(1);

export const formatsAtom = atom((get) =>
  createFormats({
    locale: get(formatLocaleAtom),
    timeZone: get(timeZoneAtom),
    uses24HourClock: get(uses24HourClockAtom),
    firstWeekday: get(firstWeekdayAtom),
  }),
);
