import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { formatDuration, padTwoDigits } from "../../../core/time/duration";
import { splitEntry, toDurationSec } from "../../../core/timer/durationEntry";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { spacing } from "../../../theme/spacing";

interface DurationDisplayProps {
  entry: string;
  isInvalid: boolean;
}

export function DurationDisplay({
  entry,
  isInvalid,
}: DurationDisplayProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { hours, minutes, seconds } = splitEntry(entry);
  const typedColor = isInvalid ? "error" : "primary";
  const fields = [
    { value: hours, unit: t("timer.hourUnit"), isTyped: entry.length > 4 },
    { value: minutes, unit: t("timer.minuteUnit"), isTyped: entry.length > 2 },
    { value: seconds, unit: t("timer.secondUnit"), isTyped: entry.length > 0 },
  ];

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t("timer.duration", {
        duration: formatDuration(toDurationSec(entry)),
      })}
      style={styles.row}
    >
      {fields.map(({ value, unit, isTyped }) => (
        <Text
          key={unit}
          variant={isCompact ? "stat" : "durationEntry"}
          color={isTyped ? typedColor : "outline"}
        >
          {padTwoDigits(value)}
          <Text
            variant="button"
            color={isTyped ? typedColor : "onSurfaceVariant"}
          >
            {unit}
          </Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
});
