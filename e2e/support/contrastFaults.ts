import type { FrameLocator, Page } from "@playwright/test";
import sharp from "sharp";

/** Ignores the brightest pixels, which are stars. */
const BACKGROUND_PERCENTILE = 0.95;

/** Measures light text against the rendered pixels behind it. axe cannot evaluate a gradient. */
export async function listContrastFaults(
  page: Page,
  app: FrameLocator,
): Promise<string[]> {
  const texts = await app.locator("body").evaluate(listVisibleTexts);
  const background = await page.screenshot({
    style: "* { color: transparent !important; }",
  });
  const faults: string[] = [];

  for (const { text, color, fontSize, region } of texts.filter(
    (entry) => getLuminance(entry.color) > 0.5,
  )) {
    const pixels = await sharp(background)
      .extract(region)
      .removeAlpha()
      .raw()
      .toBuffer();
    const luminances = Array.from({ length: pixels.length / 3 }, (_, index) =>
      getLuminance([...pixels.subarray(3 * index, 3 * index + 3)]),
    );
    const backgroundLuminance = luminances.sort(
      (first, second) => first - second,
    )[Math.floor(luminances.length * BACKGROUND_PERCENTILE)];
    const ratio = (getLuminance(color) + 0.05) / (backgroundLuminance + 0.05);
    if (ratio < (fontSize >= 24 ? 3 : 4.5)) {
      faults.push(`Text "${text}" has contrast ${ratio.toFixed(2)}`);
    }
  }
  return faults;
}

/** WCAG's relative luminance of an sRGB colour. */
function getLuminance(color: number[]): number {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Runs in the browser. */
function listVisibleTexts(body: HTMLElement) {
  return [...body.querySelectorAll("[dir=auto]")].flatMap((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, top, width, height, bottom } = range.getBoundingClientRect();
    if (
      !element.contains(document.elementFromPoint(left + width / 2, bottom - 3))
    ) {
      return [];
    }
    const { color, fontSize } = getComputedStyle(element);
    return {
      text: element.textContent,
      color: color.match(/\d+/g)!.map(Number),
      fontSize: parseFloat(fontSize),
      region: {
        left: Math.ceil(left),
        top: Math.ceil(top),
        width: Math.floor(width),
        height: Math.floor(height),
      },
    };
  });
}
