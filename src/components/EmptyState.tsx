import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "../hooks/useIsCompact";
import { spacing } from "../theme/spacing";
import { SunriseBadge } from "./scene/SunriseBadge";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <SunriseBadge size={useIsCompact() ? 140 : 200} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.lg,
  },
  text: { alignSelf: "stretch", gap: spacing.sm },
});
