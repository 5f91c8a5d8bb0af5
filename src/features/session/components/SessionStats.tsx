import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { recordSummaryAtom } from "../../../atoms/stateAtoms";
import { Text } from "../../../components/Text";
import { countStreakDays } from "../../../core/records/streaks";
import { formatDuration } from "../../../core/time/duration";
import { SECOND_MS } from "../../../core/time/units";
import type { SquatSession } from "../../../models/session";
import { spacing } from "../../../theme/spacing";

interface SessionStatsProps {
  session: SquatSession;
}

export function SessionStats({ session }: SessionStatsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useAtomValue(formatsAtom);
  const streakDays = countStreakDays(
    useAtomValue(recordSummaryAtom).streaks,
    session.localDate,
  );
  const durationMs =
    Date.parse(session.endedAt ?? session.startedAt) -
    Date.parse(session.startedAt);

  const stats = [
    {
      value: formatNumber(session.reps),
      label: t("summary.squats", { count: session.reps }),
    },
    {
      value: formatDuration(Math.round(durationMs / SECOND_MS)),
      label: t("summary.timeTaken"),
    },
    ...(streakDays > 0 && session.source !== "test"
      ? [
          {
            value: formatNumber(streakDays),
            label: t("summary.streak", { count: streakDays }),
          },
        ]
      : []),
  ];

  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="stat">{value}</Text>
          <Text color="onSurfaceVariant" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  stat: { alignItems: "center", maxWidth: "100%" },
});
