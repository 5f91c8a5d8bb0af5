import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowProps extends Partial<
  Pick<
    TouchableProps,
    "onPress" | "role" | "aria-checked" | "aria-expanded" | "accessibilityHint"
  >
> {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** A value or picture at the end. */
  trailing?: ReactNode;
}

export function Row({
  title,
  description,
  icon,
  iconColor = "primary",
  trailingIcon,
  trailing,
  onPress,
  ...props
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <Text>{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {trailing}
      {trailingIcon && (
        <Icon name={trailingIcon} color="onSurfaceVariant" size={22} />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable acceptsDoubleTap onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingLeft: spacing.xs },
});
