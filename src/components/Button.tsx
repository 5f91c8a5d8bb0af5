import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "../theme/spacing";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  filled: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "onPrimaryContainer" },
  destructive: { fill: "errorContainer", content: "onErrorContainer" },
  text: { fill: undefined, content: "primary" },
} satisfies Record<string, { fill?: ColorName; content: ColorName }>;

const TEXT_VARIANTS = {
  small: "label",
  regular: "button",
  large: "numeral",
} as const;

interface ButtonProps extends Pick<
  TouchableProps,
  "onPress" | "style" | "disabled" | "acceptsDoubleTap" | "accessibilityHint"
> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof TEXT_VARIANTS;
  /** Replaces the variant's text and icon colour. */
  color?: ColorName;
}

/** Unlike Paper's button, it wraps a long label instead of truncating it. */
export function Button({
  label,
  icon,
  variant = "filled",
  size = "regular",
  color,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      fill={fill}
      style={[
        styles.button,
        styles[size],
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          color={color ?? content}
          size={size === "small" ? 18 : 24}
        />
      )}
      <Text variant={TEXT_VARIANTS[size]} color={color ?? content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingVertical: spacing.sm,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: 24,
    paddingHorizontal: spacing.md,
  },
  regular: { minHeight: 56, borderRadius: 28, paddingHorizontal: spacing.xl },
  large: { minHeight: 84, borderRadius: 42, paddingHorizontal: spacing.xl },
  disabled: { opacity: 0.4 },
});
