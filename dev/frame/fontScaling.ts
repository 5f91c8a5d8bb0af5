import { getMaxFontScale } from "./maxFontScale";

/** react-native-web gives Text and TextInput `dir="auto"`, and renders nested Text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
/** Selects the rule in page/frame.css that overrides the element's own styles. */
const SCALED_ATTRIBUTE = "data-font-scaled";

/** Imitates the system font scale, which react-native-web lacks, until the returned function is called. */
export function startFontScaling(fontScale: number): () => void {
  const observer = new MutationObserver((mutations) => {
    if (mutations.some(canAffectText)) {
      scaleText(fontScale);
      // Discards the mutations that `scaleText` itself has made.
      observer.takeRecords();
    }
  });
  scaleText(fontScale);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["class", "style"],
  });

  return () => {
    observer.disconnect();
    resetText();
  };
}

function canAffectText({ type, target }: MutationRecord): boolean {
  return type === "childList" || (target as Element).matches(TEXT_SELECTOR);
}

function scaleText(fontScale: number): void {
  resetText();
  // All elements are measured first, so that nested text does not inherit a scaled size.
  const measurements = [
    ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
  ].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    const scale = Math.min(
      fontScale,
      getMaxFontScale(fontFamily, parseFloat(fontSize)),
    );
    element.style.setProperty("--font-size", scaleLength(fontSize, scale));
    element.style.setProperty("--line-height", scaleLength(lineHeight, scale));
    element.setAttribute(SCALED_ATTRIBUTE, "");
  }
}

function resetText(): void {
  for (const element of document.querySelectorAll(`[${SCALED_ATTRIBUTE}]`)) {
    element.removeAttribute(SCALED_ATTRIBUTE);
  }
}

function scaleLength(length: string, scale: number): string {
  return length === "normal" ? length : `${parseFloat(length) * scale}px`;
}
