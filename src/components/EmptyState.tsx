import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "../hooks/useIsCompact";
import { radius, spacing } from "../theme/spacing";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { SunriseBadge } from "./scene/SunriseBadge";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  body: string;
  /** Replaces the sunrise when the screen is empty because of a fault. */
  faultIcon?: IconName;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  body,
  faultIcon,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      {faultIcon ? (
        <Card fill="errorContainer" style={styles.faultIcon}>
          <Icon name={faultIcon} color="onErrorContainer" size={56} />
        </Card>
      ) : (
        <SunriseBadge size={isCompact ? 140 : 200} />
      )}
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
  faultIcon: { padding: spacing.xxxl, borderRadius: radius.full },
  text: { alignSelf: "stretch", gap: spacing.sm },
});
