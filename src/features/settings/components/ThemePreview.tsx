import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Settings } from "../../../models/settings";
import { darkColors, lightColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

const PALETTES = {
  system: [lightColors, darkColors],
  light: [lightColors],
  dark: [darkColors],
};

interface ThemePreviewProps {
  theme: Settings["theme"];
}

/** A miniature screen in the theme's colours. */
export function ThemePreview({ theme }: ThemePreviewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      {PALETTES[theme].map((palette) => (
        <View
          key={palette.background}
          style={[styles.screen, { backgroundColor: palette.background }]}
        >
          <View
            style={[styles.title, { backgroundColor: palette.onSurface }]}
          />
          <View
            style={[styles.card, { backgroundColor: palette.primaryContainer }]}
          />
          <View style={[styles.button, { backgroundColor: palette.primary }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 88,
    height: 72,
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.tile,
    overflow: "hidden",
  },
  screen: { flex: 1, gap: spacing.xs, padding: 10 },
  title: { width: "50%", height: 5, borderRadius: radius.full },
  card: { flex: 1, borderRadius: 6 },
  button: { height: 10, borderRadius: radius.full },
});
