export function getMaxFontScale(fontFamily: string, _fontSize: number): number {
  return fontFamily === "MaterialDesignIcons" ? 1 : Infinity;
}
