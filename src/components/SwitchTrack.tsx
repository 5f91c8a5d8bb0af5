import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

interface SwitchTrackProps {
  isOn: boolean;
}

/** Draws the Material 3 switch inside a control with the switch role. Paper has only the older style. */
export function SwitchTrack({ isOn }: SwitchTrackProps): ReactElement {
  const colors = useColors();
  const trackStyle = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(isOn ? 1 : 2 / 3, THUMB_TIMING) },
    ],
  }));

  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    margin: spacing.sm,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
