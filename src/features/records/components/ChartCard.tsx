import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { ChipGroup } from "../../../components/ChipGroup";
import { Text } from "../../../components/Text";
import type { LocalDate } from "../../../models/fields";
import type { DailyStat } from "../../../models/records";
import { spacing } from "../../../theme/spacing";
import { CHART_RANGES_DAYS } from "../hooks/useStoredRecords";
import { DayChart } from "./DayChart";

const MAX_LABELLED_BAR_COUNT = 7;

interface ChartCardProps {
  /** One entry for each day of the range, oldest first. */
  stats: DailyStat[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onSelectRange: (dayCount: number) => void;
}

export function ChartCard({
  stats,
  selectedDate,
  onSelectDate,
  onSelectRange,
}: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const meanReps =
    stats.reduce((sum, { reps }) => sum + reps, 0) / stats.length;
  // A first session would round to 0 a day.
  const fractionDigitCount = meanReps < 10 ? 1 : 0;
  const hasLabels = stats.length <= MAX_LABELLED_BAR_COUNT;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.mean}>
          <Text variant="heading">
            {formats.formatNumber(Number(meanReps.toFixed(fractionDigitCount)))}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t("records.perDay")}
          </Text>
        </View>
        <ChipGroup
          chips={CHART_RANGES_DAYS.map((dayCount) => ({
            label: t("records.range", { count: dayCount }),
            isSelected: stats.length === dayCount,
            onPress: () => onSelectRange(dayCount),
          }))}
        />
      </View>
      <DayChart
        stats={stats}
        hasLabels={hasLabels}
        selectedDate={selectedDate}
        onSelect={onSelectDate}
      />
      {!hasLabels && (
        <View aria-hidden style={styles.axis}>
          {[...stats.slice(0, 1), ...stats.slice(-1)].map(({ localDate }) => (
            <Text key={localDate} variant="annotation" color="onSurfaceVariant">
              {formats.formatDate(localDate, "monthAndDay")}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: spacing.xs,
  },
  mean: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
