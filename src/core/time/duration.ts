export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(durationSec: number): DurationParts {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** Formats as 0:42, 25:00 or 1:05:00. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
