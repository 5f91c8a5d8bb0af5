import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column of cards. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.column, contentContainerStyle]}
      {...props}
    />
  );
}

export const contentStyles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
