/** A sensor delivers its first reading well within this time, even on a slow phone. */
const READING_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 500;

interface AvailabilityMonitor {
  /** Also restarts the timeout. Cheap enough to call for every reading. */
  markAvailable(): void;
  markUnavailable(): void;
  stop(): void;
}

/**
 * Reports a sensor as unavailable when it fails or stops delivering readings. Idle time is counted
 * in polls, so neither a clock change nor a suspended app causes a timeout.
 */
export function startAvailabilityMonitor(
  onChange: (isAvailable: boolean) => void,
): AvailabilityMonitor {
  let isAvailable = true;
  let idleMs = 0;

  function setAvailability(nextIsAvailable: boolean): void {
    if (nextIsAvailable !== isAvailable) {
      isAvailable = nextIsAvailable;
      onChange(isAvailable);
    }
  }

  const intervalId = setInterval(() => {
    idleMs += POLL_INTERVAL_MS;
    if (idleMs >= READING_TIMEOUT_MS) {
      setAvailability(false);
    }
  }, POLL_INTERVAL_MS);

  return {
    markAvailable() {
      idleMs = 0;
      setAvailability(true);
    },
    markUnavailable: () => setAvailability(false),
    stop: () => clearInterval(intervalId),
  };
}
