import { atom, useSetAtom } from "jotai";

const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 24;

interface TapEvent {
  nativeEvent: { pageX: number; pageY: number };
}

/** Shared by all controls, because the first tap often puts another control under the finger. */
const previousTapAtom = atom({ x: 0, y: 0, timeMs: 0 });

const detectDoubleTapAtom = atom(
  null,
  (get, set, event?: TapEvent): boolean => {
    if (!event) {
      return false;
    }
    const previous = get(previousTapAtom);
    const tap = {
      x: event.nativeEvent.pageX,
      y: event.nativeEvent.pageY,
      timeMs: Date.now(),
    };
    set(previousTapAtom, tap);
    return (
      Math.abs(tap.timeMs - previous.timeMs) < MAX_INTERVAL_MS &&
      Math.hypot(tap.x - previous.x, tap.y - previous.y) < MAX_DISTANCE
    );
  },
);

/** Returns a function that records a tap and tells whether it repeats the previous one. */
export function useDoubleTapDetector(): (event?: TapEvent) => boolean {
  return useSetAtom(detectDoubleTapAtom);
}
