import { MAX_LABEL_LENGTH } from "../../models/fields";

/** Makes typed or pasted text one line of at most `MAX_LABEL_LENGTH` code points. */
export function limitLabel(text: string): string {
  // A code point has at most two UTF-16 units, so the rest of a long paste is never read.
  const singleLine = text
    .slice(0, 2 * MAX_LABEL_LENGTH)
    .replace(/[\t\r\n]/g, " ");
  const label = Array.from(singleLine).slice(0, MAX_LABEL_LENGTH).join("");
  return label.length < text.length ? removePartialEmoji(label) : label;
}

/** Removes a joiner, or half of a flag, that a cut left at the end. */
function removePartialEmoji(label: string): string {
  const flagLetters = Array.from(
    /[\u{1F1E6}-\u{1F1FF}]*$/u.exec(label)?.[0] ?? "",
  );
  const hasPartialEmoji =
    flagLetters.length % 2 === 1 || label.endsWith("\u200D");
  return hasPartialEmoji ? Array.from(label).slice(0, -1).join("") : label;
}
