import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Hill } from "./Hill";
import { Sky } from "./Sky";
import { Sun } from "./Sun";

const HILL_HEIGHT = 20;
const MAX_SUN_DIAMETER = 168;
const RISE_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

// In sun diameters: the height of the sun's lower edge above the horizon at
// `progress` 0 and 1, and the heights of the figure and of the whole stage.
const SUN_ELEVATIONS = [-0.62, 0.5];
const FIGURE_HEIGHT = 1.22;
const STAGE_HEIGHT = 1.58;

interface SunriseSceneProps {
  /** 0 is before dawn and 1 is sunrise. A change is animated. */
  progress: number;
  initialProgress?: number;
  isPulsing?: boolean;
  figure?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Content at the top of the sky. The sun and the figure shrink to fit below it. */
  children?: ReactNode;
}

export function SunriseScene({
  progress,
  initialProgress = progress,
  isPulsing,
  figure,
  style,
  children,
}: SunriseSceneProps): ReactElement {
  const [stageHeight, setStageHeight] = useState(0);
  const sunDiameter = Math.min(MAX_SUN_DIAMETER, stageHeight / STAGE_HEIGHT);
  const figureSize = sunDiameter * FIGURE_HEIGHT;
  const animatedProgress = useSharedValue(initialProgress);
  const daySkyStyle = useAnimatedStyle(() => ({
    opacity: animatedProgress.get(),
  }));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          -sunDiameter *
          interpolate(animatedProgress.get(), [0, 1], SUN_ELEVATIONS),
      },
    ],
  }));

  useEffect(
    () => animatedProgress.set(withTiming(progress, RISE_TIMING)),
    [animatedProgress, progress],
  );

  return (
    <View style={[styles.scene, style]}>
      <View aria-hidden style={styles.backdrop}>
        <Sky phase="nightSky" hasStars />
        <Animated.View style={[StyleSheet.absoluteFill, daySkyStyle]}>
          <Sky phase="daySky" />
        </Animated.View>
        <Animated.View style={[styles.onHorizon, sunStyle]}>
          <Sun diameter={sunDiameter} isPulsing={isPulsing} />
        </Animated.View>
        <Hill height={HILL_HEIGHT} />
        <View
          style={[styles.onHorizon, { width: figureSize, height: figureSize }]}
        >
          {figure}
        </View>
      </View>
      {children}
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) =>
          setStageHeight(nativeEvent.layout.height)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  backdrop: { ...StyleSheet.absoluteFill, overflow: "hidden" },
  // Slightly below the crest, so that the feet meet the curved ground.
  onHorizon: {
    position: "absolute",
    alignSelf: "center",
    bottom: HILL_HEIGHT - 3,
  },
  stage: { flexGrow: 1, minHeight: 64, marginBottom: HILL_HEIGHT },
});
