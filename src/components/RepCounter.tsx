import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsCompact } from "../hooks/useIsCompact";
import { Text } from "./Text";

interface RepCounterProps {
  reps: number;
  target?: number;
}

/** Springs and is announced with each rep. */
export function RepCounter({ reps, target }: RepCounterProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const label =
    target === undefined
      ? t("common.squats", { count: reps })
      : t("session.progress", { reps, target });

  useEffect(() => {
    if (reps > 0) {
      scale.set(
        withSequence(
          withTiming(1.12, { duration: 90 }),
          withSpring(1, { duration: 450, dampingRatio: 0.45 }),
        ),
      );
    }
  }, [reps, scale]);
  useAnnouncement(reps > 0 ? label : null);

  return (
    <Animated.View style={scaleStyle}>
      <Text
        role="heading"
        aria-label={label}
        variant="counter"
        style={isCompact && styles.compact}
      >
        {reps}
        {target !== undefined && (
          <Text
            variant="display"
            color="onSurfaceVariant"
          >{` / ${target}`}</Text>
        )}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  compact: { fontSize: 96 },
});
