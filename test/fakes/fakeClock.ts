/** Follows `Date.now`, so Jest's fake timers and the browser's real ones both advance it. */
export function createFakeClock(timeZone: string) {
  const clock = {
    timeZone,
    offsetMs: 0,
    getNowMs: (): number => Date.now() + clock.offsetMs,
    getTimeZone: (): string => clock.timeZone,
  };
  return clock;
}
