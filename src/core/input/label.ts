import { MAX_LABEL_LENGTH } from "../../models/fields";

/** Makes typed or pasted text one line of at most `MAX_LABEL_LENGTH` code points. */
export function limitLabel(text: string): string {
  // A code point has at most two UTF-16 units, so the rest of a long paste is never read.
  const singleLine = text
    .slice(0, 2 * MAX_LABEL_LENGTH)
    .replace(/[\t\r\n]/g, " ");
  return Array.from(singleLine).slice(0, MAX_LABEL_LENGTH).join("");
}
