import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/themes";
import { type TextVariant, typography } from "../theme/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "onSurface",
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      // Without hyphenation, Android ignores the soft hyphens in long words.
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={typography[variant].maxFontScale}
      style={[
        typography[variant].style,
        { color: colors[color] },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
