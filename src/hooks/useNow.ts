import { useAtomValue } from "jotai";
import { useEffect, useReducer } from "react";

import { clockRevisionAtom, timeZoneAtom } from "../atoms/deviceAtoms";
import { addDays } from "../core/time/localDate";
import { getEpochMs, getLocalDate } from "../core/time/timeZone";
import { MINUTE_MS, SECOND_MS } from "../core/time/units";
import type { LocalDate } from "../models/fields";
import { useIsVisible } from "./useIsVisible";
import { useServices } from "./useServices";

/** Returns the current time, and renders again at the start of each minute. */
export function useMinuteClock(): number {
  return useNowMs((nowMs) => MINUTE_MS - (nowMs % MINUTE_MS));
}

/** Returns the whole seconds left until `deadlineMs`, or 0 without one, and renders again when they change. */
export function useSecondsUntil(deadlineMs: number | null): number {
  const getRemainingMs = (nowMs: number): number =>
    Math.max(0, (deadlineMs ?? nowMs) - nowMs);
  const currentMs = useNowMs((nowMs) => {
    const remainingMs = getRemainingMs(nowMs);
    return remainingMs === 0 ? Infinity : remainingMs % SECOND_MS || SECOND_MS;
  });
  return Math.ceil(getRemainingMs(currentMs) / SECOND_MS);
}

/** Returns the local date, and renders again at midnight. */
export function useToday(): LocalDate {
  const timeZone = useAtomValue(timeZoneAtom);
  const currentMs = useNowMs((nowMs) => {
    const tomorrow = addDays(getLocalDate(nowMs, timeZone), 1);
    return getEpochMs(tomorrow, { hour: 0, minute: 0 }, timeZone) - nowMs;
  });
  return getLocalDate(currentMs, timeZone);
}

/** Reads the clock on each render. While the screen is visible, renders again after `getDelayMs`. */
function useNowMs(getDelayMs: (nowMs: number) => number): number {
  const { clock } = useServices();
  const isVisible = useIsVisible();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useAtomValue(clockRevisionAtom);
  const nowMs = clock.getNowMs();
  const nextRenderMs = nowMs + getDelayMs(nowMs);

  // No dependency list: a timer that fires early must be set again for the same time.
  useEffect(() => {
    if (!isVisible || nextRenderMs === Infinity) {
      return;
    }
    const timer = setTimeout(requestRender, nextRenderMs - clock.getNowMs());
    return () => clearTimeout(timer);
  });
  return nowMs;
}
