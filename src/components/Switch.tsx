import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 150 };

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The Material 3 switch. Paper only wraps each platform's older one. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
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
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? colors.onPrimary : colors.outline },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    height: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
