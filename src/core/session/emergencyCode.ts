import { normalizeTypedText } from "../input/typedText";

/** Omits the look-alikes 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V. */
const CODE_ALPHABET = "ACEFHJKMNPRTWXY3479";
const CODE_LENGTH = 6;
const MAX_FAILURE_COUNT = 3;

export interface EmergencyCode {
  code: string;
  failures: number;
}

export function createEmergencyCode(): EmergencyCode {
  const characters = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(Math.floor(Math.random() * CODE_ALPHABET.length)),
  );
  return { code: characters.join(""), failures: 0 };
}

/** Ignores letter case, spaces and character width. */
export function isMatchingEntry(
  { code }: EmergencyCode,
  entry: string,
): boolean {
  return normalizeTypedText(entry).toUpperCase() === code;
}

/** Counts a wrong entry. The third one replaces the code. */
export function recordFailure({
  code,
  failures,
}: EmergencyCode): EmergencyCode {
  return failures + 1 < MAX_FAILURE_COUNT
    ? { code, failures: failures + 1 }
    : createEmergencyCode();
}
