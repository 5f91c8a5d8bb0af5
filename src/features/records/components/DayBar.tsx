import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

const MAX_BAR_HEIGHT = 128;
const MIN_BAR_HEIGHT = 6;

interface DayBarProps {
  /** The day's reps as a fraction of the highest day in the chart. */
  ratio: number;
  isSelected: boolean;
  /** Omitted when the bars are too narrow for text. */
  labels?: { value: string; weekday: string };
}

export function DayBar({
  ratio,
  isSelected,
  labels,
}: DayBarProps): ReactElement {
  const colors = useColors();
  const unselectedColor = ratio > 0 ? colors.primary : colors.outlineVariant;
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT),
    backgroundColor: isSelected ? colors.accent : unselectedColor,
  };
  const renderLabel = (text: string): ReactElement => (
    <Text
      variant="annotation"
      color={isSelected ? "onSurface" : "onSurfaceVariant"}
      style={isSelected && styles.selectedLabel}
    >
      {text}
    </Text>
  );

  return (
    <View style={styles.column}>
      {labels && renderLabel(labels.value)}
      <View style={[styles.bar, barStyle]} />
      {labels ? (
        renderLabel(labels.weekday)
      ) : (
        <View
          style={[
            styles.marker,
            isSelected && { backgroundColor: colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  bar: { width: "78%", borderRadius: radius.chip },
  marker: { width: 6, height: 6, borderRadius: radius.full },
  selectedLabel: { fontWeight: "700" },
});
