const HORIZONTAL_RULE_PATTERN = /^[-=]{3,}$/gm;
const MARKDOWN_HEADING_PATTERN = /^#+ (.*)$/gm;
const UPPERCASE_HEADING_PATTERN = /^[A-Z]+( & [A-Z]+)?$/gm;

/** A line break within a paragraph, unless a copyright notice or a list item follows. */
const HARD_WRAP_PATTERN =
  /(?<!\n)\n(?!\n|Copyright (\([cC]\)|©|\d)|[*-] |\d\. )/g;

/** Joins hard-wrapped lines, so that each paragraph wraps to the screen's width. */
export function unwrapText(text: string): string {
  return text
    .split("\n")
    .map((line) => line.trim().replace(/\s+/g, " "))
    .join("\n")
    .replace(HORIZONTAL_RULE_PATTERN, "")
    .replace(MARKDOWN_HEADING_PATTERN, "$1\n")
    .replace(UPPERCASE_HEADING_PATTERN, "$&\n")
    .replace(HARD_WRAP_PATTERN, " ")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
