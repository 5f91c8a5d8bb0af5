import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sceneColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";

/** More segments than this would be too narrow to tell apart. */
const MAX_SEGMENT_COUNT = 30;

interface RepProgressBarProps {
  reps: number;
  target: number;
}

/** One segment a rep, or one continuous bar for a high target. */
export function RepProgressBar({
  reps,
  target,
}: RepProgressBarProps): ReactElement {
  const fillRatios =
    target > MAX_SEGMENT_COUNT
      ? [reps / target]
      : Array.from({ length: target }, (_, index) => (index < reps ? 1 : 0));
  return (
    <View aria-hidden style={styles.bar}>
      {fillRatios.map((fillRatio, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.fill, { width: `${100 * fillRatio}%` }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: "stretch",
    flexDirection: "row",
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: spacing.sm,
  },
  segment: {
    flex: 1,
    borderRadius: radius.full,
    overflow: "hidden",
    backgroundColor: sceneColors.track,
  },
  fill: {
    height: 8,
    borderRadius: radius.full,
    backgroundColor: sceneColors.sun,
  },
});
