import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { IDLE_WARNING_MS } from "../../../core/session/reduceSession";
import { SECOND_MS } from "../../../core/time/units";
import { useSecondsUntil } from "../../../hooks/useNow";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

interface ReRingCountdownProps {
  deadlineMs: number;
  timeoutMs: number;
}

export function ReRingCountdown({
  deadlineMs,
  timeoutMs,
}: ReRingCountdownProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = useSecondsUntil(deadlineMs);
  const remainingMs = seconds * SECOND_MS;
  const color = remainingMs <= IDLE_WARNING_MS ? "primary" : "onSurfaceVariant";
  return (
    <View style={styles.countdown}>
      <Text role="timer" variant="button" color={color} isCentered>
        {t("session.ringsAgainIn", { seconds })}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * remainingMs) / timeoutMs}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  track: { width: "70%", borderRadius: radius.full, overflow: "hidden" },
  bar: { height: 4, borderRadius: radius.full },
});
