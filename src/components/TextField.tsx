import type { ReactElement } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { type TextVariant, typography } from "../theme/typography";

interface TextFieldProps extends TextInputProps {
  label: string;
  variant: TextVariant;
}

export function TextField({
  label,
  variant,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      enterKeyHint="done"
      maxFontSizeMultiplier={typography[variant].maxFontScale}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[
        typography[variant].style,
        styles.field,
        { color: colors.onSurface },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // With a line height, iOS draws the text below the centre.
  field: { minHeight: MIN_TOUCH_SIZE, padding: 0, lineHeight: undefined },
});
