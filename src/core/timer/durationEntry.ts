import { MAX_TIMER_DURATION_SEC } from "../../models/timerRun";
import {
  type DurationParts,
  padTwoDigits,
  splitDuration,
} from "../time/duration";

// An entry is the keypad's digits. They fill HHMMSS from the right, and a field
// may exceed 59: "90" is 90 seconds.

const MAX_DIGIT_COUNT = 6;

export function appendDigits(entry: string, digits: string): string {
  return (entry + digits).replace(/^0+/, "").slice(0, MAX_DIGIT_COUNT);
}

export function splitEntry(entry: string): DurationParts {
  const digits = entry.padStart(MAX_DIGIT_COUNT, "0");
  return {
    hours: Number(digits.slice(0, 2)),
    minutes: Number(digits.slice(2, 4)),
    seconds: Number(digits.slice(4)),
  };
}

export function toDurationSec(entry: string): number {
  const { hours, minutes, seconds } = splitEntry(entry);
  return hours * 3600 + minutes * 60 + seconds;
}

export function toEntry(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return appendDigits("", [hours, minutes, seconds].map(padTwoDigits).join(""));
}

export function getDurationError(
  durationSec: number,
): "empty" | "tooLong" | null {
  if (durationSec === 0) {
    return "empty";
  }
  return durationSec > MAX_TIMER_DURATION_SEC ? "tooLong" : null;
}
