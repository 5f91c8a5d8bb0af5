import { typography } from "../../src/theme/typography";

const ICON_FONT_FAMILY = "MaterialDesignIcons";
const VARIANTS_BY_SIZE = Object.values(typography).sort(
  (first, second) => first.style.fontSize - second.style.fontSize,
);

/** Infers `maxFontSizeMultiplier` from the computed style, because react-native-web drops that prop. */
export function getMaxFontScale(fontFamily: string, fontSize: number): number {
  if (fontFamily === ICON_FONT_FAMILY) {
    return 1;
  }
  // `fitFontSize` can make text in a bundled font smaller than its variant.
  const bundledFontVariant = VARIANTS_BY_SIZE.find(
    ({ style }) =>
      style.fontFamily === fontFamily && style.fontSize >= fontSize,
  );
  const systemFontVariant = VARIANTS_BY_SIZE.find(
    ({ style }) =>
      style.fontFamily === undefined && style.fontSize === fontSize,
  );
  return (bundledFontVariant ?? systemFontVariant)?.maxFontScale ?? Infinity;
}
