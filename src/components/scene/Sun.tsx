import { type ReactElement, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { sceneColors } from "../../theme/colors";

/** Radii in sun radii. */
const HALO_RINGS = [
  { radius: 1.36, opacity: 0.17 },
  { radius: 1.8, opacity: 0.12 },
  { radius: 2.3, opacity: 0.08 },
];
const HALO_RADIUS = 2.3;
const PULSE_DURATION_MS = 800;

interface SunProps {
  diameter: number;
  isPulsing?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its layout box is the disc. The halo overflows it. */
export function Sun({ diameter, isPulsing, style }: SunProps): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const haloSize = diameter * HALO_RADIUS;

  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(
            withTiming(1.14, { duration: PULSE_DURATION_MS }),
            -1,
            true,
          )
        : 1,
    );
  }, [isPulsing, scale]);

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter }, style]}
    >
      <Animated.View
        style={[{ width: haloSize, height: haloSize }, pulseStyle]}
      >
        <Svg width={haloSize} height={haloSize}>
          {[...HALO_RINGS, { radius: 1, opacity: 1 }].map(
            ({ radius, opacity }) => (
              <Circle
                key={radius}
                cx="50%"
                cy="50%"
                r={(radius * diameter) / 2}
                fill={sceneColors.sun}
                opacity={opacity}
              />
            ),
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
