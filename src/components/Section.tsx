import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { Card } from "./Card";
import { Text } from "./Text";

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows under an optional heading. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="label"
          color="primary"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  card: { paddingVertical: spacing.xs },
});
