import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { Text } from "../../../components/Text";
import { formatDuration } from "../../../core/time/duration";
import { SECOND_MS } from "../../../core/time/units";
import { getEndMs, getTotalMs } from "../../../core/timer/timerRun";
import { useSecondsUntil } from "../../../hooks/useNow";
import type { TimerRun } from "../../../models/timerRun";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { fitFontSize } from "../../../theme/typography";

const MAX_DIAMETER = 288;
const RING_WIDTH = 16;

interface CountdownDialProps {
  run: TimerRun;
  above: ReactNode;
  below: ReactNode;
}

/** The only part of the Timer tab that renders each second. */
export function CountdownDial({
  run,
  above,
  below,
}: CountdownDialProps): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const diameter = Math.min(MAX_DIAMETER, width - 2 * spacing.xxxl);
  const contentWidth = diameter - 2 * (RING_WIDTH + spacing.md);
  const remainingSec = useSecondsUntil(getEndMs(run));
  const isPaused = run.state === "paused";
  const shownSec = isPaused ? run.remainingSec : remainingSec;
  const text = formatDuration(shownSec);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPaused ? 0.4 : 1),
  }));

  return (
    <View style={[styles.dial, { width: diameter, minHeight: diameter }]}>
      <Animated.View aria-hidden style={[styles.ring, ringStyle]}>
        <CircularProgress
          size={diameter}
          width={RING_WIDTH}
          fill={(100 * shownSec * SECOND_MS) / getTotalMs(run)}
          rotation={0}
          lineCap="round"
          tintColor={colors.primary}
          backgroundColor={colors.outlineVariant}
        />
      </Animated.View>
      <View style={[styles.content, { width: contentWidth }]}>
        {above}
        <Text
          role="timer"
          variant="countdown"
          style={{ fontSize: fitFontSize("countdown", text, contentWidth) }}
        >
          {text}
        </Text>
        {below}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute" },
  content: { alignItems: "center" },
});
