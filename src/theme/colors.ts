export const lightColors = {
  background: "#FBF8FF",
  card: "#F0ECF9",
  onSurface: "#1B1A24",
  onSurfaceVariant: "#55536A",
  outline: "#7C7990",
  outlineVariant: "#DDD8EC",
  primary: "#4F47A8",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E3DFFF",
  onPrimaryContainer: "#1A1063",
  accent: "#DC8A10",
  accentContainer: "#FFE0AE",
  onAccentContainer: "#3D2600",
  error: "#B3261E",
  errorContainer: "#FFDAD6",
  onErrorContainer: "#7A0A0A",
  inverseSurface: "#2E2C3D",
  inverseOnSurface: "#F3EFFB",
  inversePrimary: "#C6C0FF",
  ripple: "rgba(27, 26, 36, 0.14)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#13121C",
  card: "#211F2E",
  onSurface: "#E7E3F2",
  onSurfaceVariant: "#B3AFC6",
  outline: "#8B879E",
  outlineVariant: "#343147",
  primary: "#C6C0FF",
  onPrimary: "#251C73",
  primaryContainer: "#3A3388",
  onPrimaryContainer: "#E3DFFF",
  accent: "#FFC25E",
  accentContainer: "#4A3308",
  onAccentContainer: "#FFE0AE",
  error: "#FFB4AB",
  errorContainer: "#5F1A1C",
  onErrorContainer: "#FFDAD6",
  inverseSurface: "#E7E3F2",
  inverseOnSurface: "#211F2E",
  inversePrimary: "#4F47A8",
  ripple: "rgba(140, 134, 190, 0.3)",
};

/** The sunrise scene, which is the same in both themes. */
export const sceneColors = {
  ground: "#15113A",
  sun: "#FFC25E",
  star: "#FFFFFF",
  pill: "rgba(18, 14, 56, 0.45)",
  track: "rgba(255, 255, 255, 0.22)",
  nightSky: ["#120E38", "#2B2470", "#6B3F8F", "#E07A6B"],
  daySky: ["#4F47A8", "#A466A8", "#FF9C7A", "#FFD58A"],
};

/** For controls and text on the sunrise scene. */
export const sessionColors: Colors = {
  ...darkColors,
  background: sceneColors.ground,
  card: "#292260",
  onSurface: "#FFFFFF",
  onSurfaceVariant: "#DAD5FF",
  outlineVariant: "#3A3470",
  primary: sceneColors.sun,
  onPrimary: "#2A1A00",
};
