import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { recordSummaryAtom, settingsAtom } from "../../../atoms/stateAtoms";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { countStreakDays } from "../../../core/records/streaks";
import type { DailyStat } from "../../../models/records";
import { spacing } from "../../../theme/spacing";
import { fitFontSize } from "../../../theme/typography";

const MIN_VALUE_FONT_SIZE = 28;

interface TotalCardsProps {
  todayStat: DailyStat;
}

export function TotalCards({ todayStat }: TotalCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useAtomValue(formatsAtom);
  const { totalReps } = useAtomValue(settingsAtom);
  const { bestDayReps, streaks } = useAtomValue(recordSummaryAtom);
  const streakDays = countStreakDays(streaks, todayStat.localDate);
  const { width } = useWindowDimensions();

  const cards = [
    {
      title: t("time.today"),
      value: formatNumber(todayStat.reps),
      detail:
        streakDays > 0
          ? t("records.streak", { count: streakDays })
          : t("records.noStreak"),
      fill: "accentContainer",
      color: "onAccentContainer",
    },
    {
      title: t("records.allTime"),
      value: formatNumber(totalReps),
      detail: t("records.bestDay", { reps: formatNumber(bestDayReps) }),
      fill: "primaryContainer",
      color: "onPrimaryContainer",
    },
  ] as const;

  return (
    <View style={styles.row}>
      {cards.map(({ title, value, detail, fill, color }) => (
        <Card
          key={fill}
          accessible
          role="group"
          aria-label={`${title}, ${value}, ${detail}`}
          fill={fill}
          style={styles.card}
        >
          <Text color={color}>{title}</Text>
          <Text
            variant="display"
            color={color}
            style={{
              fontSize: getValueFontSize(value, width),
            }}
          >
            {value}
          </Text>
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        </Card>
      ))}
    </View>
  );
}

/** Fits the value in half a row. One that would become too small gets a whole row. */
function getValueFontSize(value: string, windowWidth: number): number {
  const rowWidth = windowWidth - 2 * spacing.lg;
  const halfRowFontSize = fitFontSize(
    "display",
    value,
    (rowWidth - spacing.md) / 2 - 2 * spacing.lg,
  );
  return halfRowFontSize >= MIN_VALUE_FONT_SIZE
    ? halfRowFontSize
    : fitFontSize("display", value, rowWidth - 2 * spacing.lg);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  // Equal widths, unless large text needs a row for each card.
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "47%",
    justifyContent: "space-between",
    padding: spacing.lg,
  },
});
