import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sceneColors } from "../theme/colors";
import { spacing } from "../theme/spacing";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface PillProps {
  text: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

/** Text with its own background, so that it is legible against any part of the sky. */
export function Pill({ text, icon, isHighlighted }: PillProps): ReactElement {
  const color = isHighlighted ? "onPrimary" : "onSurface";
  return (
    <Card style={[styles.pill, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="button" color={color} isCentered>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: sceneColors.pill,
  },
  highlighted: { backgroundColor: sceneColors.sun },
});
