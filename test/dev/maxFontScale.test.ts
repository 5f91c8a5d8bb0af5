import { getMaxFontScale } from "../../dev/frame/maxFontScale";
import { typography } from "../../src/theme/typography";

test.each(Object.entries(typography))(
  "recognises the variant %s",
  (_name, { style, maxFontScale }) => {
    expect(getMaxFontScale(style.fontFamily ?? "Roboto", style.fontSize)).toBe(
      maxFontScale,
    );
  },
);

test("recognises a variant that was reduced to fit", () => {
  expect(getMaxFontScale("Outfit-SemiBold", 97)).toBe(1);
});

test("does not scale an icon", () => {
  expect(getMaxFontScale("MaterialDesignIcons", 16)).toBe(1);
});

test("does not limit unknown text", () => {
  expect(getMaxFontScale("Roboto", 9)).toBe(Infinity);
});
