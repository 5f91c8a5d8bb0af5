import type { TextStyle } from "react-native";

export interface TextVariantSpec {
  style: TextStyle & { fontSize: number };
  /** Text that is already large grows less with the system's font size. */
  maxFontScale: number;
}

function createDisplayVariant(
  weight: "Medium" | "SemiBold",
  fontSize: number,
  maxFontScale: number,
): TextVariantSpec {
  return {
    style: {
      fontFamily: `Outfit-${weight}`,
      fontSize,
      fontVariant: ["tabular-nums"],
      includeFontPadding: false,
    },
    maxFontScale,
  };
}

function createSystemVariant(
  fontWeight: "400" | "500",
  fontSize: number,
  lineHeight: number,
): TextVariantSpec {
  return { style: { fontWeight, fontSize, lineHeight }, maxFontScale: 2 };
}

export const typography = {
  counter: createDisplayVariant("SemiBold", 148, 1),
  ringingTime: createDisplayVariant("SemiBold", 108, 1),
  editorTime: createDisplayVariant("Medium", 84, 1),
  countdown: createDisplayVariant("Medium", 72, 1),
  durationEntry: createDisplayVariant("Medium", 54, 1),
  display: createDisplayVariant("Medium", 48, 1),
  headline: createDisplayVariant("Medium", 44, 1),
  stat: createDisplayVariant("Medium", 40, 1),
  title: createDisplayVariant("SemiBold", 32, 1.2),
  numeral: createDisplayVariant("Medium", 30, 1.1),
  heading: createDisplayVariant("Medium", 24, 1.25),
  button: createDisplayVariant("Medium", 18, 1.6),
  /** For labels in a chart or a dial, whose size is fixed. */
  annotation: { ...createSystemVariant("400", 13, 18), maxFontScale: 1.3 },
  /** Four labels fill a 320 dp tab bar, so they keep their size, as in the system's own tab bars. */
  tabLabel: { ...createSystemVariant("500", 12, 16), maxFontScale: 1 },
  bodyStrong: createSystemVariant("500", 16, 22),
  body: createSystemVariant("400", 16, 22),
  label: createSystemVariant("500", 14, 19),
  caption: createSystemVariant("400", 14, 19),
};

export type TextVariant = keyof typeof typography;

/** The width of one of Outfit's tabular digits, rounded up. */
const DIGIT_WIDTH_EM = 0.62;

/** Returns the variant's font size, reduced so that the digits of `text` fit in `width`. */
export function fitFontSize(
  variant: TextVariant,
  text: string,
  width: number,
): number {
  const digitCount = text.replace(/\D/g, "").length;
  const widthEm =
    (digitCount + (text.length - digitCount) / 2) * DIGIT_WIDTH_EM;
  return Math.min(
    typography[variant].style.fontSize,
    Math.floor(width / widthEm),
  );
}
