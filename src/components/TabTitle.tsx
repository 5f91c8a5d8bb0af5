import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsCompact } from "../hooks/useIsCompact";
import { spacing } from "../theme/spacing";
import { Text } from "./Text";

interface TabTitleProps {
  title: string;
}

export function TabTitle({ title }: TabTitleProps): ReactElement {
  const paddingTop = useIsCompact() ? spacing.sm : spacing.lg;
  return (
    <Text role="heading" variant="title" style={[styles.title, { paddingTop }]}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
});
