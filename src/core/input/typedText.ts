/** Converts full-width characters to ASCII and removes all white space. */
export function normalizeTypedText(text: string): string {
  return text.normalize("NFKC").replace(/\s/g, "");
}
