import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { ColorName } from "../theme/colors";
import { radius } from "../theme/spacing";
import { useColors } from "../theme/themes";

interface CardProps extends ViewProps {
  fill?: ColorName;
}

export function Card({
  fill = "card",
  style,
  ...props
}: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors[fill] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
});
