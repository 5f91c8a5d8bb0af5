import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { spacing } from "../theme/spacing";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface InlineMessageProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A message about the field beside it. A screen reader announces it. */
export function InlineMessage({
  text,
  style,
}: InlineMessageProps): ReactElement {
  useAnnouncement(text);
  return (
    <View style={[styles.row, style]}>
      <Icon name="alert-circle-outline" color="error" size={18} />
      <Text role="alert" variant="caption" color="error">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingVertical: spacing.xs,
  },
});
