import { MAX_SQUAT_TARGET, MIN_SQUAT_TARGET } from "../../models/fields";
import { normalizeTypedText } from "./typedText";

/** Returns the typed whole number, which may be out of range, or null for any other text. */
export function parseSquatTarget(text: string): number | null {
  const normalizedText = normalizeTypedText(text);
  return /^[+-]?\d+$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function clampSquatTarget(squatTarget: number): number {
  return Math.min(MAX_SQUAT_TARGET, Math.max(MIN_SQUAT_TARGET, squatTarget));
}
